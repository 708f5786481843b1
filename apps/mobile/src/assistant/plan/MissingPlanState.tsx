import { Button } from '../../design/Button';
import { EmptyState } from '../../design/EmptyState';

interface MissingPlanStateProps {
  canEdit: boolean;
  hasCards: boolean;
  onGenerate: () => void;
}

export function MissingPlanState({ canEdit, hasCards, onGenerate }: MissingPlanStateProps) {
  if (!canEdit) {
    return (
      <EmptyState
        isPlain
        title="No plan yet"
        message="Once an editor drafts one, it appears here."
      />
    );
  }
  if (!hasCards) {
    return (
      <EmptyState title="Nothing to plan yet" message="Put down a few cards. I don’t do fiction." />
    );
  }
  return (
    <EmptyState title="No plan yet" message="I’ll boil your board down to a page, gaps included.">
      <Button label="Draft the plan" onPress={onGenerate} />
    </EmptyState>
  );
}
