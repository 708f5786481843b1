from typing import Literal

from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from holt.limits import ASSISTANT_TIMEOUT_SECONDS


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = 10
    public_url: str
    secret_key: SecretStr
    redis_url: str | None = None
    server_host: str = "127.0.0.1"
    server_port: int = 8000
    log_level: Literal["debug", "info", "warning", "error"] = "info"
    assistant_timeout_seconds: float = ASSISTANT_TIMEOUT_SECONDS
    # Receives reports of boards, comments, answers and suggestions.
    operator_email: str
    # Addresses or networks of the proxies whose X-Forwarded-For header is believed.
    trusted_proxies: list[str] = []
    terms_url: str | None = None
    privacy_url: str | None = None
    app_store_url: str | None = None
    play_store_url: str | None = None
    ios_app_id: str | None = None
    android_package_name: str | None = None
    android_certificate_fingerprints: list[str] = []
    apple_client_id: str | None = None
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key: SecretStr | None = None
    apple_auth_url: str = "https://appleid.apple.com/auth"
    google_client_id: str | None = None
    google_keys_url: str = "https://www.googleapis.com/oauth2/v3/certs"
    # Browser origins that may call the API. The phone app needs none.
    cors_origins: list[str] = []
    # Applies to routes that need no session, such as sign-in.
    requests_per_address_per_minute: int = 30
