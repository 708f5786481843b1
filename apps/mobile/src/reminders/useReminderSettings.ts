import { useUpdateAccountMutation } from '../api/accountApi';
import { getErrorMessage } from '../api/errors';
import type { Schemas } from '../api/types';
import { showToast } from '../design/toast';
import { useServices } from '../native/services';
import { usePreference, type Preference } from '../state/preferences';

export const REMINDER_OFFER_ANSWERED: Preference<boolean> = {
  key: 'isReminderOfferAnswered',
  defaultValue: false,
};

type ReminderSettings = Pick<Schemas['UpdateAccountRequest'], 'remindersOn' | 'reminderEveryDays'>;

export function useReminderSettings() {
  const { notifications } = useServices();
  const [updateAccount, { isLoading }] = useUpdateAccountMutation();
  const [, setIsOfferAnswered] = usePreference(REMINDER_OFFER_ANSWERED);

  /** Resolves to whether the server saved `settings`. A failure is shown as a toast. */
  async function saveSettings(settings: ReminderSettings): Promise<boolean> {
    if (settings.remindersOn) {
      // A refusal does not stop reminders: the server then sends them by email.
      await notifications.requestPermission();
    }
    const { error } = await updateAccount(settings);
    if (error) {
      showToast({ message: getErrorMessage(error), isError: true });
      return false;
    }
    setIsOfferAnswered(true);
    return true;
  }

  return { saveSettings, isSaving: isLoading };
}
