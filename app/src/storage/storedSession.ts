import { type Session, sessionSchema } from '@sorrel/domain';
import type { SecureStorage } from '../types/device.type';

const SESSION_KEY = 'session';

export async function loadSession(
  secureStorage: SecureStorage,
): Promise<Session | null> {
  const json = await secureStorage.getItem(SESSION_KEY);
  return json === null ? null : sessionSchema.parse(JSON.parse(json));
}

export function saveSession(
  secureStorage: SecureStorage,
  session: Session,
): Promise<void> {
  return secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
}

export function removeSession(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.removeItem(SESSION_KEY);
}
