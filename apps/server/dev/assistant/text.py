import re

from holt.text import collapse_whitespace


def shorten_text(text: str, max_length: int) -> str:
    """Collapse white space and cut at a word boundary, where the text has one."""
    collapsed = collapse_whitespace(text)
    if len(collapsed) <= max_length:
        return collapsed
    prefix = collapsed[: max_length - 1]
    return (prefix.rpartition(" ")[0] or prefix).rstrip(",;:") + "…"


def capitalize_first(text: str) -> str:
    return text[:1].upper() + text[1:]


def split_sentences(text: str) -> list[str]:
    return [part for part in re.split(r"(?<=[.!?。])\s+|\s*\n\s*", text.strip()) if part]


def end_sentence(text: str) -> str:
    return text if text.endswith((".", "!", "?", "…", "。")) else f"{text}."
