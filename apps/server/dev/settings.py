from pydantic import Field, SecretStr

from holt.settings import Settings


class DevSettings(Settings):
    """Defaults for development and tests. The environment overrides them."""

    database_pool_size: int = 5
    public_url: str = "http://127.0.0.1:8000"
    secret_key: SecretStr = SecretStr("development-secret-key-that-protects-nothing")
    operator_email: str = "operator@example.com"
    cors_origins: list[str] = Field(default=["*"])
    # Every test client has the same address.
    requests_per_address_per_minute: int = 100_000
