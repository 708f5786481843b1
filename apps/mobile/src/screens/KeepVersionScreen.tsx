import { useEffect, useState } from 'react';

import { LIMITS } from '../api/generated/limits';
import { useRequest } from '../api/useRequest';
import { Banner } from '../design/Banner';
import { Button } from '../design/Button';
import { RouteSheet } from '../design/RouteSheet';
import { Text } from '../design/Text';
import { ellipsizeText } from '../design/unicode';
import type { ScreenProps } from '../navigation/routes';
import { useCloseRoute } from '../navigation/useCloseRoute';
import { keepRecoveryWithPhotos } from '../photos/keepRecoveryWithPhotos';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { discardRecovery } from '../sync/recoveries';
import type { RecoveryReason } from '../sync/syncSlice';

const COPY_SUFFIX = ' (my version)';

const EXPLANATIONS: Record<RecoveryReason, string> = {
  boardUnavailable:
    'This board was deleted, or you no longer have access, before your latest changes reached it.',
  forbidden: 'You can no longer edit this board, so your latest changes didn’t reach it.',
  refused: 'This board couldn’t take some of your latest changes. It may be full.',
  backupRestored:
    'Holt’s server went back to a backup, so some of the work on this device is missing from it.',
};

export function KeepVersionScreen({ navigation, route }: ScreenProps<'KeepVersion'>) {
  const { recoveryId } = route.params;
  const closeRoute = useCloseRoute();
  const dispatch = useAppDispatch();
  const recovery = useAppSelector(state => state.sync.recoveries[recoveryId]);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { runRequest, isLoading, error } = useRequest();

  // A version that could not be stored is withdrawn, and offered again once it has been.
  useEffect(() => {
    if (!recovery && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation, recovery]);

  if (!recovery) {
    return null;
  }
  const titleLength = LIMITS.maxBoardTitleLength - COPY_SUFFIX.length;
  const copyTitle = ellipsizeText(recovery.title, titleLength) + COPY_SUFFIX;

  // The route closes before the recovery is removed, which opens the next offer.
  async function keepVersion() {
    const boardId = await dispatch(keepRecoveryWithPhotos(recoveryId, copyTitle.trim()));
    navigation.reset({
      index: 1,
      routes: [{ name: 'Boards' }, { name: 'Board', params: { boardId } }],
    });
    await dispatch(discardRecovery(recoveryId));
  }

  function discardVersion() {
    closeRoute();
    void dispatch(discardRecovery(recoveryId));
  }

  if (isConfirmingDiscard) {
    return (
      <RouteSheet
        title="Discard your version?"
        subtitle={recovery.title}
        onClose={closeRoute}
        footer={
          <>
            <Button label="Discard" variant="danger" onPress={discardVersion} />
            <Button
              label="Cancel"
              variant="secondary"
              onPress={() => setIsConfirmingDiscard(false)}
            />
          </>
        }
      >
        <Text color="textMuted">It exists only on this device, and can’t be brought back.</Text>
      </RouteSheet>
    );
  }
  return (
    <RouteSheet
      title="Your version is safe here"
      subtitle={recovery.title}
      onClose={closeRoute}
      footer={
        <>
          <Button
            label="Keep my version as a new board"
            isLoading={isLoading}
            onPress={() => runRequest(keepVersion)}
          />
          <Button
            label="Discard my version"
            variant="secondary"
            disabled={isLoading}
            onPress={() => setIsConfirmingDiscard(true)}
          />
        </>
      }
    >
      <Text color="textMuted">{EXPLANATIONS[recovery.reason]}</Text>
      <Text variant="small" color="textMuted">
        A new board keeps the cards, connections, sketches and photos. If the original is gone, its
        photos keep the smaller size this device has. Other people’s comments stay behind.
      </Text>
      {error && <Banner tone="danger" message="Your version couldn’t be read. Try again." />}
    </RouteSheet>
  );
}
