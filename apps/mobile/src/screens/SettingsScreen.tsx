import { useGetAccountQuery } from '../api/accountApi';
import { useListPerspectivesQuery } from '../api/perspectivesApi';
import { LegalLinks } from '../auth/LegalLinks';
import { selectAccount } from '../auth/sessionSlice';
import { Banner } from '../design/Banner';
import { Panel } from '../design/Panel';
import { Row } from '../design/Row';
import { Screen } from '../design/Screen';
import { SectionHeader } from '../design/SectionHeader';
import { SegmentedControl } from '../design/SegmentedControl';
import type { ScreenProps } from '../navigation/routes';
import { ReminderRows } from '../reminders/ReminderRows';
import { APPEARANCE_OPTIONS, APPEARANCE_PREFERENCE } from '../settings/appearance';
import { DeleteAccountRow } from '../settings/DeleteAccountRow';
import { PlanSection } from '../settings/PlanSection';
import { ProfilePanel } from '../settings/ProfilePanel';
import { SignOutRow } from '../settings/SignOutRow';
import { useAppSelector } from '../state/hooks';
import { usePreference } from '../state/preferences';
import { selectIsOnline } from '../sync/selectors';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const account = useAppSelector(selectAccount);
  const isOffline = !useAppSelector(selectIsOnline);
  const [appearance, setAppearance] = usePreference(APPEARANCE_PREFERENCE);
  const { data: perspectives } = useListPerspectivesQuery();

  // Another device may have used quota or changed a setting.
  useGetAccountQuery(undefined, { refetchOnMountOrArgChange: true });

  if (account === null) {
    return null;
  }
  return (
    <Screen title="Settings">
      {isOffline && (
        <Banner icon="cloud-off-outline" message="Needs a connection to change your account." />
      )}
      <ProfilePanel account={account} />
      <PlanSection account={account} disabled={isOffline} />

      <SectionHeader title="Quibble" />
      <Panel>
        <ReminderRows account={account} disabled={isOffline} />
        <Row
          title="Your perspectives"
          value={perspectives?.custom.length.toString()}
          hasChevron
          onPress={() => navigation.navigate('Perspectives')}
        />
      </Panel>

      <SectionHeader title="Appearance" />
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={setAppearance}
      />

      <SectionHeader title="Account" />
      <Panel>
        <SignOutRow />
        <DeleteAccountRow disabled={isOffline} />
      </Panel>
      <LegalLinks />
    </Screen>
  );
}
