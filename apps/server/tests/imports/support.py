from holt.imports.parser import parse_file


def parse_text(text, file_name="notes.md"):
    return parse_file(file_name, text.encode())


def get_nesting(board):
    """Returns (title, parent title) for each card."""
    return [
        (card.title, None if card.parent_index is None else board.cards[card.parent_index].title)
        for card in board.cards
    ]


def build_opml(body, prolog=""):
    return f"{prolog}<opml version='2.0'><head><title>Plan</title></head><body>{body}</body></opml>"


def build_node(node_id, **fields):
    return {"id": node_id, "type": "text", "x": 0, "y": 0, "width": 200, "height": 60} | fields


async def import_content(account, content, file_name):
    return await account.client.post("/boards/import", files={"file": (file_name, content)})
