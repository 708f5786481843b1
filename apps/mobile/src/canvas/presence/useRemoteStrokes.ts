import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { useTheme } from '../../design/theme';
import { EMPTY_TABLE, getRecord } from '../../records/recordTable';
import { selectBoardRecords } from '../../records/selectors';
import { useAppStore } from '../../state/hooks';
import { usePresenceChannel } from '../../sync/hooks';
import { resolveStrokeColor, type StrokeContent } from '../render/drawStroke';
import { RemoteStrokes } from './RemoteStrokes';

/** The strokes that others are drawing, with their colours resolved for the theme. */
export function useRemoteStrokes(boardId: string): SharedValue<StrokeContent[]> {
  const store = useAppStore();
  const channel = usePresenceChannel();
  const { colors } = useTheme();
  const strokes = useSharedValue<StrokeContent[]>([]);

  useEffect(() => {
    const remoteStrokes = new RemoteStrokes(nextStrokes => {
      strokes.value = nextStrokes.map(({ color, width, points }) => ({
        color: resolveStrokeColor(colors, color),
        width,
        points,
      }));
    });
    const isSaved = (strokeId: string) => {
      const savedStrokes = selectBoardRecords(store.getState(), boardId)?.strokes ?? EMPTY_TABLE;
      return getRecord(savedStrokes, strokeId) !== undefined;
    };
    const updateStrokes = () => remoteStrokes.update(channel.getPresences(), isSaved);
    updateStrokes();
    const unsubscribers = [channel.subscribe(updateStrokes), store.subscribe(updateStrokes)];
    return () => {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      remoteStrokes.dispose();
      strokes.value = [];
    };
  }, [store, channel, boardId, colors, strokes]);

  return strokes;
}
