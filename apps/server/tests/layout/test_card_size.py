from holt.layout.card_size import estimate_card_size
from holt.layout.geometry import Size


def test_height_is_bounded_by_visible_lines() -> None:
    assert estimate_card_size("idea", "word " * 24, "word " * 1000) == Size(200, 197)


def test_wide_script_needs_more_lines() -> None:
    assert (
        estimate_card_size("idea", "駅" * 30).height > estimate_card_size("idea", "a" * 30).height
    )


def test_cluster_width_is_bounded() -> None:
    assert estimate_card_size("cluster", "word " * 24).width == 260
