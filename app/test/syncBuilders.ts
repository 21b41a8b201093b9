import { buildWaterLog } from '@sorrel/domain/test';

export function buildWaterWrite(id = 'w1', overrides = {}) {
  return { type: 'water_log', id, data: buildWaterLog(overrides) };
}

export function buildSyncResponse(overrides = {}) {
  return {
    records: [],
    rejected: [],
    cursor: 1,
    epoch: 'first',
    hasMore: false,
    ...overrides,
  };
}

/** A promise that the test settles, for a response that is still on its way. */
export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) =>
    Object.assign(deferred, { resolve, reject }),
  );
  return deferred;
}
