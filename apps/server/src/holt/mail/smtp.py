from dataclasses import dataclass
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import formatdate, make_msgid, parseaddr
from typing import Literal

import aiosmtplib

from holt.mail.mailer import MailDeliveryError, MailMessage, TransientMailError
from holt.text import collapse_whitespace

SMTP_TIMEOUT_SECONDS = 15
# 998 is RFC 5322's hard limit. The default of 78 would encode a long List-Unsubscribe URL as
# encoded-words, which mail clients do not recognise as a URL.
WIRE_POLICY = SMTP.clone(max_line_length=998)


def _is_transient(error: Exception) -> bool:
    """False for a timeout or disconnect in mid-session: the server may have taken the message."""
    match error:
        case aiosmtplib.SMTPConnectError() | aiosmtplib.SMTPAuthenticationError():
            return True
        case aiosmtplib.SMTPRecipientsRefused(recipients=refusals):
            return all(map(_is_transient, refusals))
        case aiosmtplib.SMTPResponseException(code=code):
            return 400 <= code < 500
        case _:
            return False


@dataclass(frozen=True)
class SmtpMailer:
    host: str
    port: int
    security: Literal["tls", "starttls", "none"]
    sender: str
    username: str | None = None
    password: str | None = None

    async def send_message(self, message: MailMessage) -> None:
        try:
            await aiosmtplib.send(
                self._build_mime_message(message).as_bytes(policy=WIRE_POLICY),
                sender=parseaddr(self.sender)[1],
                recipients=[message.recipient],
                hostname=self.host,
                port=self.port,
                username=self.username,
                password=self.password,
                use_tls=self.security == "tls",
                start_tls=self.security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            error_type = TransientMailError if _is_transient(error) else MailDeliveryError
            raise error_type(f"delivery through {self.host}:{self.port} failed") from error

    def _build_mime_message(self, message: MailMessage) -> EmailMessage:
        mime_message = EmailMessage(policy=SMTP.clone(cte_type="7bit"))
        mime_message["From"] = self.sender
        mime_message["To"] = message.recipient
        # The subject can hold user text: a line break would start a new header, and "=?" an
        # encoded-word, which the header parser decodes and which may itself hold line breaks.
        mime_message["Subject"] = collapse_whitespace(message.subject).replace("=?", "= ?")
        mime_message["Date"] = formatdate(usegmt=True)
        mime_message["Message-ID"] = make_msgid(domain=parseaddr(self.sender)[1].split("@")[-1])
        if message.unsubscribe_url is not None:
            mime_message["List-Unsubscribe"] = f"<{message.unsubscribe_url}>"
            mime_message["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
        mime_message.set_content(message.text)
        if message.html is not None:
            mime_message.add_alternative(message.html, subtype="html")
        return mime_message
