import { pick } from 'es-toolkit';
import type { FakeHealthConnectClient } from '../standIns/FakeHealthConnectClient';

const STORAGE_KEY = 'healthConnect';

/** Keeps records and permissions across a reload, as Health Connect does across an app restart. */
export function persistHealthConnect(client: FakeHealthConnectClient): void {
  const { datastore, ...permissions } = JSON.parse(
    localStorage.getItem(STORAGE_KEY) ?? '{}',
  );
  Object.assign(client, permissions);
  Object.assign(client.datastore, datastore);

  window.addEventListener('pagehide', () =>
    localStorage.setItem(
      STORAGE_KEY,
      JSON.stringify(
        pick(client, ['datastore', 'grantedPermissions', 'firstGrantMs']),
      ),
    ),
  );
}
