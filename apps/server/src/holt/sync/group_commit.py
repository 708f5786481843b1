import asyncio
import time
from collections import deque
from collections.abc import Callable
from dataclasses import dataclass, field
from uuid import UUID

from holt.context import AppContext
from holt.limits import MAX_OPERATIONS_PER_REQUEST
from holt.sync.apply import OperationBatch
from holt.sync.submit import Submission, require_submission, submit_batches

# Lets the edits of a large room gather between the starts of its transactions.
LARGE_ROOM_COMMIT_INTERVAL_SECONDS = 0.05


@dataclass(frozen=True)
class QueuedBatch:
    batch: OperationBatch
    submission: asyncio.Future[Submission | None] = field(default_factory=asyncio.Future)


def pop_group(queue: deque[QueuedBatch]) -> list[QueuedBatch]:
    group = [queue.popleft()]
    operation_count = len(group[0].batch.operations)
    while queue:
        operation_count += len(queue[0].batch.operations)
        if operation_count > MAX_OPERATIONS_PER_REQUEST:
            break
        group.append(queue.popleft())
    return group


class GroupCommitter:
    """Batches that arrive during a board's transaction share its next one.

    A busy board then costs fewer transactions instead of a longer queue at its lock, and holds
    one pooled connection instead of all of them.
    """

    def __init__(self, context: AppContext, is_large_room: Callable[[UUID], bool]) -> None:
        self._context = context
        self._is_large_room = is_large_room
        self._queues: dict[UUID, deque[QueuedBatch]] = {}
        # The event loop holds tasks only weakly.
        self._tasks: dict[UUID, asyncio.Task[None]] = {}

    async def submit_batch(self, board_id: UUID, batch: OperationBatch) -> Submission:
        if board_id not in self._queues:
            self._queues[board_id] = deque()
            self._tasks[board_id] = asyncio.create_task(self._drain_queue(board_id))
        item = QueuedBatch(batch)
        self._queues[board_id].append(item)
        return require_submission(await asyncio.shield(item.submission), board_id)

    async def _drain_queue(self, board_id: UUID) -> None:
        queue = self._queues[board_id]
        try:
            while queue:
                next_start_time = time.monotonic() + LARGE_ROOM_COMMIT_INTERVAL_SECONDS
                await self._commit_group(board_id, pop_group(queue))
                if self._is_large_room(board_id):
                    await asyncio.sleep(max(0.0, next_start_time - time.monotonic()))
        finally:
            del self._queues[board_id], self._tasks[board_id]

    async def _commit_group(self, board_id: UUID, group: list[QueuedBatch]) -> None:
        batches = [item.batch for item in group]
        try:
            async with self._context.session_factory() as session:
                submissions = await submit_batches(self._context, session, board_id, batches)
        except Exception as error:
            for item in group:
                item.submission.set_exception(error)
        else:
            for item, submission in zip(group, submissions, strict=True):
                item.submission.set_result(submission)
