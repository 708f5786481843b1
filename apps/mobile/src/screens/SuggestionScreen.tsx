import { StyleSheet, View } from 'react-native';

import { AssistantAvatar } from '../design/AssistantAvatar';
import { Banner } from '../design/Banner';
import { Button } from '../design/Button';
import { RouteSheet } from '../design/RouteSheet';
import { Text } from '../design/Text';
import { createThemedStyles } from '../design/theme';
import { radii, spacing } from '../design/tokens';
import { useSheet } from '../design/useSheet';
import type { ScreenProps } from '../navigation/routes';
import { useCloseRoute } from '../navigation/useCloseRoute';
import { getCardTitle } from '../records/labels';
import {
  buildSuggestionAccept,
  buildSuggestionDismiss,
} from '../records/operations/suggestionOperations';
import { selectCanEdit, selectCard, selectSuggestion } from '../records/selectors';
import type { OperationDraft } from '../records/types';
import { useAppSelector } from '../state/hooks';
import { useApplyEdit } from '../sync/useApplyEdit';

const STATE_NOTICES = {
  pending: 'Waiting for an editor to accept or dismiss it.',
  accepted: 'Accepted. It’s a card on the board now.',
  dismissed: 'Dismissed. It’s in the decision log.',
};

export function SuggestionScreen({ route, navigation }: ScreenProps<'Suggestion'>) {
  const { boardId, suggestionId } = route.params;
  const closeRoute = useCloseRoute();
  const styles = useStyles();
  const { sheetRef, closeSheet } = useSheet();
  const applyEdit = useApplyEdit(boardId);
  const canEdit = useAppSelector(state => selectCanEdit(state, boardId));
  const suggestion = useAppSelector(state => selectSuggestion(state, boardId, suggestionId));
  const anchor = useAppSelector(
    state => suggestion && selectCard(state, boardId, suggestion.anchorCardId)
  );

  if (suggestion === undefined || anchor === undefined) {
    return (
      <RouteSheet title="Suggestion" onClose={closeRoute}>
        <Text color="textMuted">This suggestion is no longer on the board.</Text>
      </RouteSheet>
    );
  }

  function decideSuggestion(operation: OperationDraft) {
    // The canvas animates the outcome, so the sheet leaves first.
    closeSheet(() => {
      if (applyEdit([operation])) {
        closeRoute();
      }
    });
  }

  const footer =
    canEdit && suggestion.state === 'pending' ? (
      <View style={styles.actions}>
        <Button
          label="Dismiss"
          icon="close"
          variant="secondary"
          style={styles.action}
          onPress={() => decideSuggestion(buildSuggestionDismiss(suggestionId))}
        />
        <Button
          label="Accept"
          icon="check"
          style={styles.action}
          onPress={() => decideSuggestion(buildSuggestionAccept(suggestion, anchor))}
        />
      </View>
    ) : (
      <Banner tone="neutral" message={STATE_NOTICES[suggestion.state]} />
    );

  return (
    <RouteSheet
      ref={sheetRef}
      title={suggestion.perspectiveName}
      subtitle={`On “${getCardTitle(anchor)}”`}
      leading={<AssistantAvatar expression="sceptical" size={56} />}
      footer={footer}
      onClose={closeRoute}
    >
      <View style={styles.card}>
        <Text variant="title" selectable>
          {suggestion.title}
        </Text>
        {suggestion.notes !== '' && <Text selectable>{suggestion.notes}</Text>}
      </View>
      <Button
        label="Report suggestion"
        icon="flag-outline"
        variant="ghost"
        size="small"
        style={styles.report}
        onPress={() =>
          navigation.replace('Report', {
            boardId,
            targetType: 'suggestion',
            targetId: suggestionId,
          })
        }
      />
    </RouteSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    card: {
      gap: spacing.sm,
      padding: spacing.lg,
      borderRadius: radii.large,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.accent,
      backgroundColor: colors.accentMuted,
    },
    report: { alignSelf: 'center', marginTop: -spacing.xs, marginBottom: -spacing.md },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    action: { flexGrow: 1, paddingHorizontal: spacing.md },
  })
);
