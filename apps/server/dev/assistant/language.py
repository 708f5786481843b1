"""The stand-in's phrases and patterns, read from one TOML file per language."""

import re
import tomllib
from pathlib import Path
from typing import Annotated

from pydantic import BaseModel, BeforeValidator

from holt.assistant.outputs import IdeaOutput

Pattern = Annotated[re.Pattern[str], BeforeValidator(lambda source: re.compile(source, re.I))]
Words = Annotated[frozenset[str], BeforeValidator(str.split)]


class ClusterTemplate(BaseModel):
    title: str
    category: str
    question: str
    ideas: list[IdeaOutput]
    # Index of the interview answer that belongs in this cluster.
    answer_index: int | None = None
    # Matched against the sentence; group 1 becomes a card in this cluster.
    detail_pattern: Pattern | None = None


class Domain(BaseModel):
    pattern: Pattern
    audience: str
    questions: list[str]
    clusters: list[ClusterTemplate]


class Topic(BaseModel):
    question_pattern: Pattern
    evidence_pattern: Pattern
    found: str
    missing: str
    gap: str
    # Whether a plan that has no evidence for this topic lists it as a gap.
    is_plan_gap: bool = False


class Challenge(BaseModel):
    title: str
    notes: str
    domain: str | None = None
    # Matched against the anchor card; `{match}` is the text that it matched.
    pattern: Pattern | None = None


class Language(BaseModel):
    stop_words: Words
    patterns: dict[str, Pattern]
    phrases: dict[str, str]
    # In matching order; the last domain matches any text.
    domains: dict[str, Domain]
    topics: list[Topic]
    # Keyed by built-in perspective name, plus "custom".
    challenges: dict[str, list[Challenge]]

    @property
    def cluster_templates(self) -> list[ClusterTemplate]:
        return [cluster for domain in self.domains.values() for cluster in domain.clusters]

    def detect_domain(self, text: str) -> str:
        return next(name for name, domain in self.domains.items() if domain.pattern.search(text))

    def extract_keywords(self, text: str) -> list[str]:
        return [word for word in _split_words(text) if word not in self.stop_words]


def _load_language(path: Path) -> Language:
    return Language.model_validate(tomllib.loads(path.read_text(encoding="utf-8")))


def _split_words(text: str) -> list[str]:
    return re.findall(r"\w+", text.lower())


_LANGUAGES = {
    path.stem: _load_language(path)
    for path in sorted((Path(__file__).parent / "languages").glob("*.toml"))
}


def detect_language(text: str) -> Language:
    """Return the language with the most stop words in `text`, or English on a tie."""
    words = _split_words(text)
    return max(
        [_LANGUAGES["en"], *_LANGUAGES.values()],
        key=lambda language: sum(word in language.stop_words for word in words),
    )
