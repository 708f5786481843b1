"""Turns Markdown and HTML fragments into the plain text that cards hold."""

import html
import re
from html.parser import HTMLParser

import pyromark

_MARKDOWN = pyromark.Markdown(options=pyromark.Options.ENABLE_STRIKETHROUGH)
# Makes any line a paragraph, so that only its inline syntax is interpreted.
_PARAGRAPH_PREFIX = "x "
_MARKDOWN_SYNTAX = re.compile(r"[*_`~\[\\&<]")
_LINE_BREAK_TAGS = ("br", "p", "div", "li")
_KNOWN_TAG = (
    r"/?(?:a|b|i|u|s|p|br|em|li|ol|ul|del|div|img|sub|sup|code|font|mark|span|time|strike|strong)"
    r"(?:\s++[\w-]++\s*+=[^<>]*+)?\s*+/?>"
)
# "List<T>", "a < b" and "?a=1&copy=2" are text, not markup.
_LITERAL_CHARACTER = re.compile(rf"<(?!{_KNOWN_TAG})|&(?!#?\w{{1,10}};)", re.IGNORECASE)


def _format_link_target(text: str, target: str) -> str:
    return "" if not target or text.endswith(target) else f" ({target})"


def convert_inline_markdown(source: str) -> str:
    """Drops emphasis and keeps each link's target after its text."""
    if not _MARKDOWN_SYNTAX.search(source):
        return source.replace("\xa0", " ")
    parts = []
    targets = []
    for event in _MARKDOWN.events(_PARAGRAPH_PREFIX + source):
        match event:
            case {"Text": str(text)} | {"Code": str(text)} | {"InlineHtml": str(text)}:
                parts.append(text)
            case {"Start": {"Link": {"dest_url": str(url)}} | {"Image": {"dest_url": str(url)}}}:
                targets.append(url)
            case {"End": "Link" | "Image"}:
                parts.append(_format_link_target(parts[-1], targets.pop()))
    return "".join(parts).removeprefix(_PARAGRAPH_PREFIX).replace("\xa0", " ")


class _TextExtractor(HTMLParser):
    def __init__(self) -> None:
        super().__init__()
        self.parts = [""]
        self.link_target = ""

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        if tag in _LINE_BREAK_TAGS:
            self.parts.append("\n")
        elif tag == "a":
            self.link_target = dict(attrs).get("href") or ""
        elif tag == "img":
            self.parts.append(dict(attrs).get("src") or "")

    def handle_endtag(self, tag: str) -> None:
        if tag == "a":
            self.parts.append(_format_link_target(self.parts[-1], self.link_target))

    def handle_data(self, data: str) -> None:
        self.parts.append(data)


def convert_html(source: str) -> str:
    """Drops formatting tags and keeps each link's target after its text."""
    extractor = _TextExtractor()
    extractor.feed(_LITERAL_CHARACTER.sub(lambda match: html.escape(match[0]), source))
    extractor.close()
    return "".join(extractor.parts).replace("\xa0", " ").strip()
