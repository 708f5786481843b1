from dataclasses import replace

import pytest

from holt.mail.mailer import MailDeliveryError, TransientMailError
from holt.mail.messages import build_message
from holt.mail.smtp import SmtpMailer
from tests.support.smtp_server import start_smtp_server

MESSAGE = build_message(
    recipient="owner@example.com",
    subject="Café ☕",
    introduction="<b>Bold</b> ideas ☕",
    action_label="Open",
    action_url="http://holt.test/join/token",
    footer="Footer",
    unsubscribe_url=f"http://holt.test/unsubscribe/{'a' * 100}",
)


def create_mailer(port, security="none"):
    return SmtpMailer(host="127.0.0.1", port=port, security=security, sender="holt@example.com")


async def deliver_message(message):
    async with start_smtp_server() as server:
        await create_mailer(server.port).send_message(message)
    return server.messages[0]


async def test_message_has_text_part_and_escaped_html_part():
    received = await deliver_message(MESSAGE)

    assert (received["X-RcptTo"], received["Subject"]) == ("owner@example.com", "Café ☕")
    assert "<b>Bold</b> ideas ☕" in received.get_body(["plain"]).get_content()
    assert "&lt;b&gt;Bold&lt;/b&gt; ideas ☕" in received.get_body(["html"]).get_content()


async def test_unsubscribe_header_is_not_encoded():
    received = await deliver_message(MESSAGE)

    assert dict(received.raw_items())["List-Unsubscribe"] == f"<{MESSAGE.unsubscribe_url}>"


@pytest.mark.parametrize(
    "subject", ["Hi\r\nBcc: other@example.com", "=?utf-8?q?Hi=0D=0ABcc:_other@example.com?="]
)
async def test_subject_cannot_add_header(subject):
    received = await deliver_message(replace(MESSAGE, subject=subject))

    assert (received["Bcc"], received["X-RcptTo"]) == (None, "owner@example.com")


async def test_server_without_starttls_receives_nothing():
    async with start_smtp_server() as server:
        with pytest.raises(MailDeliveryError):
            await create_mailer(server.port, "starttls").send_message(MESSAGE)

    assert server.messages == []


async def test_stopped_server_is_a_transient_failure():
    async with start_smtp_server() as server:
        pass

    with pytest.raises(TransientMailError):
        await create_mailer(server.port).send_message(MESSAGE)


@pytest.mark.parametrize(
    ("reply", "expected_type"),
    [("451 Try again later", TransientMailError), ("550 No such user", MailDeliveryError)],
)
async def test_only_4xx_refusal_is_transient(reply, expected_type):
    async with start_smtp_server() as server:
        server.recipient_refusal = reply
        with pytest.raises(MailDeliveryError) as failure:
            await create_mailer(server.port).send_message(MESSAGE)

    assert failure.type is expected_type
