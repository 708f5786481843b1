from enum import StrEnum
from uuid import UUID

from pydantic import Field

from holt.mail.addresses import EmailAddress
from holt.models.board import LinkAccess
from holt.models.member import Role
from holt.schemas import ApiModel, Text


class AssignableRole(StrEnum):
    EDITOR = "editor"
    VIEWER = "viewer"


class SharingMember(ApiModel):
    id: UUID
    display_name: str
    email: str | None
    role: Role
    is_from_link: bool = Field(description="The role follows the link, and ends with it.")


class PendingInvitation(ApiModel):
    id: UUID
    email: str
    role: AssignableRole


class Sharing(ApiModel):
    """For the owner alone: it holds the link and the members' addresses."""

    link_access: LinkAccess
    link_url: str | None = Field(description="Null while the link is off.")
    members: list[SharingMember]
    invitations: list[PendingInvitation]


class LinkAccessRequest(ApiModel):
    link_access: LinkAccess


class RoleRequest(ApiModel):
    role: AssignableRole


class InvitationRequest(RoleRequest):
    email: EmailAddress


class JoinRequest(ApiModel):
    token: Text = Field(min_length=1, max_length=200, description="Of a link or an invitation.")


class JoinResult(ApiModel):
    board_id: UUID
