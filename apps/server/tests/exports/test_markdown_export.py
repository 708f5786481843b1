import json

from tests.imports.support import build_node, import_content


async def export_markdown(owner, content, file_name):
    board_id = (await import_content(owner, content, file_name)).json()["boardId"]
    return (await owner.client.get(f"/boards/{board_id}/export?format=markdown")).text


async def test_cluster_becomes_a_section_with_a_nested_list(owner):
    markdown = await export_markdown(
        owner, "- Menu\n  - Tea\n    Loose leaf\n    - [x] Green\n- Rent", "Café.md"
    )

    assert markdown == (
        "# Café\n\n- Rent\n\n## Menu\n\n"
        "- Tea\n  *Menu*\n  Loose leaf\n  - Green\n    *Menu · Decided*\n"
    )


async def test_cycle_lists_each_card_once(owner):
    nodes = [build_node(name, text=name, y=index * 200) for index, name in enumerate("ABC")]
    edges = [{"fromNode": start, "toNode": end} for start, end in ("AB", "BC", "CA")]

    markdown = await export_markdown(
        owner, json.dumps({"nodes": nodes, "edges": edges}), "Loop.canvas"
    )

    assert markdown == "# Loop\n\n- A\n  - B\n    → C\n  - C\n"


async def test_users_text_is_escaped(owner):
    markdown = await export_markdown(owner, "- 1\\. <img src=x> \\*a\\*\n- Rent", "Café.md")

    assert "- 1\\. \\<img src=x> \\*a\\*\n" in markdown
