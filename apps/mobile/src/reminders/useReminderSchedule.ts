import { useRef } from 'react';

import { selectAccount } from '../auth/sessionSlice';
import { useForegroundEffect } from '../native/useForegroundEffect';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { selectBoardSummaries, selectIsOnline } from '../sync/selectors';
import { scheduleReminders } from './scheduleReminders';

/** Reschedules on each visit, and when the settings, the set of boards or the connection change. */
export function useReminderSchedule(): void {
  const dispatch = useAppDispatch();
  const scheduleKey = useAppSelector(state => {
    const account = selectAccount(state);
    return account?.remindersOn
      ? [
          account.reminderEveryDays,
          selectBoardSummaries(state).length,
          selectIsOnline(state),
        ].join()
      : 'off';
  });
  // Overlapping runs would each schedule their own set.
  const lastRun = useRef(Promise.resolve());

  useForegroundEffect(() => {
    lastRun.current = lastRun.current
      .then(() => dispatch(scheduleReminders()))
      .catch((error: unknown) => console.warn('reminders were not scheduled', error));
  }, scheduleKey);
}
