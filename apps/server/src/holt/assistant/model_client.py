"""The assistant on any server that implements the OpenAI chat completions API."""

from collections.abc import Sequence

import httpx

from holt.assistant import prompts
from holt.assistant.completion import OutputT, build_response_format, parse_completion
from holt.assistant.inputs import BoardContent, InterviewAnswer, SuggestionContext
from holt.assistant.interface import AssistantError
from holt.assistant.outputs import (
    AnswerOutput,
    DraftOutput,
    PlanOutput,
    QuestionsOutput,
    SuggestionOutput,
)

_MAX_REPLY_BYTES = 1_000_000


class ModelClient:
    def __init__(
        self, base_url: str, model: str, api_key: str | None, context_token_count: int
    ) -> None:
        self._model = model
        # A quarter of the context is left for the reply.
        self.content_token_budget = context_token_count * 3 // 4 - prompts.INSTRUCTION_TOKEN_COUNT
        self.disclosure = f"Replies come from an AI model ({model}) and can be wrong."
        self._http_client = httpx.AsyncClient(
            base_url=base_url,
            headers={"Authorization": f"Bearer {api_key}"} if api_key else {},
            # The caller's deadline covers the whole call, which a read timeout would not.
            timeout=httpx.Timeout(None, connect=10),
            # A call lasts seconds, so reuse gains little, and nothing is left to close on exit.
            limits=httpx.Limits(max_connections=200, max_keepalive_connections=0),
        )

    async def generate_questions(self, sentence: str) -> QuestionsOutput:
        return await self._request_output(prompts.build_questions_prompt(sentence), QuestionsOutput)

    async def build_draft(self, sentence: str, answers: Sequence[InterviewAnswer]) -> DraftOutput:
        return await self._request_output(
            prompts.build_draft_prompt(sentence, answers), DraftOutput
        )

    async def generate_suggestion(self, context: SuggestionContext) -> SuggestionOutput:
        return await self._request_output(
            prompts.build_suggestion_prompt(context), SuggestionOutput
        )

    async def answer_question(self, question: str, board: BoardContent) -> AnswerOutput:
        return await self._request_output(
            prompts.build_answer_prompt(question, board), AnswerOutput
        )

    async def generate_plan(self, board: BoardContent) -> PlanOutput:
        return await self._request_output(prompts.build_plan_prompt(board), PlanOutput)

    async def _request_output(self, prompt: prompts.Prompt, output_type: type[OutputT]) -> OutputT:
        request_body = {
            "model": self._model,
            "messages": [
                {"role": "system", "content": prompt.system_message},
                {"role": "user", "content": prompt.user_message},
            ],
            "response_format": build_response_format(output_type),
        }
        try:
            async with self._http_client.stream(
                "POST", "chat/completions", json=request_body
            ) as response:
                body = await _read_body(response)
        except httpx.HTTPError as error:
            raise AssistantError(f"the request failed with {type(error).__name__}") from error
        return parse_completion(body, output_type)


async def _read_body(response: httpx.Response) -> bytes:
    if not response.is_success:
        raise AssistantError(f"the provider returned status {response.status_code}")
    body = bytearray()
    async for chunk in response.aiter_bytes():
        body += chunk
        if len(body) > _MAX_REPLY_BYTES:
            raise AssistantError(f"the reply exceeds {_MAX_REPLY_BYTES} bytes")
    return bytes(body)
