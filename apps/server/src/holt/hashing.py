import hmac

from holt.settings import Settings


def hash_secret(settings: Settings, purpose: str, value: str) -> bytes:
    """Keyed, so that a leaked table cannot be searched for a short value such as a code."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"{purpose}:{value}".encode(), "sha256")
