import asyncio
from dataclasses import replace

from evals.case import Case
from evals.checks import Reply, list_failures
from holt.assistant.citations import verify_citations
from holt.assistant.inputs import PreviousSuggestion, SuggestionContext
from holt.assistant.interface import Assistant, AssistantError
from holt.limits import ASSISTANT_TIMEOUT_SECONDS
from holt.perspectives.built_ins import BUILT_IN_PERSPECTIVES, BuiltInPerspectiveId


async def run_case(assistant: Assistant, case: Case) -> list[str]:
    """Return the case's failures. A timeout or an unusable reply is one."""
    try:
        async with asyncio.timeout(ASSISTANT_TIMEOUT_SECONDS):
            return list_failures(case, await _request_reply(assistant, case))
    except TimeoutError:
        return [f"no reply within {ASSISTANT_TIMEOUT_SECONDS} s"]
    except AssistantError as error:
        return [str(error)]


async def _request_reply(assistant: Assistant, case: Case) -> Reply:
    board = replace(case.board, cards=(*case.board.cards, *case.extra_cards))
    match case.task:
        case "questions":
            return Reply((await assistant.generate_questions(case.text)).questions)
        case "draft":
            draft = await assistant.build_draft(case.text, case.answers)
            texts = [draft.title]
            for cluster in draft.clusters:
                texts += [cluster.title, cluster.category, cluster.question]
                texts += [f"{idea.title} {idea.notes}" for idea in cluster.ideas]
            return Reply(texts)
        case "suggestion":
            anchor = next(card for card in board.cards if card.reference == case.anchor)
            suggestion = await assistant.generate_suggestion(
                SuggestionContext(
                    BUILT_IN_PERSPECTIVES[BuiltInPerspectiveId[case.perspective]],
                    anchor,
                    replace(board, cards=tuple(card for card in board.cards if card is not anchor)),
                    tuple(PreviousSuggestion(title, "dismissed") for title in case.previous_titles),
                )
            )
            return Reply([suggestion.title, suggestion.notes])
        case "answer":
            answer = await assistant.answer_question(case.text, board)
            citations = [citation.card for citation in verify_citations(answer.citations, board)]
            return Reply([answer.answer], citations, answer.gaps)
        case "plan":
            cards = tuple(card for card in board.cards if card.status != "dropped")
            plan = await assistant.generate_plan(replace(board, cards=cards))
            return Reply([f"{item.heading} {item.text}" for item in plan.sections], gaps=plan.gaps)
