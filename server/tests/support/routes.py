from tests.support.callers import parse_json
from tests.support.photos import create_image_bytes, upload_photo

SMALL_PHOTO = create_image_bytes((8, 8))


async def create_path_id(family, path_template):
    """Return a value for `{id}` in `path_template`, creating the owner's record if necessary.

    `family` needs a second member, whose joining is the owner's inbox item.
    """
    match path_template.split("/")[1]:
        case "families":
            return family.id
        case "children":
            return family.child_id
        case "observations":
            observation = await family.create_observation()
            return parse_json(await upload_photo(family.owner, observation, SMALL_PHOTO))["id"]
        case "growth-records":
            return (await family.create_growth_record())["id"]
        case "schedule-entries":
            return (await family.create_schedule_entry())["id"]
        case "inbox-items":
            return (await family.owner.list_records("inboxItem"))[0]["id"]
        case "exports":
            return parse_json(await family.owner.post("/exports"))["id"]
    return None
