import asyncio
from uuid import uuid4

import orjson
import pytest

from holt.realtime.batcher import RoomBatcher

BOARD_ID = uuid4()


@pytest.fixture
def packets():
    return asyncio.Queue()


@pytest.fixture
def batcher(packets):
    async def send_packet(_board_id, name, payload):
        packets.put_nowait((name, orjson.loads(orjson.dumps(payload))))

    return RoomBatcher(send_packet)


async def test_lone_event_goes_under_its_own_name(batcher, packets):
    batcher.add_event(BOARD_ID, "card:upsert", 1)

    assert await packets.get() == ("card:upsert", 1)


async def test_events_within_an_interval_go_as_one_batch(batcher, packets):
    batcher.add_event(BOARD_ID, "card:upsert", 1)
    await packets.get()

    batcher.add_event(BOARD_ID, "card:upsert", 2)
    batcher.add_event(BOARD_ID, "card:delete", 3)

    assert await packets.get() == ("batch", [["card:upsert", 2], ["card:delete", 3]])


async def test_only_the_latest_pointer_is_kept(batcher, packets):
    batcher.add_event(BOARD_ID, "cursor", 1, key="sender")
    batcher.add_event(BOARD_ID, "card:upsert", 2)
    batcher.add_event(BOARD_ID, "cursor", 3, key="sender")

    assert await packets.get() == ("batch", [["card:upsert", 2], ["cursor", 3]])
