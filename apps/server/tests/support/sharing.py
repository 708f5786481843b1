from uuid import UUID

from httpx import Response

from tests.support.accounts import Account


async def set_link_access(owner: Account, board_id: UUID, access: str) -> str | None:
    """Returns the link's token."""
    response = await owner.client.put(
        f"/boards/{board_id}/sharing/link", json={"linkAccess": access}
    )
    link_url = response.json()["linkUrl"]
    return link_url and link_url.removeprefix("http://holt.test/join/")


async def invite_address(
    owner: Account, board_id: UUID, email: str, role: str = "editor"
) -> Response:
    return await owner.client.post(
        f"/boards/{board_id}/sharing/invitations", json={"email": email, "role": role}
    )


async def join_with_token(account: Account, token: str) -> Response:
    return await account.client.post("/join", json={"token": token})


async def get_roles_by_name(owner: Account, board_id: UUID) -> dict[str, str]:
    members = (await owner.client.get(f"/boards/{board_id}/sharing")).json()["members"]
    return {member["displayName"]: member["role"] for member in members}
