import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { i18n } from '../config/i18n';
import type { Setting, SettingsStore } from '../storage/SettingsStore';
import type { AppDependencies } from '../types/dependencies.type';

/** The end is stored as an instant, so a rest survives the background and process death. */
type Rest = { workoutId: string; endsAtMs: number; durationSeconds: number };

export type RestTimer = {
  startRest: (workoutId: string, durationSeconds: number) => void;
  extendRest: (seconds: number) => void;
  stopRest: () => void;
};

export const CURRENT_REST: Setting<Rest | null> = {
  key: 'currentRest',
  defaultValue: null,
};
const HAS_REQUESTED_PERMISSION: Setting<boolean> = {
  key: 'hasRequestedRestPermission',
  defaultValue: false,
};
const NOTIFICATION_ID = 'restTimer';

export function createRestTimer(
  settings: SettingsStore,
  { clock, notifications }: Pick<AppDependencies, 'clock' | 'notifications'>,
): RestTimer {
  async function updateNotification(): Promise<void> {
    await notifications.cancelNotification(NOTIFICATION_ID);
    if (
      settings.getValue(CURRENT_REST) &&
      !settings.getValue(HAS_REQUESTED_PERMISSION)
    ) {
      settings.setValue(HAS_REQUESTED_PERMISSION, true);
      await notifications.requestPermission();
    }
    // The rest can change or end while the permission dialog is open.
    const rest = settings.getValue(CURRENT_REST);
    if (rest && rest.endsAtMs > clock.getNowMs()) {
      await notifications.scheduleNotification({
        id: NOTIFICATION_ID,
        channel: 'restTimer',
        title: i18n.t('workouts.rest.notificationTitle'),
        body: i18n.t('workouts.rest.notificationBody'),
        atMs: rest.endsAtMs,
        timeoutMs: millisecondsInMinute,
      });
    }
  }

  function setRest(rest: Rest | null): void {
    settings.setValue(CURRENT_REST, rest);
    updateNotification().catch(error =>
      console.warn('rest notification update failed', error),
    );
  }

  return {
    startRest: (workoutId, durationSeconds) =>
      setRest({
        workoutId,
        durationSeconds,
        endsAtMs: clock.getNowMs() + durationSeconds * millisecondsInSecond,
      }),
    extendRest(seconds) {
      const rest = settings.getValue(CURRENT_REST);
      if (rest) {
        setRest({
          ...rest,
          durationSeconds: rest.durationSeconds + seconds,
          endsAtMs: rest.endsAtMs + seconds * millisecondsInSecond,
        });
      }
    },
    stopRest: () => setRest(null),
  };
}
