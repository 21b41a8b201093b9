import { addDays, MAX_SYNC_CHANGE_COUNT } from '@sorrel/domain';
import { buildWeightEntry } from '@sorrel/domain/test';
import {
  createAccount,
  getToday,
  openHome,
  pressControl,
  pushRecords,
} from './test.ts';

/** One record a day, ending today. */
export function buildWeightRecords(weightsKg, overrides = {}) {
  return weightsKg.map((kg, index) => {
    const date = addDays(getToday(), index + 1 - weightsKg.length);
    return {
      type: 'weight_entry',
      id: date,
      data: buildWeightEntry({ date, kg, ...overrides }),
    };
  });
}

export async function openWeight(page, { profile, records = [] } = {}) {
  const account = await createAccount({ profile });
  for (let index = 0; index < records.length; index += MAX_SYNC_CHANGE_COUNT) {
    await pushRecords(
      account,
      records.slice(index, index + MAX_SYNC_CHANGE_COUNT),
    );
  }
  await openHome(page, account);
  await pressControl(page, /^Weight trend/);
}
