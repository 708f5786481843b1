import QuickLRU from 'quick-lru';

import { getRelations } from '../../records/lookups';
import { getSuggestionPosition } from '../../records/operations/suggestionOperations';
import { getRecord } from '../../records/recordTable';
import type {
  BoardRecords,
  Card,
  CardRelations,
  Connection,
  Suggestion,
} from '../../records/types';
import type { Rect } from '../geometry';
import { getCardContent, isSameCardContent, type CardContent } from '../render/cardContent';
import { getConnectionColor } from '../render/clusterMembers';
import { measureSuggestion } from '../render/drawSuggestion';
import { measureCard, type CardMeasurement } from '../render/measureCard';
import type { RenderContext } from '../render/renderContext';
import { hasClusterChange } from './recordChanges';
import { SceneIndex } from './SceneIndex';

const MAX_CACHED_CARD_COUNT = 2000;
const MAX_CACHED_COLOR_COUNT = 4000;

export interface CardLayout {
  card: Card;
  /** Keeps its identity until the card's appearance changes, so its `card` may be outdated. */
  content: CardContent;
  measurement: CardMeasurement;
  rect: Rect;
}

export interface SuggestionLayout {
  suggestion: Suggestion;
  anchor: CardLayout;
  measurement: ReturnType<typeof measureSuggestion>;
  rect: Rect;
}

export interface ConnectionLayout {
  connection: Connection;
  from: CardLayout;
  to: CardLayout;
  /** Null for the theme's neutral colour. */
  color: string | null;
}

interface CachedCard extends CardLayout {
  relations: CardRelations | undefined;
  categories: BoardRecords['categories'];
}

/** The exact geometry of a board's items, measured when first needed. */
export class BoardLayout {
  readonly index: SceneIndex;
  private readonly cards = new QuickLRU<string, CachedCard>({ maxSize: MAX_CACHED_CARD_COUNT });
  private readonly connectionColors = new QuickLRU<string, string | null>({
    maxSize: MAX_CACHED_COLOR_COUNT,
  });

  constructor(
    records: BoardRecords,
    public context: RenderContext
  ) {
    this.index = new SceneIndex(records);
  }

  get records(): BoardRecords {
    return this.index.records;
  }

  setRecords(records: BoardRecords): void {
    if (hasClusterChange(this.records, records)) this.connectionColors.clear();
    this.index.update(records);
  }

  setContext(context: RenderContext): void {
    this.context = context;
    this.cards.clear();
  }

  getCard(cardId: string): CardLayout | undefined {
    const { records } = this;
    const { categories } = records;
    const card = getRecord(records.cards, cardId);
    const relations = getRelations(records, cardId);
    const cached = this.cards.get(cardId);
    const isCurrent =
      cached?.card === card && cached?.relations === relations && cached?.categories === categories;
    if (isCurrent) return cached;

    const latestContent = getCardContent(records, cardId);
    if (!card || !latestContent) return undefined;
    const { content, measurement } =
      cached && isSameCardContent(cached.content, latestContent)
        ? cached
        : { content: latestContent, measurement: measureCard(this.context, latestContent) };
    const rect = { x: card.x, y: card.y, width: measurement.width, height: measurement.height };
    const layout = { card, content, measurement, rect, relations, categories };
    this.cards.set(cardId, layout);
    return layout;
  }

  getCards(cardIds: readonly string[]): CardLayout[] {
    return cardIds.flatMap(cardId => this.getCard(cardId) ?? []);
  }

  getSuggestion(suggestionId: string): SuggestionLayout | undefined {
    const suggestion = getRecord(this.records.suggestions, suggestionId);
    const anchor = suggestion && this.getCard(suggestion.anchorCardId);
    if (!anchor) return undefined;
    const measurement = measureSuggestion(this.context, suggestion);
    const { width, height } = measurement;
    const rect = { ...getSuggestionPosition(suggestion, anchor.card), width, height };
    return { suggestion, anchor, measurement, rect };
  }

  getConnection(connectionId: string): ConnectionLayout | undefined {
    const connection = getRecord(this.records.connections, connectionId);
    const from = connection && this.getCard(connection.fromCardId);
    const to = connection && this.getCard(connection.toCardId);
    if (!from || !to) return undefined;
    let color = this.connectionColors.get(connectionId);
    if (color === undefined) {
      color = getConnectionColor(this.records, connection);
      this.connectionColors.set(connectionId, color);
    }
    return { connection, from, to, color };
  }
}
