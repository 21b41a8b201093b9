import { type Session, sessionSchema } from '@sorrel/domain';
import type { SecureStorage } from '../types/device.type';

const SESSION_KEY = 'session';

/** An unreadable Keystore entry counts as signed out, so that signing in again reaches the unsynced records. */
export async function loadSession(
  secureStorage: SecureStorage,
): Promise<Session | null> {
  try {
    const json = await secureStorage.getItem(SESSION_KEY);
    return json === null ? null : sessionSchema.parse(JSON.parse(json));
  } catch {
    // The error is not logged, because a parser's message can quote the token.
    console.warn('the stored session is unreadable');
    return null;
  }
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
