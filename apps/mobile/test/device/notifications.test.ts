import notifee, { AuthorizationStatus, EventType, TriggerType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createNotifications } from '../../src/native/device/notifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const TARGET = { boardId: 'board', cardId: 'card' };
const REMINDER = { title: 'Café', body: 'Is <b> & tea enough?', timestamp: 1e13, target: TARGET };

beforeEach(() => jest.clearAllMocks());

it.each([
  ['ios', 'Is <b> & tea enough?'],
  ['android', 'Is &lt;b> &amp; tea enough?'],
] as const)('schedules board text as plain text on %s', async (platform, expectedBody) => {
  const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);

  await createNotifications().scheduleNotification(REMINDER);

  replacedPlatform.restore();
  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({ body: expectedBody, data: TARGET }),
    { type: TriggerType.TIMESTAMP, timestamp: 1e13 }
  );
});

it.each([
  [AuthorizationStatus.NOT_DETERMINED, false],
  [AuthorizationStatus.DENIED, false],
  [AuthorizationStatus.AUTHORIZED, true],
  [AuthorizationStatus.PROVISIONAL, true],
])('maps authorization status %d to %s', async (authorizationStatus, expectedPermission) => {
  const settings = { ...(await notifee.getNotificationSettings()), authorizationStatus };
  jest.mocked(notifee.getNotificationSettings).mockResolvedValueOnce(settings);

  expect(await createNotifications().hasPermission()).toBe(expectedPermission);
});

it('delivers a press that precedes the subscription once', async () => {
  const notifications = createNotifications();
  const handleEvent = jest.mocked(notifee.onBackgroundEvent).mock.lastCall?.[0];
  const listener = jest.fn();

  await handleEvent?.({ type: EventType.PRESS, detail: { notification: { data: TARGET } } });
  notifications.subscribeToPresses(listener)();
  notifications.subscribeToPresses(listener);

  expect(listener.mock.calls).toEqual([[TARGET]]);
});
