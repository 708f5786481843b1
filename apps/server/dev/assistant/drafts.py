"""Interview questions and first boards, filled in from the user's sentence and answers."""

from collections.abc import Sequence

from dev.assistant.language import ClusterTemplate, Domain, Language, detect_language
from dev.assistant.text import capitalize_first, shorten_text, split_sentences
from holt.assistant.inputs import InterviewAnswer
from holt.assistant.outputs import ClusterOutput, DraftOutput, IdeaOutput, QuestionsOutput

_IDEA_COUNT = 2
_MIN_SUBJECT_LENGTH = 12
_MAX_SUBJECT_WORD_COUNT = 5


def generate_questions(sentence: str) -> QuestionsOutput:
    domain, terms = _analyze_sentence(sentence, detect_language(sentence))
    return QuestionsOutput(questions=[question.format(**terms) for question in domain.questions])


def build_draft(sentence: str, answers: Sequence[InterviewAnswer]) -> DraftOutput:
    language = detect_language(sentence)
    domain, terms = _analyze_sentence(sentence, language)
    clusters = []
    for index, template in enumerate(domain.clusters):
        user_texts = [sentence] if index == 0 else []
        if template.answer_index is not None and template.answer_index < len(answers):
            user_texts.append(answers[template.answer_index].answer)
        user_ideas = [idea for text in user_texts for idea in _split_into_ideas(text, language)]
        clusters.append(_build_cluster(template, user_ideas, terms))
    return DraftOutput(title=terms["subject"], clusters=clusters)


def _analyze_sentence(sentence: str, language: Language) -> tuple[Domain, dict[str, str]]:
    domain = language.domains[language.detect_domain(sentence)]
    audience = language.patterns["audience"].search(sentence)
    return domain, {
        "subject": capitalize_first(shorten_text(_extract_subject(sentence, language), 36)),
        "audience": shorten_text(audience[1], 40) if audience else domain.audience,
    }


def _extract_subject(sentence: str, language: Language) -> str:
    remainder = language.patterns["lead_in"].sub("", sentence.strip(), count=1)
    words = language.patterns["subject_end"].split(remainder, maxsplit=1)[0].split()
    # One short word, such as "app", names too little.
    if len(words) < 2 and len("".join(words)) < _MIN_SUBJECT_LENGTH:
        words = remainder.split()[:_MAX_SUBJECT_WORD_COUNT]
    while words and words[-1].lower() in language.stop_words:
        words.pop()
    return " ".join(words).rstrip(".,;:?!") or sentence


def _split_into_ideas(text: str, language: Language) -> list[IdeaOutput]:
    """Make a card of the first sentence and one of the rest, keeping every word."""
    first, *rest = split_sentences(text) or [""]
    ideas = []
    for part in filter(None, [first, " ".join(rest)]):
        statement = language.patterns["answer_lead_in"].sub("", part).rstrip(".") or part
        title = shorten_text(statement, 64)
        notes = "" if title == statement else part
        ideas.append(IdeaOutput(title=capitalize_first(title), notes=notes))
    return ideas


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
