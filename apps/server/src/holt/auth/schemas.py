from typing import Annotated

from pydantic import Field

from holt.accounts.schemas import Account
from holt.limits import SIGN_IN_CODE_LENGTH
from holt.mail.addresses import EmailAddress
from holt.schemas import ApiModel, Text

Credential = Annotated[Text, Field(min_length=1, max_length=8_192)]


class SignInEmailRequest(ApiModel):
    email: EmailAddress


class CodeSignInRequest(ApiModel):
    email: EmailAddress
    code: str = Field(pattern=rf"^[0-9]{{{SIGN_IN_CODE_LENGTH}}}$")


class LinkSignInRequest(ApiModel):
    token: Credential


class AppleSignInRequest(ApiModel):
    id_token: Credential
    nonce: Credential = Field(description="The raw value; the ID token holds its SHA-256 in hex.")
    authorization_code: Credential
    display_name: Text | None = Field(
        default=None, max_length=500, description="Apple gives it to the app once."
    )


class GoogleSignInRequest(ApiModel):
    id_token: Credential
    nonce: Credential | None = None


class SessionToken(ApiModel):
    token: str


class SignInResult(SessionToken):
    account: Account


class SignInProviders(ApiModel):
    is_apple_enabled: bool
    google_client_id: str | None
