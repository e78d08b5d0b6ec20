from tests.support.callers import parse_error


async def test_joining_notifies_the_owner(owner, member):
    [item] = await owner.list_records("inboxItem")

    assert (item["type"], item["targetRef"], item["read"]) == (
        "member_joined",
        member.user_id,
        False,
    )


async def test_observation_notifies_every_other_member(family, owner, member):
    grandparent = await family.add_member("Grandma")

    observation = await family.create_observation(owner)

    for recipient in (member, grandparent):
        [item] = await recipient.list_records("inboxItem")
        assert (item["targetRef"], item["actorId"], item["read"]) == (
            observation["id"],
            owner.user_id,
            False,
        )


async def test_author_is_not_notified(family, member):
    await family.create_observation(member)

    assert await member.list_records("inboxItem") == []


async def test_item_can_be_marked_read(owner, member):
    [item] = await owner.list_records("inboxItem")

    await owner.patch(f"/inbox-items/{item['id']}", {"read": True})

    assert await owner.list_records("inboxItem") == [item | {"read": True}]


async def test_item_of_another_member_is_not_accessible(owner, member):
    [item] = await owner.list_records("inboxItem")

    response = await member.patch(f"/inbox-items/{item['id']}", {"read": True})

    assert parse_error(response) == (403, "forbidden")


async def test_read_all_marks_only_the_callers_items(family, owner, member):
    await family.create_observation(owner)
    await family.create_observation(member)

    await owner.post("/inbox-items/read-all")

    assert [item["read"] for item in await owner.list_records("inboxItem")] == [True, True]
    assert [item["read"] for item in await member.list_records("inboxItem")] == [False]
