import type {
  Notifications,
  NotificationTarget,
  ScheduledNotification,
} from '../../src/native/notifications';

export class FakeNotifications implements Notifications {
  isPermissionGranted = false;
  /** The user's answer to the next permission prompt. */
  willGrantPermission = true;
  scheduledNotifications: ScheduledNotification[] = [];
  private readonly listeners = new Set<(target: NotificationTarget) => void>();

  async hasPermission() {
    return this.isPermissionGranted;
  }

  async requestPermission() {
    this.isPermissionGranted = this.willGrantPermission;
    return this.isPermissionGranted;
  }

  async scheduleNotification(notification: ScheduledNotification) {
    this.scheduledNotifications.push(notification);
  }

  async cancelNotifications() {
    this.scheduledNotifications = [];
  }

  subscribeToPresses(listener: (target: NotificationTarget) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  pressNotification({ target }: ScheduledNotification) {
    this.listeners.forEach(listener => listener(target));
  }
}
