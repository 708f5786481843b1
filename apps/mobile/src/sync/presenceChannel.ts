import { LIMITS } from '../api/generated/limits';
import type { Schemas } from '../api/types';
import type { Point, Stroke, StrokePoint } from '../records/types';

/** The server sends at most one packet per room in this time, so more would be wasted. */
const SEND_INTERVAL_MS = 33;
const HEARTBEAT_INTERVAL_MS = 4_000;
const SILENCE_TIMEOUT_MS = 12_000;

export type DraggedCard = Schemas['DraggedCard'];
export type StrokeInProgress = Pick<Stroke, 'id' | 'color' | 'width' | 'points'>;

/** Another person on the open board. Positions are in board units. */
export interface Presence {
  userId: string;
  pointer: Point | null;
  /** Their latest pointer, kept after the finger lifts, to jump to. */
  lastPointer: Point | null;
  draggedCards: readonly DraggedCard[];
  /** With all points received so far. */
  stroke: StrokeInProgress | null;
}

type CursorMessage = Omit<Schemas['CursorRequest'], 'boardId'>;

function extendStroke(
  previous: StrokeInProgress | null | undefined,
  { startIndex, points, ...stroke }: Schemas['StrokeProgress']
): StrokeInProgress {
  const knownPoints = previous?.id === stroke.id ? previous.points.slice(0, startIndex) : [];
  return { ...stroke, points: [...knownPoints, ...points] };
}

/** Pointers, drags and strokes in progress on the open board. Never stored, and outside Redux. */
export class PresenceChannel {
  private sendMessage: ((message: CursorMessage) => void) | null = null;
  private sendTimer: ReturnType<typeof setTimeout> | undefined;
  private heartbeatTimer: ReturnType<typeof setInterval> | undefined;
  private hasUnsentUpdate = false;
  private pointer: Point | null = null;
  private draggedCards: DraggedCard[] = [];
  private stroke: Schemas['StrokeProgress'] | null = null;
  private presences: readonly Presence[] = [];
  private readonly silenceTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly listeners = new Set<() => void>();

  /** The array and its items are replaced on change, as `useSyncExternalStore` requires. */
  readonly getPresences = (): readonly Presence[] => this.presences;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Like the other setters, it may be called on every frame. */
  setPointer(pointer: Point | null): void {
    this.pointer = pointer;
    this.scheduleSend();
  }

  /** Top-left corners; an empty list ends the drag. */
  setDraggedCards(cards: readonly DraggedCard[]): void {
    this.draggedCards = cards.slice(0, LIMITS.maxPresenceCardCount);
    this.scheduleSend();
  }

  /** Give the finished stroke the same id, so that others can replace the preview with it. */
  appendStrokePoints(
    stroke: Omit<StrokeInProgress, 'points'>,
    points: readonly StrokePoint[]
  ): void {
    const { id, color, width } = stroke;
    const progress = this.stroke?.id === id ? this.stroke : { startIndex: 0, points: [] };
    const { startIndex } = progress;
    this.stroke = { id, color, width, startIndex, points: [...progress.points, ...points] };
    this.scheduleSend();
  }

  endStroke(): void {
    this.stroke = null;
    this.scheduleSend();
  }

  open(sendMessage: (message: CursorMessage) => void): void {
    this.close();
    this.sendMessage = sendMessage;
    this.heartbeatTimer = setInterval(() => this.scheduleSend(), HEARTBEAT_INTERVAL_MS);
    this.scheduleSend();
  }

  close(): void {
    clearInterval(this.heartbeatTimer);
    clearTimeout(this.sendTimer);
    this.sendTimer = undefined;
    this.sendMessage = null;
    this.pointer = null;
    this.draggedCards = [];
    this.presences.forEach(({ userId }) => this.removePresence(userId));
  }

  /** Notifies once, since each person on the board has a listener that reads the whole list. */
  receiveCursors(events: readonly Schemas['CursorEvent'][]): void {
    const presences = new Map(this.presences.map(presence => [presence.userId, presence]));
    for (const { userId, pointer, draggedCards = [], stroke } of events) {
      const previous = presences.get(userId);
      presences.set(userId, {
        userId,
        pointer,
        lastPointer: pointer ?? previous?.lastPointer ?? null,
        draggedCards,
        stroke: stroke ? extendStroke(previous?.stroke, stroke) : null,
      });
      clearTimeout(this.silenceTimers.get(userId));
      this.silenceTimers.set(
        userId,
        setTimeout(() => this.removePresence(userId), SILENCE_TIMEOUT_MS)
      );
    }
    if (presences.size > this.presences.length) {
      // A member who has just joined learns who is here without waiting for a heartbeat.
      this.scheduleSend();
    }
    this.setPresences([...presences.values()]);
  }

  removePresence(userId: string): void {
    clearTimeout(this.silenceTimers.get(userId));
    if (this.silenceTimers.delete(userId)) {
      this.setPresences(this.presences.filter(presence => presence.userId !== userId));
    }
  }

  private setPresences(presences: readonly Presence[]): void {
    this.presences = presences;
    this.listeners.forEach(listener => listener());
  }

  private scheduleSend(): void {
    this.hasUnsentUpdate = true;
    if (this.sendTimer === undefined) {
      this.sendUpdate();
    }
  }

  private sendUpdate(): void {
    this.sendTimer = undefined;
    if (!this.sendMessage || !this.hasUnsentUpdate) {
      return;
    }
    const { pointer, draggedCards, stroke } = this;
    const points = stroke?.points.slice(0, LIMITS.maxPresencePointCount) ?? [];
    this.sendMessage({ pointer, draggedCards, stroke: stroke && { ...stroke, points } });
    this.stroke = stroke && {
      ...stroke,
      startIndex: stroke.startIndex + points.length,
      points: stroke.points.slice(points.length),
    };
    this.hasUnsentUpdate = (this.stroke?.points.length ?? 0) > 0;
    this.sendTimer = setTimeout(() => this.sendUpdate(), SEND_INTERVAL_MS);
  }
}
