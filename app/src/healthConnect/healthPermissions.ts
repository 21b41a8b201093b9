import {
  HEALTH_TOGGLES,
  type HealthDataType,
  type HealthDirection,
  type HealthToggle,
} from '@sorrel/domain';
import { isEqual, unionWith } from 'es-toolkit';
import {
  DENIED_HEALTH_TOGGLES,
  getHealthSync,
  saveHealthToggle,
} from '../storage/healthConnect/healthSettings';
import type { UserStorage } from '../storage/openStorage';
import type { HealthConnectClient } from '../types/healthConnect.type';

// Each name must also be declared in AndroidManifest.xml.
const PERMISSION_NAMES: Record<
  HealthDataType,
  Record<HealthDirection, string[]>
> = {
  weight: { read: ['READ_WEIGHT'], write: ['WRITE_WEIGHT'] },
  workouts: {
    read: [
      'READ_EXERCISE',
      'READ_ACTIVE_CALORIES_BURNED',
      'READ_TOTAL_CALORIES_BURNED',
    ],
    write: ['WRITE_EXERCISE', 'WRITE_ACTIVE_CALORIES_BURNED'],
  },
  nutrition: { read: ['READ_NUTRITION'], write: ['WRITE_NUTRITION'] },
};

export function listPermissions({
  dataType,
  direction,
}: HealthToggle): string[] {
  return PERMISSION_NAMES[dataType][direction].map(
    name => `android.permission.health.${name}`,
  );
}

function isPermitted(
  toggle: HealthToggle,
  grantedPermissions: string[],
): boolean {
  return listPermissions(toggle).every(permission =>
    grantedPermissions.includes(permission),
  );
}

/** Of `toggles` and the toggles denied earlier, remembers those that are still not permitted. */
function updateDeniedToggles(
  { settings }: UserStorage,
  toggles: HealthToggle[],
  grantedPermissions: string[],
): void {
  const previousToggles = settings.getValue(DENIED_HEALTH_TOGGLES);
  const deniedToggles = unionWith(previousToggles, toggles, isEqual).filter(
    toggle => !isPermitted(toggle, grantedPermissions),
  );
  if (!isEqual(deniedToggles, previousToggles)) {
    settings.setValue(DENIED_HEALTH_TOGGLES, deniedToggles);
  }
}

/** Requests the permissions of `toggle` alone, and switches it on only when all of them are granted. */
export async function requestToggle(
  client: HealthConnectClient,
  storage: UserStorage,
  toggle: HealthToggle,
): Promise<void> {
  if (!isPermitted(toggle, await client.getGrantedPermissions())) {
    await client.requestPermissions(listPermissions(toggle));
  }
  const grantedPermissions = await client.getGrantedPermissions();
  updateDeniedToggles(storage, [toggle], grantedPermissions);
  if (isPermitted(toggle, grantedPermissions)) {
    saveHealthToggle(storage, toggle, true);
  }
}

export function disableRevokedToggles(
  storage: UserStorage,
  grantedPermissions: string[],
): void {
  const healthSync = getHealthSync(storage);
  const revokedToggles = HEALTH_TOGGLES.filter(
    toggle =>
      healthSync[toggle.direction][toggle.dataType] &&
      !isPermitted(toggle, grantedPermissions),
  );
  revokedToggles.forEach(toggle => saveHealthToggle(storage, toggle, false));
  updateDeniedToggles(storage, revokedToggles, grantedPermissions);
}
