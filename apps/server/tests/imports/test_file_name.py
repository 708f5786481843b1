from tests.imports.support import import_content
from tests.support.operations import get_changes


async def test_title_from_a_percent_encoded_file_name_is_decoded(owner):
    result = (await import_content(owner, "Tea\nCake", "Caf%C3%A9%20menu.txt")).json()

    assert (await get_changes(owner, result["boardId"]))["board"]["title"] == "Café menu"
