import { Text } from '../design/Text';
import type { ColorName } from '../design/tokens';
import { barMaxFontScale } from '../design/typography';
import { selectPendingPhotoCount } from '../photos/photoUploadsSlice';
import { useAppSelector } from '../state/hooks';
import { useSyncStatus } from '../sync/hooks';
import type { SyncStatus } from '../sync/selectors';

function describeStatus({ state, unsentCount }: SyncStatus): { text: string; color: ColorName } {
  switch (state) {
    case 'saved':
      return { text: 'Saved', color: 'textMuted' };
    case 'saving':
      return { text: 'Saving', color: 'textMuted' };
    case 'offline':
      return {
        text: unsentCount > 0 ? `Offline · ${unsentCount} unsent` : 'Offline',
        color: 'warning',
      };
    case 'storageFailed':
      return { text: `Not saved · ${unsentCount} at risk`, color: 'danger' };
  }
}

interface SyncStatusTextProps {
  boardId: string;
}

export function SyncStatusText({ boardId }: SyncStatusTextProps) {
  const { state, unsentCount } = useSyncStatus(boardId);
  const photoCount = useAppSelector(rootState => selectPendingPhotoCount(rootState, boardId));
  const { text, color } = describeStatus({
    state: state === 'saved' && photoCount > 0 ? 'saving' : state,
    unsentCount: unsentCount + photoCount,
  });
  return (
    <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={barMaxFontScale}>
      {text}
    </Text>
  );
}
