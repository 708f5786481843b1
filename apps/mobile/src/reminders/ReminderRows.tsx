import { useState } from 'react';

import type { Account } from '../api/accountApi';
import { MenuSheet } from '../design/MenuSheet';
import { Divider } from '../design/Panel';
import { Row } from '../design/Row';
import { SwitchRow } from '../design/SwitchRow';
import { useServices } from '../native/services';
import { useForegroundEffect } from '../native/useForegroundEffect';
import { useReminderSettings } from './useReminderSettings';

const FREQUENCIES = [
  { days: 1, label: 'Daily' },
  { days: 3, label: 'Every 3 days' },
  { days: 7, label: 'Weekly' },
  { days: 14, label: 'Every 2 weeks' },
  { days: 30, label: 'Monthly' },
];

function formatFrequency(intervalDays: number): string {
  return (
    FREQUENCIES.find(({ days }) => days === intervalDays)?.label ?? `Every ${intervalDays} days`
  );
}

interface ReminderRowsProps {
  account: Account;
  disabled: boolean;
}

export function ReminderRows({ account, disabled }: ReminderRowsProps) {
  const { remindersOn, reminderEveryDays, email } = account;
  const { notifications, systemSettings } = useServices();
  const { saveSettings } = useReminderSettings();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [hasPermission, setHasPermission] = useState(true);

  useForegroundEffect(() => void notifications.hasPermission().then(setHasPermission), remindersOn);

  return (
    <>
      <SwitchRow
        title="Reminders"
        value={remindersOn}
        disabled={disabled}
        onChange={isOn => saveSettings({ remindersOn: isOn })}
      />
      {remindersOn && (
        <>
          <Divider />
          <Row
            title="How often"
            value={formatFrequency(reminderEveryDays)}
            hasChevron
            disabled={disabled}
            onPress={() => setIsMenuOpen(true)}
          />
        </>
      )}
      {remindersOn && !hasPermission && (
        <>
          <Divider />
          <Row
            title="Allow notifications"
            subtitle={
              email === null
                ? 'Until then, reminders can’t reach you.'
                : 'Until then, reminders come by email.'
            }
            hasChevron
            onPress={async () => {
              if (await notifications.requestPermission()) {
                setHasPermission(true);
              } else {
                await systemSettings.openAppSettings();
              }
            }}
          />
        </>
      )}
      <MenuSheet
        isOpen={isMenuOpen}
        title="How often"
        subtitle="Reminders pause if you miss three."
        items={FREQUENCIES.map(({ days, label }) => ({
          label,
          isSelected: days === reminderEveryDays,
          onPress: () => void saveSettings({ reminderEveryDays: days }),
        }))}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
