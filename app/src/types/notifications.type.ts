import type { Unsubscribe } from './device.type';

/** Each is a category that the user can mute in Android's settings. */
export type NotificationChannel =
  'meals' | 'water' | 'weighIn' | 'workouts' | 'restTimer';

export type ScheduledNotification = {
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** Must be in the future. Android may deliver later, because no exact alarm is used. */
  atMs: number;
  /** Android removes the notification this long after displaying it. */
  timeoutMs?: number;
  /** The deep link that a tap opens. Without one, a tap brings the app to the front. */
  url?: string;
  /** Adds a button that raises `actionPressed` without opening the app. */
  actionLabel?: string;
};

export type NotificationEvent = {
  type: 'delivered' | 'actionPressed';
  notification: ScheduledNotification;
};
export type NotificationEventHandler = (
  event: NotificationEvent,
) => Promise<void>;

export type Notifications = {
  hasPermission: () => Promise<boolean>;
  /** Resolves to whether it is granted. Android shows no dialog once granted or denied twice. */
  requestPermission: () => Promise<boolean>;
  /** Replaces the pending notification with the same `id`. */
  scheduleNotification: (notification: ScheduledNotification) => Promise<void>;
  /** Removes the notification, whether pending or displayed. */
  cancelNotification: (id: string) => Promise<void>;
  cancelAllNotifications: () => Promise<void>;
  listPendingNotifications: () => Promise<ScheduledNotification[]>;
  listDisplayedNotifications: () => Promise<ScheduledNotification[]>;
  /** The `url` of the notification whose tap launched the app, if any. */
  getInitialUrl: () => Promise<string | null>;
  subscribeToUrls: (listener: (url: string) => void) => Unsubscribe;
  /** Called once, from the entry point: `handler` also runs while the app has no screen. */
  setEventHandler: (handler: NotificationEventHandler) => void;
};
