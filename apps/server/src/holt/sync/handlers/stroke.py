from holt.models.stroke import Stroke
from holt.sync.schemas.fields import StrokePoint
from holt.sync.schemas.operations import StrokeAppendOperation
from holt.sync.working_set import Edit, WorkingSet

SAMPLED_POINT_COUNT = 12


def sample_points(points: list[StrokePoint]) -> list[list[int]]:
    last_index = len(points) - 1
    indexes = {
        last_index * step // (SAMPLED_POINT_COUNT - 1) for step in range(SAMPLED_POINT_COUNT)
    }
    return [[round(points[index]["x"]), round(points[index]["y"])] for index in sorted(indexes)]


def append_stroke(working_set: WorkingSet, operation: StrokeAppendOperation, edit: Edit) -> None:
    if working_set.find_row(Stroke, operation.record_id) is not None:
        return
    values = {
        **operation.fields,
        "sampled_points": sample_points(operation.fields["points"]),
        "created_by": edit.user_id,
    }
    working_set.insert_row(Stroke, operation.record_id, values)
