"""Text comparison that ignores case, accents, spacing and typographic quotation marks."""

import re
import unicodedata

from holt.text import collapse_whitespace

_QUOTATION_MARKS = str.maketrans("‘’“”„", '\'\'"""')
_LATIN_ACCENTS = re.compile("[\u0300-\u036f]")
_WORD = re.compile(r"\w+")
# Thai, kana and Han are written without spaces between words.
_UNSPACED_RUN = re.compile("[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff]+")
# Comparing prefixes matches inflected forms without a stemmer for each language.
_TERM_LENGTH = 5


def normalize_text(text: str) -> str:
    decomposed = unicodedata.normalize("NFKD", text.casefold().translate(_QUOTATION_MARKS))
    return collapse_whitespace(_LATIN_ACCENTS.sub("", decomposed))


def extract_terms(text: str) -> set[str]:
    normalized = normalize_text(text)
    terms = {
        word.removesuffix("s")[:_TERM_LENGTH]
        for word in _WORD.findall(_UNSPACED_RUN.sub(" ", normalized))
        if len(word) > 1
    }
    for run in _UNSPACED_RUN.findall(normalized):
        terms.update(run[index : index + 2] for index in range(max(len(run) - 1, 1)))
    return terms
