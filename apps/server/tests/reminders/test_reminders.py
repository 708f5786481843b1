from dataclasses import replace
from unittest.mock import AsyncMock, Mock

import pytest

from holt.auth.sessions import create_session
from holt.clock import get_system_time
from holt.jobs import run_scheduler
from holt.mail.mailer import MailDeliveryError, Mailer, TransientMailError
from holt.reminders.email_gateway import EmailPushGateway
from holt.reminders.job import send_due_reminders
from tests.support.mail import find_in_latest_message
from tests.support.operations import build_card, build_card_edit, create_record, send_operations
from tests.support.processes import wait_until_successful


@pytest.fixture(autouse=True)
async def question_id(owner, editor, board_id):
    await editor.client.patch("/account", json={"remindersOn": True, "reminderEveryDays": 2})
    await create_record(owner, board_id, build_card(title="Park at the station"))
    return await create_record(owner, board_id, build_card(kind="sticky", title="Who buys?"))


@pytest.fixture
def list_delivery_days(context, clock, push_gateway):
    async def run_job_daily(day_count):
        """Returns the days, counted from now, on which the job sent a reminder."""
        delivery_days = []
        for day in range(1, day_count + 1):
            clock.advance_time(days=1)
            push_gateway.notifications.clear()
            await send_due_reminders(context)
            delivery_days += [day] * len(push_gateway.notifications)
        return delivery_days

    return run_job_daily


async def record_visit(account, can_notify, token=None):
    response = await account.client.post(
        "/reminders/schedule",
        json={"canNotify": can_notify},
        headers={"Authorization": f"Bearer {token or account.token}"},
    )
    return response.json()["reminders"]


async def test_one_reminder_per_interval_then_silence(list_delivery_days):
    assert await list_delivery_days(14) == [2, 4, 6]


@pytest.mark.parametrize(
    ("error", "expected_days"), [(TransientMailError(), [1, 3, 5]), (MailDeliveryError(), [2, 4])]
)
async def test_failed_email_is_repeated_only_if_it_cannot_have_arrived(
    context, settings, clock, list_delivery_days, error, expected_days
):
    mailer = Mock(Mailer, send_message=AsyncMock(side_effect=error))
    gateway = EmailPushGateway(settings, context.session_factory, mailer)
    services = replace(context.services, push_gateway=gateway)
    clock.advance_time(days=2)

    await send_due_reminders(replace(context, services=services))

    assert await list_delivery_days(9) == expected_days


async def test_visit_restarts_schedule(editor, list_delivery_days):
    await list_delivery_days(9)

    await record_visit(editor, can_notify=False)

    assert await list_delivery_days(9) == [2, 4, 6]


async def test_overdue_reminders_are_not_sent_together(clock, list_delivery_days):
    clock.advance_time(days=20)

    assert await list_delivery_days(9) == [1, 3, 5]


async def test_nothing_is_issued_while_reminders_are_off(editor, list_delivery_days):
    await editor.client.patch("/account", json={"remindersOn": False})

    assert await record_visit(editor, can_notify=True) == []
    assert await list_delivery_days(3) == []


async def test_reminder_quotes_and_links_open_question(
    context, clock, push_gateway, board_id, question_id
):
    clock.advance_time(days=2)

    await send_due_reminders(context)

    (notification,) = push_gateway.notifications
    assert notification.text == "Still open on Coffee bike: “Who buys?”"
    assert notification.link_url == f"http://holt.test/boards/{board_id}?focusCardId={question_id}"


async def test_card_title_is_quoted_without_open_question(editor, board_id, question_id):
    edit = build_card_edit(question_id, {"status": "dropped"}, {"status": "open"})
    await send_operations(editor, board_id, edit)

    reminders = await record_visit(editor, can_notify=True)

    assert "“Park at the station”" in reminders[0]["text"]


async def test_board_that_user_cannot_see_is_not_quoted(editor, board_id, list_delivery_days):
    await editor.client.post(f"/boards/{board_id}/leave")

    assert await list_delivery_days(3) == []


async def test_device_takes_three_and_job_sends_none(editor, list_delivery_days):
    await record_visit(editor, can_notify=True)
    reminders = await record_visit(editor, can_notify=True)

    assert [reminder["dueAt"] for reminder in reminders] == [
        "2027-01-12T09:00:00Z",
        "2027-01-14T09:00:00Z",
        "2027-01-16T09:00:00Z",
    ]
    assert await list_delivery_days(14) == []


async def test_second_device_continues_after_first(editor, session, settings, clock):
    other_token = create_session(session, settings, clock(), editor.id)
    await session.commit()
    await record_visit(editor, can_notify=True)
    clock.advance_time(days=3)

    reminders = await record_visit(editor, can_notify=True, token=other_token)

    assert [reminder["dueAt"] for reminder in reminders] == ["2027-01-18T09:00:00Z"]


async def test_job_takes_over_after_device_signs_out(editor, list_delivery_days):
    await record_visit(editor, can_notify=True)

    await editor.client.post("/auth/sign-out")

    assert await list_delivery_days(9) == [2, 4, 6]


async def test_scheduler_runs_reminder_job(context, clock, push_gateway):
    async def assert_reminder_was_sent():
        assert len(push_gateway.notifications) == 1

    clock.advance_time(days=2)

    with run_scheduler(context) as scheduler:
        (job,) = (job for job in scheduler.get_jobs() if job.func is send_due_reminders)
        job.modify(next_run_time=get_system_time())
        await wait_until_successful(assert_reminder_was_sent, AssertionError)


@pytest.fixture
async def unsubscribe_url(context, settings, inbox, editor):
    gateway = EmailPushGateway(settings, context.session_factory, inbox)
    await gateway.send_notification(editor.id, "Text", "http://holt.test/boards/1")
    return await find_in_latest_message(inbox, editor.email, r"Turn off reminders: (\S+)")


async def test_unsubscribe_link_acts_on_confirmation_only(client, editor, unsubscribe_url):
    await client.get(unsubscribe_url)
    assert (await editor.client.get("/account")).json()["remindersOn"] is True

    await client.post(unsubscribe_url)

    assert (await editor.client.get("/account")).json()["remindersOn"] is False


async def test_unsubscribe_link_is_bound_to_its_user(client, owner, editor, unsubscribe_url):
    response = await client.post(unsubscribe_url.replace(str(editor.id), str(owner.id)))

    assert response.status_code == 404
