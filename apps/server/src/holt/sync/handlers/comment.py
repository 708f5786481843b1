from holt.errors import ApiError, ErrorCode
from holt.models.card import Card
from holt.models.comment import Comment
from holt.models.member import Role
from holt.sync.schemas.operations import CommentAddOperation, DeleteOperation, RestoreOperation
from holt.sync.working_set import Edit, WorkingSet


def add_comment(working_set: WorkingSet, operation: CommentAddOperation, edit: Edit) -> None:
    working_set.require_row(Card, operation.fields["card_id"])
    if working_set.find_row(Comment, operation.record_id) is not None:
        return
    values = {
        **operation.fields,
        "user_id": edit.user_id,
        "created_at": edit.edited_at,
        "deleted_by": None,
    }
    working_set.insert_row(Comment, operation.record_id, values)


def delete_comment(working_set: WorkingSet, operation: DeleteOperation, edit: Edit) -> None:
    comment = working_set.require_row(Comment, operation.record_id)
    if comment["user_id"] != edit.user_id and edit.role is not Role.OWNER:
        raise ApiError(ErrorCode.FORBIDDEN, "only the author or the owner can delete a comment")
    if comment["deleted_at"] is None:
        working_set.delete_row(Comment, comment, edit)
        working_set.update_row(Comment, comment, {"deleted_by": edit.user_id})


def restore_comment(working_set: WorkingSet, operation: RestoreOperation, edit: Edit) -> None:
    comment = working_set.require_row(Comment, operation.record_id)
    if comment["deleted_at"] is not None and comment["deleted_by"] != edit.user_id:
        raise ApiError(ErrorCode.FORBIDDEN, "only the user who deleted a comment can restore it")
    working_set.restore_row(Comment, comment)
