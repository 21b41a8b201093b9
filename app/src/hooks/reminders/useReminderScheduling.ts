import type { RecordType } from '@sorrel/domain';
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
    const subscriptions = [
      dependencies.subscribeToResume(updateReminders),
      sessionManager.subscribe(updateReminders),
      storage.records.changes.subscribe(({ types }) => {
        if (RELEVANT_RECORD_TYPES.some(type => types.has(type))) {
          updateReminders();
        }
      }),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [dependencies, deviceTimeZone, sessionManager, settings, storage]);
}
