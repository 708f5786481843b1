import type { SkCanvas } from '@shopify/react-native-skia';
import { PixelRatio } from 'react-native';

import type { Card, Stroke } from '../../records/types';
import { matchesFilter, type CardFilter } from '../filterSlice';
import { inflateRect, uniteRects, type Rect } from '../geometry';
import { listClusterMemberIds } from '../render/clusterMembers';
import type { DetailLevel } from '../render/detailLevel';
import { drawCard } from '../render/drawCard';
import { drawClusterBackground, getClusterBackgroundBounds } from '../render/drawClusterBackground';
import { drawConnection } from '../render/drawConnection';
import type { PhotoContent } from '../render/drawPhotoCard';
import { drawStroke, getStrokeBounds } from '../render/drawStroke';
import { drawSuggestion } from '../render/drawSuggestion';
import { CARD_OVERFLOW } from '../render/measureCard';
import type { RenderContext } from '../render/renderContext';
import type { BoardLayout, CardLayout, ConnectionLayout, SuggestionLayout } from './BoardLayout';
import type { PictureCache } from './PictureCache';
import { CONNECTION_OVERFLOW } from './SceneIndex';
import { getBandZoom } from './zoomBand';

export interface PaintOptions {
  zoom: number;
  detailLevel: DetailLevel;
  canEdit: boolean;
  filter: CardFilter;
  hasUnseenChange: (cardId: string) => boolean;
  getPhoto: (photoKey: string) => PhotoContent;
}

/** Draws items at their board positions from cached pictures, recording those that are missing. */
export class ItemPainter {
  private readonly context: RenderContext;

  constructor(
    private readonly layout: BoardLayout,
    private readonly cache: PictureCache,
    private readonly options: PaintOptions
  ) {
    const pixelsPerUnit = getBandZoom(options.zoom) * PixelRatio.get();
    this.context = { ...layout.context, pixelsPerUnit };
  }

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
    this.paintAt(canvas, card.id, dependencies, rect, target =>
      drawCard(target, this.context, content, { ...flags, photo })
    );
  }

  paintSuggestion(canvas: SkCanvas, { suggestion, rect }: SuggestionLayout): void {
    const { detailLevel, canEdit } = this.options;
    const dependencies = [suggestion, detailLevel, canEdit];
    // A suggestion shares its id with the card that it becomes.
    this.paintAt(canvas, `suggestion:${suggestion.id}`, dependencies, rect, target =>
      drawSuggestion(target, this.context, suggestion, { detailLevel, showButtons: canEdit })
    );
  }

  paintStroke(canvas: SkCanvas, stroke: Stroke): void {
    const { detailLevel } = this.options;
    // A stroke never changes under its id.
    const picture = this.cache.getPicture(
      stroke.id,
      [this.context.pixelsPerUnit],
      () => getStrokeBounds(stroke),
      target => drawStroke(target, this.context, stroke, detailLevel)
    );
    canvas.drawPicture(picture);
  }

  paintConnection(canvas: SkCanvas, { connection, from, to, color }: ConnectionLayout): void {
    const { detailLevel } = this.options;
    const { label } = connection;
    const isDimmed = this.isDimmed(from.card) || this.isDimmed(to.card);
    const content = { from: from.rect, to: to.rect, color, label, isDimmed };
    const picture = this.cache.getPicture(
      connection.id,
      [this.context.pixelsPerUnit, from.rect, to.rect, color, label, isDimmed],
      () => inflateRect(uniteRects(from.rect, to.rect), CONNECTION_OVERFLOW),
      target => drawConnection(target, this.context, content, detailLevel)
    );
    canvas.drawPicture(picture);
  }

  paintClusterBackground(canvas: SkCanvas, { card, content, rect }: CardLayout): void {
    const color = content.category?.color;
    if (!color) return;
    const members = this.layout.getCards(listClusterMemberIds(this.layout.records, card.id));
    const rects = [rect, ...members.map(member => member.rect)];
    const picture = this.cache.getPicture(
      `cluster:${card.id}`,
      [color, ...rects],
      () => getClusterBackgroundBounds(rects),
      target => drawClusterBackground(target, this.context, rects, color)
    );
    canvas.drawPicture(picture);
  }

  private isDimmed(card: Card): boolean {
    return !matchesFilter(card, this.options.filter);
  }

  /** The picture holds the translation, so that drawing it or skipping it is one operation. */
  private paintAt(
    canvas: SkCanvas,
    key: string,
    dependencies: readonly unknown[],
    rect: Rect,
    draw: (target: SkCanvas) => void
  ): void {
    const picture = this.cache.getPicture(
      key,
      [rect.x, rect.y, ...dependencies],
      () => inflateRect(rect, CARD_OVERFLOW),
      target => {
        target.translate(rect.x, rect.y);
        draw(target);
      }
    );
    canvas.drawPicture(picture);
  }
}
