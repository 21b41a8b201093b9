import { getLocalDate, PROFILE_ID, WATER_GLASS_ML } from '@sorrel/domain';
import { openUserStorage } from '../storage/openStorage';
import type { RecordStore } from '../storage/RecordStore';
import { loadSession } from '../storage/storedSession';
import type { AppDependencies } from '../types/dependencies.type';
import type { Clock } from '../types/device.type';
import { rescheduleReminders } from './rescheduleReminders';

/** The log takes the notification's id, so that a double tap stores one. */
function logWaterGlass(
  records: RecordStore,
  clock: Clock,
  notificationId: string,
): void {
  const nowMs = clock.getNowMs();
  const timeZone =
    records.getRecord('profile', PROFILE_ID)?.timeZone ?? clock.getTimeZone();
  records.writeRecords([
    {
      type: 'water_log',
      id: notificationId,
      data: {
        date: getLocalDate(nowMs, timeZone),
        ml: WATER_GLASS_ML,
        at: new Date(nowMs).toISOString(),
      },
    },
  ]);
}

/** Handles notification events, also while the app has no screen. */
export function registerNotificationHandlers(
  dependencies: AppDependencies,
): void {
  const { clock, notifications, secureStorage } = dependencies;

  notifications.setEventHandler(async ({ type, notification }) => {
    const session = await loadSession(secureStorage);
    const storage =
      session && (await openUserStorage(dependencies, session.userId));
    if (
      storage &&
      type === 'actionPressed' &&
      notification.channel === 'water'
    ) {
      logWaterGlass(storage.records, clock, notification.id);
    }
    await rescheduleReminders(dependencies, storage);
  });
}
