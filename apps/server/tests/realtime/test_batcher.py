import asyncio
from uuid import uuid4

import orjson
import pytest

from holt.realtime import batcher as batcher_module
from holt.realtime.batcher import RoomBatcher
from tests.support.sockets import TIMEOUT_SECONDS

BOARD_ID = uuid4()


@pytest.fixture
def packets():
    return asyncio.Queue()


@pytest.fixture
def batcher(packets):
    return RoomBatcher(packets.put, is_large_room=lambda _board_id: False)


async def receive_content(packets):
    packet = await asyncio.wait_for(packets.get(), TIMEOUT_SECONDS)
    return packet.name, orjson.loads(packet.payload_json)


async def test_lone_event_goes_under_its_own_name(batcher, packets):
    batcher.add_changes(BOARD_ID, "card:upsert", b"1")

    assert await receive_content(packets) == ("card:upsert", 1)


async def test_events_within_an_interval_go_as_one_batch(batcher, packets):
    batcher.add_changes(BOARD_ID, "card:upsert", b"1")
    await packets.get()

    batcher.add_changes(BOARD_ID, "card:upsert", b"2")
    batcher.add_changes(BOARD_ID, "card:delete", b"3")

    assert await receive_content(packets) == ("batch", [["card:upsert", 2], ["card:delete", 3]])


async def test_only_the_latest_pointer_is_kept(batcher, packets):
    batcher.add_presence(BOARD_ID, "cursor", 1, "sender", is_replaceable=True)
    batcher.add_changes(BOARD_ID, "card:upsert", b"2")
    batcher.add_presence(BOARD_ID, "cursor", 3, "sender", is_replaceable=True)

    assert await receive_content(packets) == ("batch", [["card:upsert", 2], ["cursor", 3]])


@pytest.mark.parametrize(
    ("sender_sids", "expected_skip_sid"),
    [(["first", "first"], "first"), (["first", "second"], None)],
)
async def test_packet_skips_only_its_sole_sender(batcher, packets, sender_sids, expected_skip_sid):
    for sid in sender_sids:
        batcher.add_presence(BOARD_ID, "cursor", 1, sid, is_replaceable=False)

    assert (await packets.get()).skip_sid == expected_skip_sid


async def test_packet_with_changes_skips_nobody(batcher, packets):
    batcher.add_presence(BOARD_ID, "cursor", 1, "sender", is_replaceable=True)
    batcher.add_changes(BOARD_ID, "card:upsert", b"2")

    assert (await packets.get()).skip_sid is None


async def test_presence_in_a_large_room_waits_for_changes(monkeypatch, packets):
    monkeypatch.setattr(batcher_module, "LARGE_ROOM_PRESENCE_DELAY_SECONDS", 3_600)
    is_delaying = asyncio.Event()

    def is_large_room(_board_id):
        is_delaying.set()
        return True

    batcher = RoomBatcher(packets.put, is_large_room)
    batcher.add_changes(BOARD_ID, "card:upsert", b"1")
    await packets.get()
    batcher.add_presence(BOARD_ID, "cursor", 2, "sender", is_replaceable=True)
    await is_delaying.wait()

    batcher.add_changes(BOARD_ID, "card:upsert", b"3")

    assert await receive_content(packets) == ("batch", [["cursor", 2], ["card:upsert", 3]])
