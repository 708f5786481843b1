import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../api/errors';
import { useUpdateLinkMutation, type Sharing } from '../api/sharingApi';
import { Button } from '../design/Button';
import { Panel } from '../design/Panel';
import { SegmentedControl } from '../design/SegmentedControl';
import { Text } from '../design/Text';
import { showToast } from '../design/toast';
import { minTouchTarget, spacing } from '../design/tokens';
import { useHasLargeText } from '../design/useHasLargeText';
import { useServices } from '../native/services';
import { LinkOffSheet } from './LinkOffSheet';

type LinkAccess = Sharing['linkAccess'];

const ACCESS_OPTIONS = [
  { value: 'off', label: 'Off' },
  { value: 'view', label: 'Can view' },
  { value: 'edit', label: 'Can edit' },
] as const;

const ACCESS_DESCRIPTIONS: Record<LinkAccess, string> = {
  off: 'Only people you invite can open this board.',
  view: 'They can read, comment and react.',
  edit: 'They can change anything on it.',
};

interface LinkPanelProps {
  boardId: string;
  boardTitle: string;
  sharing: Sharing;
  disabled: boolean;
}

export function LinkPanel({ boardId, boardTitle, sharing, disabled }: LinkPanelProps) {
  const { shareSheet } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const [updateLink, { isLoading, originalArgs }] = useUpdateLinkMutation();
  const hasLargeText = useHasLargeText();
  const { linkUrl } = sharing;
  const access = isLoading && originalArgs ? originalArgs.linkAccess : sharing.linkAccess;

  async function changeAccess(linkAccess: LinkAccess) {
    // Parallel requests could arrive in either order.
    if (isLoading) {
      return;
    }
    if (linkAccess === 'off' && sharing.members.some(member => member.isFromLink)) {
      setIsConfirming(true);
      return;
    }
    const { error } = await updateLink({ boardId, linkAccess });
    if (error) {
      showToast({ message: getErrorMessage(error), isError: true });
    }
  }

  function shareLink(url: string) {
    shareSheet
      .shareText({ title: boardTitle, text: url })
      .catch((error: unknown) => showToast({ message: getErrorMessage(error), isError: true }));
  }

  return (
    <Panel isPadded style={styles.panel}>
      <SegmentedControl
        label="Link access"
        options={ACCESS_OPTIONS}
        value={access}
        disabled={disabled}
        onChange={changeAccess}
      />
      <View style={hasLargeText ? styles.summaryColumn : styles.summaryRow}>
        <Text variant="small" color="textMuted" style={styles.description}>
          {ACCESS_DESCRIPTIONS[access]}
        </Text>
        {linkUrl !== null && (
          <Button
            label="Share"
            aria-label="Share link"
            variant="link"
            size="small"
            icon="link-variant"
            style={styles.shareButton}
            onPress={() => shareLink(linkUrl)}
          />
        )}
      </View>
      {isConfirming && (
        <LinkOffSheet boardId={boardId} sharing={sharing} onClose={() => setIsConfirming(false)} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.md, paddingBottom: spacing.xs, gap: spacing.xs },
  summaryColumn: { alignItems: 'flex-start' },
  summaryRow: { minHeight: minTouchTarget, flexDirection: 'row', alignItems: 'center' },
  description: { flexGrow: 1, flexShrink: 1, padding: spacing.xs },
  shareButton: { paddingHorizontal: spacing.xs },
});
