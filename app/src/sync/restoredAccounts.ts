import type { Session } from '@sorrel/domain';
import { omit } from 'es-toolkit';
import {
  eraseUserStorage,
  openDeviceSettings,
  openUserStorage,
} from '../storage/openStorage';
import type { Setting } from '../storage/SettingsStore';
import type { AppDependencies } from '../types/dependencies.type';

/** The accounts whose session ended because the server was restored from a backup. */
const USER_IDS_BY_EMAIL: Setting<Record<string, string>> = {
  key: 'restoredUserIdsByEmail',
  defaultValue: {},
};

export async function saveRestoredAccount(
  dependencies: AppDependencies,
  { email, userId }: Session,
): Promise<void> {
  const settings = await openDeviceSettings(dependencies);
  settings.setValue(USER_IDS_BY_EMAIL, {
    ...settings.getValue(USER_IDS_BY_EMAIL),
    [email]: userId,
  });
}

/** An account that is newer than the backup gets a new user id at its next sign-in. Its records move there. */
export async function recoverRestoredAccount(
  dependencies: AppDependencies,
  { email, userId }: Session,
): Promise<void> {
  const settings = await openDeviceSettings(dependencies);
  const userIdsByEmail = settings.getValue(USER_IDS_BY_EMAIL);
  const previousUserId = userIdsByEmail[email];
  if (previousUserId === undefined) {
    return;
  }
  if (previousUserId !== userId) {
    const previousStorage = await openUserStorage(dependencies, previousUserId);
    const storage = await openUserStorage(dependencies, userId);
    storage.sync.copyRecordsFrom(previousStorage.sync);
    eraseUserStorage(previousStorage);
  }
  settings.setValue(USER_IDS_BY_EMAIL, omit(userIdsByEmail, [email]));
}
