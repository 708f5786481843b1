import { compareByPosition, getCardComments, getChecklistItems } from '../records/lookups';
import { listRecords } from '../records/recordTable';
import type { BoardRecords, Card } from '../records/types';
import { getSearchTerms, normalizeSearchText } from './searchText';

/** In order of relevance. */
const SOURCES = ['title', 'tag', 'notes', 'checklist', 'comment'] as const;
const EXCERPT_LEADING_LENGTH = 30;

export type MatchSource = (typeof SOURCES)[number];

interface SearchField {
  source: MatchSource;
  text: string;
  normalizedText: string;
}

export interface SearchEntry {
  card: Card;
  fields: SearchField[];
}

export interface SearchResult {
  card: Card;
  source: MatchSource;
  /** The text of the field that matched, from shortly before the match. */
  excerpt: string;
}

function buildField(source: MatchSource, text: string): SearchField {
  return { source, text, normalizedText: normalizeSearchText(text) };
}

/** Normalizes the board's text once, so that each keystroke only compares strings. */
export function buildSearchIndex(records: BoardRecords): SearchEntry[] {
  return listRecords(records.cards)
    .sort(compareByPosition)
    .map(card => ({
      card,
      fields: [
        buildField('title', card.title),
        ...card.tags.map(tag => buildField('tag', `#${tag}`)),
        buildField('notes', card.notes),
        ...getChecklistItems(records, card.id).map(item => buildField('checklist', item.text)),
        ...getCardComments(records, card.id).map(comment => buildField('comment', comment.text)),
      ],
    }));
}

function getExcerpt({ text, normalizedText }: SearchField, term: string): string {
  // Normalizing can change the length, so the index is scaled. The leading text absorbs the error.
  const matchIndex = (normalizedText.indexOf(term) * text.length) / (normalizedText.length || 1);
  const startIndex = Math.floor(matchIndex) - EXCERPT_LEADING_LENGTH;
  const excerpt =
    startIndex > 0 ? `…${text.slice(startIndex).replace(/^[\udc00-\udfff]?(\w*\s)?/, '')}` : text;
  return excerpt.replace(/\s+/g, ' ');
}

/** Returns the cards that hold every word of `query`, ignoring case and accents; best first. */
export function searchCards(index: readonly SearchEntry[], query: string): SearchResult[] {
  const terms = getSearchTerms(query);
  const results: SearchResult[] = [];
  for (const { card, fields } of index) {
    const matches = terms.map(term => fields.find(field => field.normalizedText.includes(term)));
    const [firstMatch] = matches;
    if (firstMatch && matches.every(Boolean)) {
      results.push({
        card,
        source: firstMatch.source,
        excerpt: getExcerpt(firstMatch, terms[0] ?? ''),
      });
    }
  }
  return results.sort(
    (first, second) => SOURCES.indexOf(first.source) - SOURCES.indexOf(second.source)
  );
}
