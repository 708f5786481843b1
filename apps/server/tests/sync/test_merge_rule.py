from hypothesis import given, settings
from hypothesis import strategies as st

from holt.sync.merge import FieldEdit, correct_edit_time, merge_fields


def test_edit_based_on_stored_value_applies_whatever_its_time():
    edit = FieldEdit({"title": "new"}, {"title": "old"}, edit_time=1)

    result = merge_fields({"title": "old"}, {"title": 100}, edit)

    assert (result.accepted, result.conflicting) == ({"title": "new"}, {})


def test_concurrent_undo_is_skipped():
    edit = FieldEdit({"title": "first"}, {"title": "mine"}, edit_time=200, is_undo=True)

    result = merge_fields({"title": "theirs"}, {"title": 100}, edit)

    assert (result.accepted, result.conflicting) == ({}, {})


def test_position_merges_as_a_whole():
    edit = FieldEdit({"x": 5, "y": 7}, {"x": 0, "y": 0}, edit_time=1)

    assert merge_fields({"x": 9, "y": 0}, {"x": 2, "y": 0}, edit).accepted == {}


def test_edit_time_is_corrected_for_device_clock():
    assert correct_edit_time(edited_at=86_490, sent_at=86_500, now=100) == 90


def test_edit_time_is_capped_at_now():
    assert correct_edit_time(edited_at=500, sent_at=100, now=100) == 100


@settings(derandomize=True, deadline=None)
@given(st.lists(st.integers(1, 1_000), min_size=1, max_size=8, unique=True))
def test_latest_concurrent_edit_wins_and_the_rest_are_kept(edit_times):
    stored, stored_times, kept_values = {"title": "base"}, {"title": 0.0}, []

    for edit_time in edit_times:
        edit = FieldEdit({"title": edit_time}, {"title": "base"}, edit_time)
        result = merge_fields(stored, stored_times, edit)
        stored |= result.accepted
        stored_times |= dict.fromkeys(result.accepted, edit_time)
        kept_values += result.conflicting.values()

    assert [*sorted(kept_values), stored["title"]] == sorted(edit_times)
