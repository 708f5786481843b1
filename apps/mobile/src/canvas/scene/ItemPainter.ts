import type { SkCanvas } from '@shopify/react-native-skia';

import type { Card, Stroke } from '../../records/types';
import { matchesFilter, type CardFilter } from '../filterSlice';
import { inflateRect, uniteRects, type Rect } from '../geometry';
import { getConnectionColor, listClusterMemberIds } from '../render/clusterMembers';
import type { DetailLevel } from '../render/detailLevel';
import { drawCard } from '../render/drawCard';
import { drawClusterBackground, getClusterBackgroundBounds } from '../render/drawClusterBackground';
import { drawConnection } from '../render/drawConnection';
import type { PhotoContent } from '../render/drawPhotoCard';
import { drawStroke, getStrokeBounds } from '../render/drawStroke';
import { drawSuggestion } from '../render/drawSuggestion';
import { CARD_OVERFLOW } from '../render/measureCard';
import type { BoardLayout, CardLayout, ConnectionLayout, SuggestionLayout } from './BoardLayout';
import type { PictureCache } from './PictureCache';
import { CONNECTION_OVERFLOW, getItemKey } from './SceneIndex';

export interface PaintOptions {
  detailLevel: DetailLevel;
  canEdit: boolean;
  filter: CardFilter;
  hasUnseenChange: (cardId: string) => boolean;
  getPhoto: (photoKey: string) => PhotoContent;
}

function listRectValues(rects: readonly Rect[]): number[] {
  return rects.flatMap(({ x, y, width, height }) => [x, y, width, height]);
}

/** Draws items at their board positions from cached pictures, recording those that are missing. */
export class ItemPainter {
  constructor(
    private readonly layout: BoardLayout,
    private readonly cache: PictureCache,
    private readonly options: PaintOptions
  ) {}

  paintCard(canvas: SkCanvas, { card, content, rect }: CardLayout): void {
    const { detailLevel, canEdit, hasUnseenChange, getPhoto } = this.options;
    const flags = {
      detailLevel,
      showAddHandle: canEdit,
      showPin: card.isPinned && this.layout.records.board.gravityOn,
      hasUnseenChange: hasUnseenChange(card.id),
      isDimmed: this.isDimmed(card),
    };
    const photo = card.photoKey ? getPhoto(card.photoKey) : undefined;
    const dependencies = [content, photo?.image, photo?.upload, ...Object.values(flags)];
    this.paintAt(canvas, getItemKey('card', card.id), dependencies, rect, target =>
      drawCard(target, this.layout.context, content, { ...flags, photo })
    );
  }

  paintSuggestion(canvas: SkCanvas, { suggestion, rect }: SuggestionLayout): void {
    const { detailLevel, canEdit } = this.options;
    const dependencies = [suggestion, detailLevel, canEdit];
    this.paintAt(canvas, getItemKey('suggestion', suggestion.id), dependencies, rect, target =>
      drawSuggestion(target, this.layout.context, suggestion, { detailLevel, showButtons: canEdit })
    );
  }

  paintStroke(canvas: SkCanvas, stroke: Stroke): void {
    const { detailLevel } = this.options;
    // A stroke never changes under its id.
    const picture = this.cache.getPicture(
      getItemKey('stroke', stroke.id),
      [detailLevel],
      () => getStrokeBounds(stroke),
      target => drawStroke(target, this.layout.context, stroke, detailLevel)
    );
    canvas.drawPicture(picture);
  }

  paintConnection(canvas: SkCanvas, { connection, from, to }: ConnectionLayout): void {
    const { detailLevel } = this.options;
    const style = {
      color: getConnectionColor(this.layout.records, connection),
      label: connection.label,
      isDimmed: this.isDimmed(from.card) || this.isDimmed(to.card),
    };
    const content = { ...style, from: from.rect, to: to.rect };
    const picture = this.cache.getPicture(
      getItemKey('connection', connection.id),
      [detailLevel, ...Object.values(style), ...listRectValues([from.rect, to.rect])],
      () => inflateRect(uniteRects(from.rect, to.rect), CONNECTION_OVERFLOW),
      target => drawConnection(target, this.layout.context, content, detailLevel)
    );
    canvas.drawPicture(picture);
  }

  paintClusterBackground(canvas: SkCanvas, { card, content, rect }: CardLayout): void {
    const color = content.category?.color;
    if (!color) return;
    const members = this.layout.getCards(listClusterMemberIds(this.layout.records, card.id));
    const rects = [rect, ...members.map(member => member.rect)];
    const picture = this.cache.getPicture(
      getItemKey('cluster', card.id),
      [color, ...listRectValues(rects)],
      () => getClusterBackgroundBounds(rects),
      target => drawClusterBackground(target, this.layout.context, rects, color)
    );
    canvas.drawPicture(picture);
  }

  private isDimmed(card: Card): boolean {
    return !matchesFilter(card, this.options.filter);
  }

  /** The picture is recorded at the origin, so that a moved item keeps it. */
  private paintAt(
    canvas: SkCanvas,
    key: string,
    dependencies: readonly unknown[],
    rect: Rect,
    draw: (target: SkCanvas) => void
  ): void {
    const getBounds = () => inflateRect({ ...rect, x: 0, y: 0 }, CARD_OVERFLOW);
    canvas.save();
    canvas.translate(rect.x, rect.y);
    canvas.drawPicture(this.cache.getPicture(key, dependencies, getBounds, draw));
    canvas.restore();
  }
}
