export interface NotificationTarget {
  boardId: string;
  cardId: string;
}

export interface ScheduledNotification {
  title: string;
  body: string;
  /** Milliseconds since the Unix epoch. */
  timestamp: number;
  target: NotificationTarget;
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Resolves to whether the permission is granted. */
  requestPermission(): Promise<boolean>;
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  /** Cancels both scheduled and displayed notifications. */
  cancelNotifications(): Promise<void>;
  /** Reports each press, including one that launched the app. Returns the unsubscriber. */
  subscribeToPresses(listener: (target: NotificationTarget) => void): () => void;
}
