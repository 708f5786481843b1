from holt.models.board import LinkAccess
from holt.models.member import Role
from holt.settings import Settings

ROLE_BY_LINK_ACCESS = {LinkAccess.VIEW: Role.VIEWER, LinkAccess.EDIT: Role.EDITOR}


def build_join_url(settings: Settings, token: str) -> str:
    return f"{settings.public_url}/join/{token}"
