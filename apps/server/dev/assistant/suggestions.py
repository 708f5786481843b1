"""Challenges, from the most specific rule that has not been used on the anchor card."""

import itertools
import zlib
from collections.abc import Iterator, Sequence

from dev.assistant.language import Challenge, Language, detect_language
from dev.assistant.text import capitalize_first, end_sentence, shorten_text
from holt.assistant.inputs import CardContent, SuggestionContext
from holt.assistant.outputs import SuggestionOutput
from holt.assistant.text_matching import normalize_text


def generate_suggestion(context: SuggestionContext) -> SuggestionOutput:
    cards = [context.anchor, *context.board.cards]
    text = " ".join([context.board.title, *(text for card in cards for text in card.texts)])
    language = detect_language(text)
    domain = _detect_domain(cards, text, language)
    used_titles = {normalize_text(card.title) for card in cards}
    used_titles.update(normalize_text(previous.title) for previous in context.previous_suggestions)
    return next(
        candidate
        for candidate in _generate_candidates(context, language, domain)
        if normalize_text(candidate.title) not in used_titles
    )


def _detect_domain(cards: Sequence[CardContent], text: str, language: Language) -> str:
    """A cluster of a drafted board identifies its domain; otherwise the words do."""
    titles = {card.title for card in cards if card.kind == "cluster"}
    for name, domain in language.domains.items():
        if any(cluster.title in titles for cluster in domain.clusters):
            return name
    return language.detect_domain(text)


def _generate_candidates(
    context: SuggestionContext, language: Language, domain: str
) -> Iterator[SuggestionOutput]:
    anchor_text = " ".join(context.anchor.texts)
    terms = {
        "card": shorten_text(context.anchor.title, 44) or language.phrases["untitled"],
        "perspective": shorten_text(context.perspective.name, 30),
        "instruction": end_sentence(shorten_text(context.perspective.instruction, 120)),
    }
    challenges = language.challenges.get(context.perspective.name, language.challenges["custom"])

    def get_rank(challenge: Challenge) -> tuple[bool, bool, int]:
        # The checksum varies the order from card to card, and is the same on every run.
        checksum = zlib.crc32(f"{context.anchor.title}{challenge.title}".encode())
        return challenge.pattern is None, challenge.domain is None, checksum

    for challenge in sorted(challenges, key=get_rank):
        match = challenge.pattern.search(anchor_text) if challenge.pattern else None
        if challenge.domain in (None, domain) and (match or challenge.pattern is None):
            matched_text = shorten_text(match[0], 24) if match else ""
            yield _format_challenge(
                challenge.title, challenge.notes, terms | {"match": matched_text}
            )
    for card in context.board.cards:
        if card.title and card.kind != "cluster":
            yield _format_challenge(
                language.phrases["neighbour_title"],
                language.phrases["neighbour_notes"],
                terms | {"neighbour": shorten_text(card.title, 44)},
            )
    for round_number in itertools.count(len(context.previous_suggestions) + 1):
        yield _format_challenge(
            language.phrases["exhausted_title"],
            language.phrases["exhausted_notes"],
            terms | {"round": str(round_number)},
        )


def _format_challenge(title: str, notes: str, terms: dict[str, str]) -> SuggestionOutput:
    return SuggestionOutput(
        title=capitalize_first(title.format(**terms)), notes=notes.format(**terms)
    )
