import { DisplayNameForm } from '../auth/DisplayNameForm';
import { signOut } from '../auth/session';
import { SignInLayout } from '../auth/SignInLayout';
import { Button } from '../design/Button';
import { useAppDispatch } from '../state/hooks';

export function DisplayNameScreen() {
  const dispatch = useAppDispatch();
  return (
    <SignInLayout
      title="What should I call you?"
      message="I’m Quibble. People you share a board with will see this name too."
    >
      <DisplayNameForm submitLabel="Continue" />
      <Button
        label="Use another account"
        variant="ghost"
        size="small"
        onPress={() => dispatch(signOut())}
      />
    </SignInLayout>
  );
}
