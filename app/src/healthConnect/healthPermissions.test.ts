import { readFileSync } from 'node:fs';
import { HEALTH_TOGGLES } from '@sorrel/domain';
import { createHealthSyncPhone } from '../../test/healthSyncPhone';
import {
  DENIED_HEALTH_TOGGLES,
  getHealthSync,
} from '../storage/healthConnect/healthSettings';
import { listPermissions, requestToggle } from './healthPermissions';

const READ_WEIGHT = { dataType: 'weight', direction: 'read' };
const READ_WORKOUTS = { dataType: 'workouts', direction: 'read' };

it('requests exactly the health permissions that the manifest declares', () => {
  const manifest = readFileSync(
    require.resolve('../../android/app/src/main/AndroidManifest.xml'),
    'utf8',
  );

  expect(new Set(HEALTH_TOGGLES.flatMap(listPermissions))).toEqual(
    new Set(manifest.match(/android\.permission\.health\.\w+/g)),
  );
});

it('requests only the permission of the toggle', async () => {
  const { client, storage } = await createHealthSyncPhone({});
  await requestToggle(client, storage, READ_WEIGHT);

  expect(client.permissionRequests.flat()).toEqual([
    'android.permission.health.READ_WEIGHT',
  ]);
});

it('shows no dialog for a permission that is already granted', async () => {
  const { client, storage } = await createHealthSyncPhone({});
  client.grantedPermissions = listPermissions(READ_WEIGHT);
  await requestToggle(client, storage, READ_WEIGHT);

  expect(client.permissionRequests.flat()).toEqual([]);
});

it('leaves a toggle off when only some of its permissions are granted', async () => {
  const { client, storage } = await createHealthSyncPhone({});
  client.denyPermissions([
    'android.permission.health.READ_ACTIVE_CALORIES_BURNED',
  ]);
  await requestToggle(client, storage, READ_WORKOUTS);

  expect(getHealthSync(storage).read.workouts).toBe(false);
});

it('switches off only the toggle whose permission was revoked', async () => {
  const phone = await createHealthSyncPhone({ read: ['weight', 'workouts'] });
  phone.client.denyPermissions(listPermissions(READ_WEIGHT));
  await phone.runSync();

  expect(getHealthSync(phone.storage).read).toEqual({
    weight: false,
    workouts: true,
    nutrition: false,
  });
});

it('forgets a denial once the permission is granted', async () => {
  const { client, storage } = await createHealthSyncPhone({});
  client.denyPermissions(listPermissions(READ_WEIGHT));
  await requestToggle(client, storage, READ_WEIGHT);
  client.deniedPermissions = [];
  await requestToggle(client, storage, READ_WEIGHT);

  expect(storage.settings.getValue(DENIED_HEALTH_TOGGLES)).toEqual([]);
});
