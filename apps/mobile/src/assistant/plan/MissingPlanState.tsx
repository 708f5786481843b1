import { useRemainingCount } from '../../billing/useRemainingCount';
import { Button } from '../../design/Button';
import { EmptyState } from '../../design/EmptyState';
import { Text } from '../../design/Text';

interface MissingPlanStateProps {
  canEdit: boolean;
  hasCards: boolean;
  onGenerate: () => void;
}

export function MissingPlanState({ canEdit, hasCards, onGenerate }: MissingPlanStateProps) {
  const needsSubscription = useRemainingCount('plan') === 0;
  if (!canEdit) {
    return (
      <EmptyState
        isPlain
        title="No plan yet"
        message="It appears here once an editor has asked Quibble to draft it."
      />
    );
  }
  if (!hasCards) {
    return (
      <EmptyState title="Nothing to plan yet" message="Put down a few cards. I don’t do fiction." />
    );
  }
  return (
    <EmptyState
      title="No plan yet"
      message="I’ll boil your board down to one page, with the gaps in plain sight."
    >
      <Button label="Draft the plan" onPress={onGenerate} />
      {needsSubscription && (
        <Text variant="caption" color="textMuted" align="center">
          Comes with a subscription
        </Text>
      )}
    </EmptyState>
  );
}
