from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, Field

from holt.limits import MAX_EMAIL_LENGTH


def normalize_email(email: str) -> str:
    """Returns the lower-case ASCII form; raises ValueError for an invalid address."""
    address = validate_email(email.strip(), check_deliverability=False, allow_smtputf8=False)
    # A mail header parser would decode an encoded-word into a different address.
    if "=?" in address.local_part:
        raise ValueError("email must not contain an encoded-word")
    return f"{address.local_part}@{address.ascii_domain}".lower()


EmailAddress = Annotated[str, Field(max_length=MAX_EMAIL_LENGTH), AfterValidator(normalize_email)]
