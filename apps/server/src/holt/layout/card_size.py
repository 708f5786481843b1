"""Upper estimates of card sizes. The device measures the real height with its fonts."""

import math
import unicodedata

from holt.layout.geometry import Size

# The stored height of any other kind does not follow edits to its text.
FIXED_SIZE_KINDS = ("photo", "shape")

DEFAULT_WIDTH = 200
STICKY_WIDTH = 150
MAX_CLUSTER_WIDTH = 260
SUGGESTION_SIZE = Size(220, 240)

_PADDING = 14
_CATEGORY_ROW_HEIGHT = 22
_CHIP_ROW_HEIGHT = 30
_CHECKLIST_ROW_HEIGHT = 30
_MAX_CHECKLIST_ROW_COUNT = 9
# Mean glyph width as a fraction of the font size, rounded up from Inter's 0.55.
_NARROW_GLYPH_WIDTH = 0.6
_WIDE_GLYPH_WIDTH = 1.1
# No card shows more text than this, so longer notes cost no more to measure.
_MAX_MEASURED_LENGTH = 200


def estimate_card_size(
    kind: str,
    title: str,
    notes: str = "",
    *,
    width: float | None = None,
    has_category: bool = True,
    has_chips: bool = False,
    checklist_item_count: int = 0,
) -> Size:
    """Estimate a text card's size. `has_chips` means tags, or a status other than open."""
    if kind == "cluster":
        return _estimate_cluster_size(title)
    card_width = width or (STICKY_WIDTH if kind == "sticky" else DEFAULT_WIDTH)
    text_width = max(card_width - 2 * _PADDING, 1)
    if kind == "sticky":
        text_height = min(_count_lines(title, 17, text_width), 8) * 23
        return Size(card_width, max(120, 2 * _PADDING + text_height))

    # Zoomed out, the title is set larger, so every card has room for two lines.
    height = 2 * _PADDING + min(max(_count_lines(title, 16, text_width), 2), 4) * 21
    if notes:
        height += 6 + min(_count_lines(notes, 14, text_width), 3) * 19
    if has_category:
        height += _CATEGORY_ROW_HEIGHT
    if has_chips:
        height += _CHIP_ROW_HEIGHT
    height += min(checklist_item_count, _MAX_CHECKLIST_ROW_COUNT) * _CHECKLIST_ROW_HEIGHT
    return Size(card_width, height)


def _estimate_cluster_size(title: str) -> Size:
    horizontal_padding = 48
    width = min(max(_measure_text(title, 24) + horizontal_padding, 110), MAX_CLUSTER_WIDTH)
    line_count = min(_count_lines(title, 24, MAX_CLUSTER_WIDTH - horizontal_padding), 3)
    return Size(math.ceil(width), 28 + line_count * 28)


def _measure_text(text: str, font_size: float) -> float:
    if text.isascii():
        return font_size * _NARROW_GLYPH_WIDTH * len(text)
    return font_size * sum(
        _WIDE_GLYPH_WIDTH
        if unicodedata.east_asian_width(character) in "WF"
        else _NARROW_GLYPH_WIDTH
        for character in text
    )


def _count_lines(text: str, font_size: float, line_width: float) -> int:
    space_width = font_size * 0.3
    line_count = 0
    for paragraph in text[:_MAX_MEASURED_LENGTH].split("\n"):
        line_count += 1
        used_width = 0.0
        for word in paragraph.split():
            word_width = _measure_text(word, font_size)
            if used_width and used_width + word_width > line_width:
                line_count += 1
                used_width = 0
            wrapped_line_count, remainder = divmod(word_width, line_width)
            line_count += int(wrapped_line_count)
            used_width += remainder + space_width
    return line_count
