from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field
from pydantic.json_schema import SkipJsonSchema

from holt.errors import ErrorCode
from holt.limits import MAX_OPERATIONS_PER_REQUEST
from holt.schemas import ApiModel
from holt.sync.schemas.operations import ClientOperation, InvalidOperation
from holt.sync.schemas.records import ChangeSet

# The largest integer that JavaScript represents exactly.
MAX_REVISION = 2**53 - 1

ReceivedOperation = Annotated[
    ClientOperation | SkipJsonSchema[InvalidOperation], Field(union_mode="left_to_right")
]


class OperationsRequest(ApiModel):
    since_revision: int = Field(ge=0, le=MAX_REVISION)
    sent_at: AwareDatetime
    operations: list[ReceivedOperation] = Field(max_length=MAX_OPERATIONS_PER_REQUEST)


class OperationResult(ApiModel):
    id: UUID
    error_code: ErrorCode | None


class OperationsResponse(ApiModel):
    results: list[OperationResult]
    changes: ChangeSet
