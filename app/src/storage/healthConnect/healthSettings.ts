import {
  DEFAULT_HEALTH_SYNC,
  type HealthSync,
  type HealthToggle,
} from '@sorrel/domain';
import { v4 as createUuid } from 'uuid';
import type { UserStorage } from '../openStorage';
import type { Setting } from '../SettingsStore';

const INSTALLATION_ID: Setting<string | null> = {
  key: 'installationId',
  defaultValue: null,
};

/** The toggles that were switched off because their permission was denied or revoked. */
export const DENIED_HEALTH_TOGGLES: Setting<HealthToggle[]> = {
  key: 'deniedHealthToggles',
  defaultValue: [],
};

/** When the latest successful sync ended, also one that found no change. */
export const LAST_HEALTH_SYNC_MS: Setting<number | null> = {
  key: 'lastHealthSyncMs',
  defaultValue: null,
};

/** Returns this phone's switches. */
export function getHealthSync({ records, settings }: UserStorage): HealthSync {
  const id = settings.getValue(INSTALLATION_ID);
  const record = id === null ? null : records.getRecord('health_sync', id);
  return record ?? DEFAULT_HEALTH_SYNC;
}

export function updateHealthSync(
  storage: UserStorage,
  fields: Partial<HealthSync>,
): void {
  const id = storage.settings.getValue(INSTALLATION_ID) ?? createUuid();
  storage.settings.setValue(INSTALLATION_ID, id);
  storage.records.writeRecords([
    { type: 'health_sync', id, data: { ...getHealthSync(storage), ...fields } },
  ]);
}

export function saveHealthToggle(
  storage: UserStorage,
  { dataType, direction }: HealthToggle,
  isOn: boolean,
): void {
  updateHealthSync(storage, {
    [direction]: { ...getHealthSync(storage)[direction], [dataType]: isOn },
  });
}
