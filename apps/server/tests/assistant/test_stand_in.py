import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dev.assistant.answers import answer_question
from dev.assistant.drafts import build_draft, generate_questions
from dev.assistant.plans import generate_plan
from dev.assistant.suggestions import generate_suggestion
from holt.assistant.citations import verify_citations
from holt.assistant.inputs import (
    BoardContent,
    CardContent,
    ConnectionContent,
    InterviewAnswer,
    PerspectiveContent,
    PreviousSuggestion,
    SuggestionContext,
)
from holt.perspectives.built_ins import BUILT_IN_PERSPECTIVES, BuiltInPerspectiveId

STATION = CardContent("c1", "idea", "Park at the station exit", "4,000 commuters pass by.")
PRICE = CardContent("c2", "idea", "€3.20 a cup")
CUSTOM = PerspectiveContent("Health inspector", "Look for hygiene risks")


@pytest.mark.parametrize(
    ("sentence", "expected_title", "expected_cluster"),
    [
        ("A coffee bike for commuters in my town.", "Coffee bike", "Who"),
        ("I want to write a ferry novel that is set at night", "Ferry novel", "Premise"),
        ("Should I move to Lisbon next year?", "Move to Lisbon", "The choice"),
        ("Soll ich nach Lissabon ziehen?", "Nach Lissabon ziehen", "Die Wahl"),
        ("Quiero abrir una panadería para celíacos", "Panadería para celíacos", "Quién"),
        ("Je veux ouvrir une boulangerie bio à Lyon", "Boulangerie bio à Lyon", "Pour qui"),
        ("A novel about two sisters who inherit a farm", "Two sisters", "Premise"),
        ("I'm not sure whether to quit my job and travel more", "Quit my job", "The choice"),
    ],
)
def test_draft_follows_the_sentence(
    sentence: str, expected_title: str, expected_cluster: str
) -> None:
    draft = build_draft(sentence, [])

    assert (draft.title, draft.clusters[0].title) == (expected_title, expected_cluster)


def test_answers_become_cards() -> None:
    answers = [InterviewAnswer("Why?", "Because there is no queue.")]

    draft = build_draft("A coffee bike for commuters.", answers)

    assert draft.clusters[1].ideas[0].title == "There is no queue"


def test_long_answer_is_split_into_title_and_notes() -> None:
    answers = [InterviewAnswer("Why?", "Nobody nearby bakes sourdough, and people want to learn.")]

    idea = build_draft("A small bakery.", answers).clusters[1].ideas[0]

    assert (idea.title, idea.notes) == ("Nobody nearby bakes sourdough", "People want to learn.")


def test_non_answer_makes_no_card() -> None:
    answers = [InterviewAnswer("Why?", "I don't know.")]

    assert build_draft("A small bakery.", answers) == build_draft("A small bakery.", [])


def test_question_about_a_category_cites_the_ideas_of_its_cluster() -> None:
    cards = (CardContent("c1", "cluster", "People"), CardContent("c2", "idea", "Isla wants out"))
    board = BoardContent("Novel", cards, (ConnectionContent("c1", "c2"),))

    output = answer_question("Who is the main character?", board)

    assert [citation.card for citation in output.citations] == ["c2"]


def test_accepted_challenge_is_a_gap_of_the_plan() -> None:
    challenge = CardContent("c3", "idea", "What happens when it rains?")

    assert generate_plan(BoardContent("Board", (PRICE, challenge))).gaps[0] == challenge.title


def test_board_without_prices_has_pricing_missing() -> None:
    output = answer_question("What will it cost?", BoardContent("Board", (STATION,)))

    assert output.answer.startswith("Pricing is missing from your board.")
    assert output.citations == []


def test_price_on_the_board_is_cited() -> None:
    board = BoardContent("Board", (STATION, PRICE))

    output = answer_question("What will it cost?", board)

    assert [citation.card for citation in verify_citations(output.citations, board)] == ["c2"]


def test_investor_of_a_novel_is_its_publisher() -> None:
    anchor = CardContent("c1", "idea", "The keeper burns the letters")
    investor = BUILT_IN_PERSPECTIVES[BuiltInPerspectiveId.INVESTOR]

    output = generate_suggestion(SuggestionContext(investor, anchor, BoardContent("My novel", ())))

    assert "publisher" in output.notes


@pytest.mark.parametrize("perspective", [*BUILT_IN_PERSPECTIVES.values(), CUSTOM])
def test_suggestions_never_repeat(perspective: PerspectiveContent) -> None:
    previous: list[PreviousSuggestion] = []
    for _ in range(30):
        board = BoardContent("Coffee bike", (PRICE,))
        output = generate_suggestion(SuggestionContext(perspective, STATION, board, (*previous,)))
        previous.append(PreviousSuggestion(output.title, "dismissed"))

    assert len(set(previous)) == 30


@settings(derandomize=True, max_examples=60, deadline=None)
@given(st.text(st.characters(codec="utf-8", min_codepoint=1), max_size=300).filter(str.strip))
def test_any_text_gives_valid_output(text: str) -> None:
    card = CardContent("c1", "idea", text[:120], text)
    board = BoardContent(text[:80], (card,))

    assert len(generate_questions(text).questions) == 2
    assert len(build_draft(text, [InterviewAnswer("Why?", text)]).clusters) == 4
    assert generate_suggestion(SuggestionContext(CUSTOM, card, board)).title
    assert answer_question(text, board).answer
    assert generate_plan(board).sections
