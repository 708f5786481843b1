from dev.samples.boards import create_sample_boards


async def test_sample_boards_are_created_once(context, owner):
    await create_sample_boards(context, owner.id)
    await create_sample_boards(context, owner.id)

    boards = (await owner.client.get("/boards")).json()["boards"]
    assert sorted(board["title"] for board in boards) == [
        "Allotment year",
        "Coffee bike",
        "Lighthouse novel",
    ]
