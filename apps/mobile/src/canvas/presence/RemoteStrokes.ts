import type { Presence, StrokeInProgress } from '../../sync/presenceChannel';

/** A finished stroke whose record has not arrived by then was cancelled or refused. */
const RECORD_TIMEOUT_MS = 1_500;
/** Long enough for the scene to publish the record's picture. */
const HANDOVER_DELAY_MS = 100;

/** The strokes that others are drawing. Each stays until its saved record replaces it. */
export class RemoteStrokes {
  private readonly strokes = new Map<string, StrokeInProgress>();
  private readonly removals = new Map<
    string,
    { timer: ReturnType<typeof setTimeout>; delayMs: number }
  >();

  constructor(private readonly onChange: (strokes: StrokeInProgress[]) => void) {}

  update(presences: readonly Presence[], isSaved: (strokeId: string) => boolean): void {
    const activeStrokes = presences.flatMap(({ stroke }) =>
      stroke && !isSaved(stroke.id) ? [stroke] : []
    );
    const changedStrokes = activeStrokes.filter(stroke => this.strokes.get(stroke.id) !== stroke);
    changedStrokes.forEach(stroke => this.strokes.set(stroke.id, stroke));
    for (const stroke of this.strokes.values()) {
      if (!activeStrokes.includes(stroke)) {
        this.scheduleRemoval(stroke.id, isSaved(stroke.id) ? HANDOVER_DELAY_MS : RECORD_TIMEOUT_MS);
      }
    }
    if (changedStrokes.length > 0) {
      this.onChange([...this.strokes.values()]);
    }
  }

  dispose(): void {
    this.removals.forEach(({ timer }) => clearTimeout(timer));
  }

  private scheduleRemoval(strokeId: string, delayMs: number): void {
    const removal = this.removals.get(strokeId);
    if (removal && removal.delayMs <= delayMs) {
      return;
    }
    clearTimeout(removal?.timer);
    const timer = setTimeout(() => {
      this.removals.delete(strokeId);
      this.strokes.delete(strokeId);
      this.onChange([...this.strokes.values()]);
    }, delayMs);
    this.removals.set(strokeId, { timer, delayMs });
  }
}
