def collapse_whitespace(text: str) -> str:
    """Returns `text` on one line, with single spaces and none at either end."""
    return " ".join(text.split())
