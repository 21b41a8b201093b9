import type { RecordType } from '@sorrel/domain';
import { throttle } from 'es-toolkit';
import { useEffect, useSyncExternalStore } from 'react';
import { useAppRuntime } from '../../context/AppContext';
import { useUser } from '../../context/SessionContext';
import { REMINDER_SETTINGS } from '../../notifications/reminderNotifications';
import { rescheduleReminders } from '../../notifications/rescheduleReminders';
import { useSetting } from '../useSetting';

const RELEVANT_RECORD_TYPES: RecordType[] = [
  'profile',
  'targets',
  'diary_entry',
  'water_log',
  'weight_entry',
  'workout',
];

// The workout log writes on every keystroke. A debounce would not do: Android
// suspends its timer when the user leaves the app right after logging.
const THROTTLE_INTERVAL_MS = 1000;

/** Reschedules reminders whenever one of their inputs changes, and cancels them on sign-out. */
export function useReminderScheduling(): void {
  const { dependencies, sessionManager } = useAppRuntime();
  const { storage } = useUser();
  const [settings] = useSetting(storage.settings, REMINDER_SETTINGS);
  const deviceTimeZone = useSyncExternalStore(
    dependencies.clock.subscribe,
    dependencies.clock.getTimeZone,
  );

  useEffect(() => {
    function updateReminders(): void {
      void rescheduleReminders(
        dependencies,
        sessionManager.getState().user?.storage ?? null,
      );
    }
    void rescheduleReminders(dependencies, storage, { isRestoring: true });
    const throttledUpdate = throttle(updateReminders, THROTTLE_INTERVAL_MS);
    const subscriptions = [
      dependencies.subscribeToResume(updateReminders),
      sessionManager.subscribe(updateReminders),
      storage.records.changes.subscribe(({ types }) => {
        if (RELEVANT_RECORD_TYPES.some(type => types.has(type))) {
          throttledUpdate();
        }
      }),
    ];
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      throttledUpdate.cancel();
    };
  }, [dependencies, deviceTimeZone, sessionManager, settings, storage]);
}
