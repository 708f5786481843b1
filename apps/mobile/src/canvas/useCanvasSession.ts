import { useEffectEvent, useLayoutEffect, useState, useSyncExternalStore } from 'react';

import { useAppNavigation } from '../navigation/useAppNavigation';
import { selectBoardRecords } from '../records/selectors';
import { useAppStore } from '../state/hooks';
import { usePresenceChannel } from '../sync/hooks';
import type { Viewport } from './camera/camera';
import { CanvasSession, type CanvasView, type ThumbnailSource } from './CanvasSession';
import { useRenderContext } from './render/renderContext';

/** The board's records must be loaded. Returns null until the canvas fonts are. */
export function useCanvasSession(
  boardId: string,
  viewport: Viewport,
  photos: ThumbnailSource
): CanvasSession | null {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const presence = usePresenceChannel();
  const context = useRenderContext();
  const [session, setSession] = useState<CanvasSession | null>(null);
  const hasContext = context !== null;

  const openSession = useEffectEvent(() => {
    const records = selectBoardRecords(store.getState(), boardId);
    if (!records || !context) return null;
    const options = { boardId, store, records, context, viewport, presence, photos, navigation };
    return new CanvasSession(options);
  });

  useLayoutEffect(() => {
    const openedSession = openSession();
    setSession(openedSession);
    return () => openedSession?.close();
  }, [boardId, hasContext, presence, photos]);

  useLayoutEffect(() => {
    if (context) session?.setContext(context);
    session?.setViewport(viewport);
  }, [session, context, viewport]);

  return session;
}

export function useCanvasView<Field extends keyof CanvasView>(
  session: CanvasSession,
  field: Field
): CanvasView[Field] {
  return useSyncExternalStore(session.subscribeToView, () => session.getView()[field]);
}
