from holt.assistant import prompts
from holt.assistant.card_selection import select_question_content, select_suggestion_content
from holt.assistant.inputs import (
    BoardContent,
    CardContent,
    ConnectionContent,
    PerspectiveContent,
    PreviousSuggestion,
)
from holt.assistant.serialization import estimate_token_count

FILLER_CARDS = tuple(CardContent(f"f{index}", "idea", f"Thought {index}") for index in range(500))
PERSPECTIVE = PerspectiveContent("Sceptic", "Doubt it.")


def list_references(board: BoardContent) -> list[str]:
    return [card.reference for card in board.cards]


def test_board_within_the_budget_is_read_whole() -> None:
    board = BoardContent("Board", FILLER_CARDS[:5], (ConnectionContent("f0", "f1"),))

    assert select_question_content(board, "Why?", 1000) == board


def test_relevant_card_and_its_neighbor_are_chosen_first() -> None:
    cards = (
        *FILLER_CARDS,
        CardContent("match", "idea", "Espresso machines"),
        CardContent("neighbour", "idea", "€900 used"),
    )
    board = BoardContent("Board", cards, (ConnectionContent("match", "neighbour"),))

    selected = select_question_content(board, "Which espresso machine?", 100)

    assert list_references(selected) == ["match", "neighbour"]
    assert selected.unread_card_count == 500


def test_relevance_works_without_spaces_between_words() -> None:
    board = BoardContent("Board", (*FILLER_CARDS, CardContent("match", "idea", "駅前の出店場所")))

    assert "match" in list_references(select_question_content(board, "場所はどこ", 100))


def test_shortened_card_counts_as_unread() -> None:
    board = BoardContent("Board", (CardContent("long", "idea", "Notes", "駅" * 5000),))

    selected = select_question_content(board, "Why?", 1000)

    assert (list_references(selected), selected.unread_card_count) == (["long"], 1)


def test_suggestion_prompt_stays_within_the_budget() -> None:
    anchor = CardContent("anchor", "idea", "Notes", "駅" * 5000)
    previous = [PreviousSuggestion(f"Challenge {index}", "dismissed") for index in range(500)]
    board = BoardContent("Board", (anchor, *FILLER_CARDS))

    context = select_suggestion_content(board, anchor, PERSPECTIVE, previous, 2000)

    message = prompts.build_suggestion_prompt(context).user_message
    assert len(message.encode()) / 3 < 2000 + 40


def test_instructions_fit_their_share_of_the_context() -> None:
    board = BoardContent("Board", FILLER_CARDS[:1])
    context = select_suggestion_content(board, FILLER_CARDS[0], PERSPECTIVE, [], 1000)
    all_prompts = [
        prompts.build_questions_prompt(""),
        prompts.build_draft_prompt("", []),
        prompts.build_suggestion_prompt(context),
        prompts.build_answer_prompt("", board),
        prompts.build_plan_prompt(board),
    ]

    longest = max(estimate_token_count(prompt.system_message) for prompt in all_prompts)

    assert longest + 40 < prompts.INSTRUCTION_TOKEN_COUNT
