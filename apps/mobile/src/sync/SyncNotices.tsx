import { useEffect } from 'react';

import { showToast } from '../design/toast';
import { formatCount } from '../design/unicode';
import { useForegroundEffect } from '../native/useForegroundEffect';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { BOARD_LIMITS, type BoardLimitName } from '../records/editLimits';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { resumeSync } from './lifecycle';
import { noticeRemoved } from './syncSlice';

const LIMIT_NOUNS: Record<BoardLimitName, string> = {
  cards: 'cards',
  connections: 'connections',
  strokes: 'pen strokes',
  categories: 'categories',
  checklistItems: 'checklist items',
  comments: 'comments',
  photos: 'photos',
};

const STORAGE_FAILURE_MESSAGE =
  'Holt couldn’t save to this device. Free up some space, and keep Holt open until it says Saved.';

function getLimitMessage(limitName: BoardLimitName): string {
  const limit = BOARD_LIMITS[limitName].toLocaleString('en');
  return `A board holds up to ${limit} ${LIMIT_NOUNS[limitName]}. Delete some to make room.`;
}

/** Tells the user what sync could not do silently. Mounted once, when navigation is ready. */
export function SyncNotices() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const notice = useAppSelector(state => state.sync.notices[0]);
  const recoveryId = useAppSelector(state => Object.keys(state.sync.recoveries)[0]);
  const hasStorageFailure = useAppSelector(state => state.sync.hasStorageFailure);

  useForegroundEffect(() => dispatch(resumeSync()));

  // An offer that was closed without a choice returns with the app.
  useForegroundEffect(() => {
    if (recoveryId) {
      navigation.navigate('KeepVersion', { recoveryId });
    }
  }, recoveryId);

  useEffect(() => {
    if (hasStorageFailure) {
      showToast({ message: STORAGE_FAILURE_MESSAGE, isError: true });
    }
  }, [hasStorageFailure]);

  useEffect(() => {
    if (!notice) {
      return;
    }
    dispatch(noticeRemoved());
    switch (notice.kind) {
      case 'deletedCardEdited': {
        const { boardId, cardIds, title } = notice;
        return navigation.navigate('RestoreCards', { boardId, cardIds, title });
      }
      case 'limitReached':
        return showToast({ message: getLimitMessage(notice.limitName), isError: true });
      case 'photosNotCopied':
        return showToast({
          message: `${formatCount(notice.count, 'photo')} never reached this device, so only the text was kept.`,
          isError: true,
        });
      case 'suggestionAlreadyDecided':
        return showToast({ message: 'Someone else decided that suggestion first.' });
      case 'editRefused':
        return showToast({
          message: 'A change wasn’t allowed, so it was put back.',
          isError: true,
        });
    }
  }, [dispatch, navigation, notice]);

  return null;
}
