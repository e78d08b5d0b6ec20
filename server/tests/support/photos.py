import io

from PIL import Image

from tests.support.callers import parse_json


def create_image_bytes(size=(800, 600), *, image_format="JPEG", mode="RGB", **save_options):
    """Encode a gradient that is black at the top and white at the bottom."""
    buffer = io.BytesIO()
    image = Image.linear_gradient("L").resize(size, Image.Resampling.NEAREST).convert(mode)
    image.save(buffer, image_format, **save_options)
    return buffer.getvalue()


def open_image(content):
    return Image.open(io.BytesIO(content))


async def upload_photo(caller, observation, content=None, **options):
    content = create_image_bytes() if content is None else content
    files = {"file": ("photo.jpg", content, "image/jpeg")}
    return await caller.post(f"/observations/{observation['id']}/photo", files=files, **options)


async def create_observation_with_photo(family, **fields):
    return parse_json(await upload_photo(family.owner, await family.create_observation(**fields)))


def list_family_keys(runtime, family):
    return runtime.services.object_storage.list_keys(f"families/{family.id}/")
