import { signOut } from '../auth/session';
import { Panel } from '../design/Panel';
import { Row } from '../design/Row';
import { Screen } from '../design/Screen';
import { useAppDispatch } from '../state/hooks';

export function SettingsScreen() {
  const dispatch = useAppDispatch();
  return (
    <Screen title="Settings">
      <Panel>
        <Row title="Sign out" onPress={() => dispatch(signOut())} />
      </Panel>
    </Screen>
  );
}
