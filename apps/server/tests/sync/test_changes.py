from holt.sync import changes
from tests.support.operations import build_card, create_record, get_only_record


async def test_change_set_survives_chunks_that_split_characters(monkeypatch, owner, board_id):
    monkeypatch.setattr(changes, "CHUNK_BYTES", 3)
    await create_record(owner, board_id, build_card(title="🦦 Größe 川"))

    card = await get_only_record(owner, board_id, "cards")

    assert card["title"] == "🦦 Größe 川"
