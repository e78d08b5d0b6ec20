import httpx
import pytest

from tests.support.callers import parse_json


@pytest.fixture
async def message(subscriber, receive_mail):
    [message] = await receive_mail()
    return message


@pytest.fixture
def unsubscribe_url(message):
    """Read from the raw header, because mail providers do not decode this one."""
    return dict(message.raw_items())["List-Unsubscribe"].strip().strip("<>")


async def is_subscribed(caller):
    return parse_json(await caller.get("/me"))["weeklyEmailEnabled"]


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_each_part_has_the_link(message, unsubscribe_url, subtype):
    assert unsubscribe_url in message.get_body(subtype).get_content()


def test_message_offers_one_click_unsubscribing(message):
    assert message["List-Unsubscribe-Post"] == "List-Unsubscribe=One-Click"


async def test_one_click_request_stops_the_next_email(
    client, unsubscribe_url, subscriber, receive_mail
):
    await client.post(unsubscribe_url, data={"List-Unsubscribe": "One-Click"})

    assert not await is_subscribed(subscriber)
    assert await receive_mail("2027-01-17T20:00-06:00") == []


async def test_opening_the_link_only_asks_for_confirmation(client, unsubscribe_url, subscriber):
    response = await client.get(unsubscribe_url)

    assert '<form method="post">' in response.text
    assert await is_subscribed(subscriber)


@pytest.mark.parametrize("method", ["GET", "POST"])
async def test_truncated_link_is_refused(client, unsubscribe_url, subscriber, method):
    response = await client.request(method, unsubscribe_url[:-5])

    assert response.status_code == 403
    assert await is_subscribed(subscriber)


async def test_link_of_a_deleted_account_succeeds(client, unsubscribe_url, subscriber):
    await subscriber.delete("/me")

    assert (await client.post(unsubscribe_url)).status_code == 200


async def test_unsubscribe_token_is_not_a_session_token(client, unsubscribe_url):
    token = httpx.URL(unsubscribe_url).params["token"]

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401
