import type { Notifications } from '../types/notifications.type';

export function createNotifications(): Notifications {
  return {};
}
