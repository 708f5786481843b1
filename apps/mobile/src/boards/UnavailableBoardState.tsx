import { Button } from '../design/Button';
import { ErrorState } from '../design/ErrorState';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** For screens above the canvas, whose board can disappear while they are open. */
export function UnavailableBoardState() {
  const navigation = useAppNavigation();
  return (
    <ErrorState
      title="This board isn’t available"
      message="It was deleted, or it’s no longer shared with you."
    >
      <Button label="Back to boards" onPress={() => navigation.popTo('Boards')} />
    </ErrorState>
  );
}
