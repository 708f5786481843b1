import notifee, {
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { Notifications, NotificationTarget } from '../notifications';

const CHANNEL = { id: 'reminders', name: 'Reminders' };

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** On Android, notifee renders a title and body as HTML. */
function escapeMarkup(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

/** Call at start-up: notifee needs its background handler before the first component mounts. */
export function createNotifications(): Notifications {
  let listener: ((target: NotificationTarget) => void) | null = null;
  let undeliveredTarget: NotificationTarget | null = null;

  function reportPress(notification: Notification | undefined) {
    const { boardId, cardId } = notification?.data ?? {};
    if (typeof boardId !== 'string' || typeof cardId !== 'string') {
      return;
    }
    if (listener === null) {
      undeliveredTarget = { boardId, cardId };
    } else {
      listener({ boardId, cardId });
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  // iOS reports the press that launched the app as a foreground event.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then(initial => reportPress(initial?.notification));
  }

  return {
    hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),
    async scheduleNotification({ title, body, timestamp, target }) {
      await notifee.createChannel(CHANNEL);
      await notifee.createTriggerNotification(
        {
          title: escapeMarkup(title),
          body: escapeMarkup(body),
          data: { ...target },
          android: {
            channelId: CHANNEL.id,
            smallIcon: 'ic_notification',
            pressAction: { id: 'default' },
          },
        },
        { type: TriggerType.TIMESTAMP, timestamp }
      );
    },
    cancelNotifications: () => notifee.cancelAllNotifications(),
    subscribeToPresses(nextListener) {
      listener = nextListener;
      if (undeliveredTarget !== null) {
        listener(undeliveredTarget);
        undeliveredTarget = null;
      }
      return () => {
        listener = null;
      };
    },
  };
}
