from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import AfterValidator, Field, SecretStr, model_validator
from pydantic_settings import SettingsConfigDict

from holt.assistant.model_settings import ModelSettings
from holt.mail.addresses import EmailAddress
from holt.settings import Settings

# The settings of a group are given together or not at all.
SETTING_GROUPS = (
    ("smtp_username", "smtp_password"),
    ("s3_endpoint_url", "s3_bucket", "s3_access_key_id", "s3_secret_access_key"),
    ("apple_client_id", "apple_team_id", "apple_key_id", "apple_private_key"),
    ("android_package_name", "android_certificate_fingerprints"),
)

Origin = Annotated[
    str, Field(pattern=r"^https?://[^/\s]+/?$"), AfterValidator(lambda url: url.removesuffix("/"))
]


class ProductionSettings(Settings, ModelSettings):
    """Adds the settings of the release's services, and has no default secret or address."""

    model_config = SettingsConfigDict(env_file=".env", extra="ignore")

    database_url: str = Field(pattern=r"^postgres(ql)?://")
    # The clean-up job holds one connection for its lock while it works with another.
    database_pool_size: int = Field(default=10, ge=2)
    public_url: Origin
    secret_key: SecretStr = Field(min_length=32)
    operator_email: EmailAddress

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["tls", "starttls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str = Field(pattern=r"^[^\r\n]+@[^\r\n]+$")

    photo_directory: Path | None = None
    s3_endpoint_url: str | None = None
    s3_bucket: str | None = None
    s3_region: str = "us-east-1"
    s3_access_key_id: str | None = None
    s3_secret_access_key: SecretStr | None = None

    @model_validator(mode="after")
    def check_combinations(self) -> Self:
        for group in SETTING_GROUPS:
            missing_names = [name.upper() for name in group if not getattr(self, name)]
            if 0 < len(missing_names) < len(group):
                raise ValueError(f"incomplete group of settings; set {', '.join(missing_names)}")
        if (self.photo_directory is None) == (self.s3_bucket is None):
            raise ValueError("set exactly one of PHOTO_DIRECTORY and S3_BUCKET")
        return self
