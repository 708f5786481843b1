from typing import Literal

from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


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
    # Browser origins that may call the API. The phone app needs none.
    cors_origins: list[str] = []
    # Applies to routes that need no session, such as sign-in.
    requests_per_address_per_minute: int = 30
