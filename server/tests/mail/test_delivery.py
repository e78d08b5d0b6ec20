import asyncio

from dev.directory_mail import DirectoryMailSender
from littleshelf.mail.tasks import send_weekly_email
from tests.support.jobs import list_job_names


async def test_email_is_off_by_default(member, receive_mail):
    assert await receive_mail() == []


async def test_email_goes_to_the_verified_address_on_sunday_evening(subscriber, receive_mail):
    [message] = await receive_mail("2027-01-10T20:00-06:00")

    assert message["To"] == f"{subscriber.subject}@example.com"


async def test_email_waits_for_the_evening_in_the_members_time_zone(subscriber, receive_mail):
    assert await receive_mail("2027-01-10T19:59-06:00") == []


async def test_each_week_has_one_email(subscriber, receive_mail):
    subjects = []
    for day in (10, 11, 16, 17, 18):
        messages = await receive_mail(f"2027-01-{day}T20:00-06:00")
        subjects += [message["Subject"] for message in messages]

    assert subjects == [
        "Your week on Little Shelf, January 4–10",
        "Your week on Little Shelf, January 11–17",
    ]


async def test_moving_west_on_sunday_sends_no_second_email(subscriber, receive_mail):
    await receive_mail()

    await subscriber.patch("/me", {"timeZone": "America/Los_Angeles"})

    assert await receive_mail("2027-01-10T20:00-08:00") == []


async def test_moving_east_past_the_send_time_skips_no_email(subscriber, receive_mail):
    await receive_mail("2027-01-10T19:30-06:00")

    await subscriber.patch("/me", {"timeZone": "America/New_York"})

    assert len(await receive_mail("2027-01-10T20:30-05:00")) == 1


async def test_email_delayed_until_monday_covers_the_previous_week(subscriber, receive_mail):
    [message] = await receive_mail("2027-01-11T09:00-06:00")

    assert message["Subject"].endswith("January 4–10")


async def test_concurrent_jobs_for_one_week_send_one_email(
    subscriber, override_services, smtp_sender, smtp_handler
):
    runtime = override_services(mail_sender=smtp_sender)
    payload = {"user_id": subscriber.user_id, "week_start": "2027-01-04"}

    await asyncio.gather(send_weekly_email(runtime, payload), send_weekly_email(runtime, payload))

    assert len(smtp_handler.messages) == 1


async def test_removed_member_receives_no_email(family, subscriber, receive_mail):
    await family.remove_member(subscriber)

    assert await receive_mail() == []


async def test_temporary_refusal_is_retried(subscriber, smtp_handler, receive_mail):
    smtp_handler.recipient_reply = "451 Try again later"
    assert await receive_mail() == []

    smtp_handler.recipient_reply = "250 OK"

    assert len(await receive_mail()) == 1


async def test_permanent_refusal_is_not_retried(runtime, subscriber, smtp_handler, receive_mail):
    smtp_handler.recipient_reply = "550 No such mailbox"

    await receive_mail()

    assert await list_job_names(runtime) == []


async def test_dev_sender_writes_the_message_to_a_file(
    settings, subscriber, override_services, tmp_path
):
    sender = DirectoryMailSender(settings.model_copy(update={"data_directory": tmp_path}))
    runtime = override_services(mail_sender=sender)

    await send_weekly_email(runtime, {"user_id": subscriber.user_id, "week_start": "2027-01-04"})

    [path] = (tmp_path / "mail").glob("*.eml")
    assert f"To: {subscriber.subject}@example.com" in path.read_text()
