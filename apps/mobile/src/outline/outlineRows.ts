import { getCardCategory, getCardSuggestions, getChecklistItems } from '../records/lookups';
import type { BoardRecords, Card, ChecklistItem, Suggestion } from '../records/types';
import type { OutlineSection } from './buildOutline';

const LOOSE_SECTION_KEY = 'loose';

export interface SectionRow {
  type: 'section';
  key: string;
  cluster: Card | null;
  color: string | undefined;
  isCollapsed: boolean;
  hasEntries: boolean;
}

export interface CardRow {
  type: 'card';
  key: string;
  card: Card;
  depth: number;
  checklistItems: readonly ChecklistItem[];
}

export interface SuggestionRow {
  type: 'suggestion';
  key: string;
  suggestion: Suggestion;
  anchor: Card;
}

export type OutlineRow = SectionRow | CardRow | SuggestionRow;

function buildSuggestionRows(records: BoardRecords, anchor: Card): SuggestionRow[] {
  return getCardSuggestions(records, anchor.id)
    .filter(suggestion => suggestion.state === 'pending')
    .map(suggestion => ({
      type: 'suggestion',
      key: `suggestion:${suggestion.id}`,
      suggestion,
      anchor,
    }));
}

/** Flattens the sections for a virtualized list. Pending suggestions follow their anchor. */
export function buildOutlineRows(
  records: BoardRecords,
  sections: readonly OutlineSection[],
  collapsedKeys: ReadonlySet<string>
): OutlineRow[] {
  return sections.flatMap(({ cluster, entries }): OutlineRow[] => {
    const key = cluster?.id ?? LOOSE_SECTION_KEY;
    const rows = [
      ...(cluster ? buildSuggestionRows(records, cluster) : []),
      ...entries.flatMap(({ card, depth }): OutlineRow[] => [
        {
          type: 'card',
          key: card.id,
          card,
          depth,
          checklistItems: getChecklistItems(records, card.id),
        },
        ...buildSuggestionRows(records, card),
      ]),
    ];
    const isCollapsed = collapsedKeys.has(key);
    const color = cluster ? getCardCategory(records, cluster)?.color : undefined;
    const header: SectionRow = {
      type: 'section',
      key,
      cluster,
      color,
      isCollapsed,
      hasEntries: rows.length > 0,
    };
    return isCollapsed ? [header] : [header, ...rows];
  });
}
