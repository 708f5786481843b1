import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../api/errors';
import { Banner } from '../design/Banner';
import { ErrorState } from '../design/ErrorState';
import { screenContentStyle } from '../design/Screen';
import { SectionHeader } from '../design/SectionHeader';
import { Skeleton } from '../design/Skeleton';
import { radii, spacing } from '../design/tokens';
import { useIsOnline } from '../sync/hooks';
import type { BoardSummary } from '../sync/syncSlice';
import { InvitationForm } from './InvitationForm';
import { LinkPanel } from './LinkPanel';
import { RecipientList } from './RecipientList';
import { RecipientMenu, type RecipientStep } from './RecipientMenu';
import { buildMemberRecipient, listRecipients, type Recipient } from './recipients';
import { useSharing } from './useSharing';

const OFFLINE_MESSAGE = 'Needs a connection. You can change sharing once you’re back online.';

function SharingSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading sharing" style={styles.skeleton}>
      <Skeleton height={52} radius={radii.large} />
      <Skeleton height={52} radius={radii.large} />
      <SectionHeader title="Anyone with the link" />
      <Skeleton height={108} radius={radii.large} />
      <SectionHeader title="People" />
      <Skeleton height={68} radius={radii.large} />
    </View>
  );
}

interface SharingManagerProps {
  board: BoardSummary;
}

export function SharingManager({ board }: SharingManagerProps) {
  const isOffline = !useIsOnline();
  const { sharing, error, reload } = useSharing(board.id);
  const [menu, setMenu] = useState<{ recipient: Recipient; step: RecipientStep } | null>(null);
  const offlineBanner = isOffline && <Banner icon="cloud-off-outline" message={OFFLINE_MESSAGE} />;

  if (sharing === undefined) {
    if (isOffline) {
      const recipients = board.members.map(buildMemberRecipient);
      return <RecipientList recipients={recipients} header={offlineBanner} />;
    }
    return error ? (
      <ErrorState title="Couldn’t load sharing" message={getErrorMessage(error)} onRetry={reload} />
    ) : (
      <SharingSkeleton />
    );
  }

  return (
    <>
      <RecipientList
        recipients={listRecipients(sharing)}
        disabled={isOffline}
        onSelect={recipient => setMenu({ recipient, step: 'menu' })}
        header={
          <>
            {offlineBanner}
            <InvitationForm boardId={board.id} disabled={isOffline} />
            <SectionHeader title="Anyone with the link" />
            <LinkPanel
              boardId={board.id}
              boardTitle={board.title}
              sharing={sharing}
              disabled={isOffline}
            />
          </>
        }
      />
      {menu && (
        <RecipientMenu
          boardId={board.id}
          sharing={sharing}
          {...menu}
          onStepChange={step => setMenu({ ...menu, step })}
          onClose={() => setMenu(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { ...screenContentStyle, gap: spacing.md },
});
