import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  type TimestampTrigger,
  TriggerType,
} from '@notifee/react-native';
import { compact, escape } from 'es-toolkit';
import { i18n } from '../config/i18n';
import { lightColors } from '../constants/colors';
import { createEmitter } from '../helpers/emitter.helper';
import type {
  NotificationChannel,
  NotificationEventHandler,
  Notifications,
  ScheduledNotification,
} from '../types/notifications.type';

function isGranted({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus === AuthorizationStatus.AUTHORIZED;
}

function createChannel(channel: NotificationChannel): Promise<string> {
  return notifee.createChannel({
    id: channel,
    name: i18n.t(`reminders.channels.${channel}`),
    sound: 'default',
    importance:
      channel === 'restTimer'
        ? AndroidImportance.HIGH
        : AndroidImportance.DEFAULT,
  });
}

function buildNotification(scheduled: ScheduledNotification): Notification {
  const { id, channel, title, body, timeoutMs, actionLabel } = scheduled;
  return {
    id,
    // Notifee renders both as HTML, and they can hold a workout's title.
    title: escape(title),
    body: escape(body),
    data: { json: JSON.stringify(scheduled) },
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      color: lightColors.primary,
      pressAction: { id: 'default' },
      actions: actionLabel
        ? [{ title: actionLabel, pressAction: { id: 'action' } }]
        : [],
      ...(timeoutMs === undefined ? {} : { timeoutAfter: timeoutMs }),
    },
  };
}

function buildTrigger({
  channel,
  atMs,
}: ScheduledNotification): TimestampTrigger {
  return {
    type: TriggerType.TIMESTAMP,
    timestamp: atMs,
    // WorkManager is the more punctual over minutes, but only an alarm fires during Doze.
    alarmManager:
      channel === 'restTimer'
        ? false
        : { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  };
}

function parseNotification(
  notification: Notification | undefined,
): ScheduledNotification | null {
  const json = notification?.data?.json;
  return typeof json === 'string' ? JSON.parse(json) : null;
}

function parseNotifications(
  items: { notification: Notification }[],
): ScheduledNotification[] {
  return compact(items.map(item => parseNotification(item.notification)));
}

export function createNotifications(): Notifications {
  const pressedUrls = createEmitter<string>();

  function setEventHandler(handler: NotificationEventHandler): void {
    async function handleEvent({ type, detail }: Event): Promise<void> {
      const notification = parseNotification(detail.notification);
      if (!notification) {
        return;
      }
      if (type === EventType.PRESS && notification.url) {
        pressedUrls.emit(notification.url);
      } else if (type === EventType.ACTION_PRESS) {
        await handler({ type: 'actionPressed', notification });
      } else if (type === EventType.DELIVERED) {
        await handler({ type: 'delivered', notification });
      }
    }
    notifee.onBackgroundEvent(handleEvent);
    notifee.onForegroundEvent(handleEvent);
  }

  return {
    hasPermission: async () =>
      isGranted(await notifee.getNotificationSettings()),
    requestPermission: async () => isGranted(await notifee.requestPermission()),
    async scheduleNotification(notification) {
      await createChannel(notification.channel);
      await notifee.createTriggerNotification(
        buildNotification(notification),
        buildTrigger(notification),
      );
    },
    cancelNotification: id => notifee.cancelNotification(id),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    listPendingNotifications: async () =>
      parseNotifications(await notifee.getTriggerNotifications()),
    listDisplayedNotifications: async () =>
      parseNotifications(await notifee.getDisplayedNotifications()),
    async getInitialUrl() {
      const initial = await notifee.getInitialNotification();
      return parseNotification(initial?.notification)?.url ?? null;
    },
    subscribeToUrls: listener =>
      pressedUrls.subscribe(url => {
        // Notifee keeps every tap until it is read, and would report this one at the next launch.
        void notifee.getInitialNotification();
        listener(url);
      }),
    setEventHandler,
  };
}
