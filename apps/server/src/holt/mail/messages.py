from holt.mail.mailer import MailMessage
from holt.templating import render_template
from holt.text import collapse_whitespace


def build_message(
    *,
    recipient: str,
    subject: str,
    introduction: str,
    action_label: str,
    action_url: str,
    footer: str,
    code: str | None = None,
    unsubscribe_url: str | None = None,
) -> MailMessage:
    """Renders the plain-text and HTML parts of a message with one call to action."""
    values = {
        # It quotes user text, whose line breaks could imitate the action line below it.
        "introduction": collapse_whitespace(introduction),
        "action_label": action_label,
        "action_url": action_url,
        "footer": footer,
        "code": code,
        "unsubscribe_url": unsubscribe_url,
    }
    return MailMessage(
        recipient=recipient,
        subject=subject,
        text=render_template("message.txt", **values),
        html=render_template("message.html", **values),
        unsubscribe_url=unsubscribe_url,
    )
