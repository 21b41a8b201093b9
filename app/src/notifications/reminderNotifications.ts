import {
  DEFAULT_REMINDER_SETTINGS,
  DEFAULT_TARGET_WATER_ML,
  findPlannedWorkout,
  getReminderRange,
  hasEnabledReminder,
  planReminders,
  PROFILE_ID,
  type Reminder,
  type ReminderSettings,
  WATER_GLASS_ML,
  type Workout,
} from '@sorrel/domain';
import { i18n } from '../config/i18n';
import { buildDeepLinkUrl } from '../helpers/deepLink.helper';
import { createQuantityFormatter } from '../helpers/quantityFormat.helper';
import type { UserStorage } from '../storage/openStorage';
import type { Setting } from '../storage/SettingsStore';
import { listTargetsHistory } from '../storage/targetsHistory';
import type { AppDependencies } from '../types/dependencies.type';
import type { ScheduledNotification } from '../types/notifications.type';

type NotificationContent = Omit<
  ScheduledNotification,
  'id' | 'atMs' | 'timeoutMs'
>;

export const REMINDER_ID_PREFIX = 'reminder:';
export const REMINDER_SETTINGS: Setting<ReminderSettings> = {
  key: 'reminders',
  defaultValue: DEFAULT_REMINDER_SETTINGS,
};

// No text holds a health figure, because notifications appear on the lock screen.
function buildContent(
  { kind, date }: Reminder,
  workouts: Workout[],
  glassAmount: string,
): NotificationContent {
  const texts = {
    title: i18n.t(`reminders.notifications.${kind}.title`),
    body: i18n.t(`reminders.notifications.${kind}.body`, {
      workout: findPlannedWorkout(workouts, date)?.title,
    }),
  };
  switch (kind) {
    case 'water':
      return {
        ...texts,
        channel: 'water',
        url: buildDeepLinkUrl('home'),
        actionLabel: i18n.t('water.add', { amount: glassAmount }),
      };
    case 'weighIn':
      return { ...texts, channel: 'weighIn', url: buildDeepLinkUrl('weight') };
    case 'workout':
      return {
        ...texts,
        channel: 'workouts',
        url: buildDeepLinkUrl('workouts'),
      };
    default:
      return { ...texts, channel: 'meals', url: buildDeepLinkUrl(kind) };
  }
}

/** The notifications that the user's settings and records call for now. */
export function listReminderNotifications(
  { clock, getLocale }: Pick<AppDependencies, 'clock' | 'getLocale'>,
  { database, records, settings }: UserStorage,
): ScheduledNotification[] {
  const profile = records.getRecord('profile', PROFILE_ID);
  const reminderSettings = settings.getValue(REMINDER_SETTINGS);
  if (!profile || !hasEnabledReminder(reminderSettings)) {
    return [];
  }
  const nowMs = clock.getNowMs();
  const range = getReminderRange(nowMs, profile.timeZone);
  const workouts = records.listRecords('workout', { range });
  const { formatQuantity } = createQuantityFormatter(
    getLocale(),
    profile.units,
    i18n.t,
  );
  const glassAmount = formatQuantity('volume', WATER_GLASS_ML);

  return planReminders({
    settings: reminderSettings,
    records: {
      diaryEntries: records.listRecords('diary_entry', { range }),
      waterLogs: records.listRecords('water_log', { range }),
      weightEntries: records.listRecords('weight_entry', { range }),
      workouts,
      targetWaterMl:
        listTargetsHistory(database, range).at(-1)?.waterMl ??
        DEFAULT_TARGET_WATER_ML,
    },
    nowMs,
    deviceTimeZone: clock.getTimeZone(),
    profileTimeZone: profile.timeZone,
  }).map(reminder => ({
    id: `${REMINDER_ID_PREFIX}${reminder.id}`,
    atMs: reminder.atMs,
    timeoutMs: reminder.timeoutMs,
    ...buildContent(reminder, workouts, glassAmount),
  }));
}
