import { Screen } from '../design/Screen';
import type { ScreenProps } from '../navigation/routes';
import { JoinForm } from '../sharing/JoinForm';
import { JoinProgress } from '../sharing/JoinProgress';

export function JoinScreen({ navigation, route }: ScreenProps<'Join'>) {
  const token = route.params?.token;
  return (
    <Screen title="Join a board">
      {token === undefined ? (
        <JoinForm onSubmit={enteredToken => navigation.setParams({ token: enteredToken })} />
      ) : (
        <JoinProgress token={token} onCancel={() => navigation.setParams({ token: undefined })} />
      )}
    </Screen>
  );
}
