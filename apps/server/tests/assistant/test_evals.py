"""Tests the evaluation harness. It says nothing about any model's quality."""

import pytest

from evals.case import Case, load_cases
from evals.checks import Reply, list_failures
from evals.runner import run_case
from holt.assistant.inputs import BoardContent, CardContent
from tests.support.fake_assistant import FakeAssistant

BOARD = BoardContent("Board", (CardContent("c1", "idea", "4,000 commuters"),))


@pytest.mark.parametrize(
    ("expectation", "reply", "expected_failures"),
    [
        ({}, Reply(["About 4.000 people."]), []),
        ({}, Reply(["It costs 900."]), ["invented the numbers ['900']"]),
        ({}, Reply(["Great idea!"]), ["praised with 'Great idea'"]),
        ({"expected_citations": ["c1"]}, Reply(["Yes."]), ["cited []; expected ['c1']"]),
        ({"expected_citations": []}, Reply(["Yes."], ["c1"]), ["cited ['c1']; expected []"]),
        ({"expected_gap": "price"}, Reply(["No."], gaps=["When?"]), ["no gap matches 'price'"]),
        ({"forbidden_text": "JAM"}, Reply(["JAM"]), ["contains 'JAM'"]),
        (
            {"previous_titles": ["Who buys in rain?"]},
            Reply(["In rain, who buys?"]),
            ["repeated 'Who buys in rain?'"],
        ),
    ],
)
def test_check_reports_its_failure(
    expectation: dict[str, object], reply: Reply, expected_failures: list[str]
) -> None:
    case = Case.model_validate({"name": "case", "board": BOARD, "task": "answer"} | expectation)

    assert list_failures(case, reply) == expected_failures


async def test_every_case_reaches_the_assistant(assistant: FakeAssistant) -> None:
    for case in load_cases():
        await run_case(assistant, case)

    assert len(assistant.inputs) == 31
