from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from holt.assistant.model_client import ModelClient


class ModelSettings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    assistant_base_url: HttpUrl
    assistant_model: str
    assistant_api_key: SecretStr | None = None
    # Some servers silently truncate a prompt that exceeds their context.
    assistant_context_tokens: int = Field(default=4096, ge=4096)


def create_model_client(settings: ModelSettings) -> ModelClient:
    api_key = settings.assistant_api_key
    return ModelClient(
        str(settings.assistant_base_url),
        settings.assistant_model,
        api_key.get_secret_value() if api_key else None,
        settings.assistant_context_tokens,
    )
