import type { Schemas } from '../api/types';
import { selectUserId } from '../records/selectors';
import type { AppThunk } from '../state/store';

/** Records a visit, and replaces this device's reminders with those that the server assigns it. */
export function scheduleReminders(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services: { notifications }, apiClient, credentials }) => {
    const userId = selectUserId(getState());
    await notifications.cancelNotifications();
    const canNotify = await notifications.hasPermission();
    const response = await apiClient
      .post<Schemas['ReminderSchedule']>('/reminders/schedule', { canNotify })
      // Offline, the visit still cancels the reminders; the next connection schedules new ones.
      .catch(() => null);

    for (const { title, text, dueAt, boardId, cardId } of response?.data.reminders ?? []) {
      // A reminder quotes a board, so none may be scheduled once its session is ending or has ended.
      if (credentials.getToken() !== null && selectUserId(getState()) === userId) {
        await notifications.scheduleNotification({
          title,
          body: text,
          timestamp: Date.parse(dueAt),
          target: { boardId, cardId },
        });
      }
    }
  };
}
