"""Interview questions and first boards, filled in from the user's sentence and answers."""

import re
from collections.abc import Sequence

from dev.assistant.language import ClusterTemplate, Domain, Language, detect_language
from dev.assistant.text import capitalize_first, end_sentence, shorten_text, split_sentences
from holt.assistant.inputs import InterviewAnswer
from holt.assistant.outputs import ClusterOutput, DraftOutput, IdeaOutput, QuestionsOutput

_IDEA_COUNT = 2
_MIN_SUBJECT_LENGTH = 12
_SHORT_SUBJECT_LENGTH = 24
_MAX_SUBJECT_LENGTH = 46
_MIN_TITLE_LENGTH = 14
_SHORT_TITLE_LENGTH = 48
_MAX_TITLE_LENGTH = 76


def generate_questions(sentence: str) -> QuestionsOutput:
    domain, terms = _analyze_sentence(sentence, detect_language(sentence))
    return QuestionsOutput(questions=[question.format(**terms) for question in domain.questions])


def build_draft(sentence: str, answers: Sequence[InterviewAnswer]) -> DraftOutput:
    language = detect_language(sentence)
    domain, terms = _analyze_sentence(sentence, language)
    clusters = []
    for template in domain.clusters:
        user_texts = []
        if template.answer_index is not None and template.answer_index < len(answers):
            user_texts.append(answers[template.answer_index].answer)
        detail = template.detail_pattern.search(sentence) if template.detail_pattern else None
        if detail:
            user_texts.append(detail[1])
        user_ideas = [idea for text in user_texts for idea in _split_into_ideas(text, language)]
        clusters.append(_build_cluster(template, user_ideas, terms))
    return DraftOutput(title=terms["subject"], clusters=clusters)


def _analyze_sentence(sentence: str, language: Language) -> tuple[Domain, dict[str, str]]:
    domain = language.domains[language.detect_domain(sentence)]
    audience = language.patterns["audience"].search(sentence)
    return domain, {
        "subject": capitalize_first(_extract_subject(sentence, language)),
        "audience": shorten_text(audience[1], 40) if audience else domain.audience,
    }


def _extract_subject(sentence: str, language: Language) -> str:
    remainder = language.patterns["lead_in"].sub("", sentence.strip(), count=1)
    words = language.patterns["subject_end"].split(remainder, maxsplit=1)[0].split()
    # One short word, such as "app", names too little.
    is_too_short = len(words) < 2 and len("".join(words)) < _MIN_SUBJECT_LENGTH
    if is_too_short or len(remainder) <= _SHORT_SUBJECT_LENGTH:
        words = re.split(r"[,;:?!]|\.\s", remainder, maxsplit=1)[0].split()
    while len(words) > 1 and (
        words[-1].lower() in language.stop_words or len(" ".join(words)) > _MAX_SUBJECT_LENGTH
    ):
        words.pop()
    return shorten_text(" ".join(words).rstrip(".,;:?!。") or sentence, _MAX_SUBJECT_LENGTH)


def _split_into_ideas(text: str, language: Language) -> list[IdeaOutput]:
    """Make a card of the first sentence and one of the rest, keeping every word."""
    first, *rest = split_sentences(text) or [""]
    statements = [
        language.patterns["answer_lead_in"].sub("", part).rstrip(".")
        for part in (first, " ".join(rest))
        if not language.patterns["non_answer"].search(part)
    ]
    return [_build_idea(" ".join(text.split()), language) for text in statements if text.strip()]


def _build_idea(statement: str, language: Language) -> IdeaOutput:
    """Move the end of a long statement to the notes, at a clause boundary where it has one."""
    if len(statement) > _SHORT_TITLE_LENGTH:
        boundary = language.patterns["clause_end"].search(statement, _MIN_TITLE_LENGTH)
        if boundary and boundary.start() <= _MAX_TITLE_LENGTH:
            return IdeaOutput(
                title=capitalize_first(statement[: boundary.start()]),
                notes=capitalize_first(end_sentence(statement[boundary.end() :])),
            )
    if len(statement) <= _MAX_TITLE_LENGTH:
        return IdeaOutput(title=capitalize_first(statement), notes="")
    title = shorten_text(statement, _SHORT_TITLE_LENGTH)
    remainder = statement[len(title) - 1 :].lstrip(" ,;:")
    return IdeaOutput(title=capitalize_first(title), notes=end_sentence(f"…{remainder}"))


def _build_cluster(
    template: ClusterTemplate, user_ideas: Sequence[IdeaOutput], terms: dict[str, str]
) -> ClusterOutput:
    template_ideas = [
        IdeaOutput(
            title=capitalize_first(idea.title.format(**terms)), notes=idea.notes.format(**terms)
        )
        for idea in template.ideas
    ]
    return ClusterOutput(
        title=template.title,
        category=template.category,
        ideas=[*user_ideas, *template_ideas][:_IDEA_COUNT],
        question=template.question.format(**terms),
    )
