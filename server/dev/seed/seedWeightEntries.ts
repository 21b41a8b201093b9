import { type RecordWrite, roundTo } from '@sorrel/domain';
import { getPseudorandom, type SeedContext } from './seedContext.ts';
import { START_WEIGHT_KG } from './seedProfile.ts';
import { storeRecords } from './storeRecords.ts';

const DAILY_LOSS_KG = 0.05;
const SKIP_PROBABILITY = 0.18;

export async function seedWeightEntries({
  app,
  userId,
  dates,
}: SeedContext): Promise<void> {
  const records = dates
    .map((date, index): RecordWrite => {
      const noiseKg = getPseudorandom(index * 3) - 0.5;
      return {
        type: 'weight_entry',
        id: date,
        data: {
          date,
          kg: roundTo(START_WEIGHT_KG - index * DAILY_LOSS_KG + noiseKg, 1),
          origin: 'manual',
        },
      };
    })
    .filter((_, index) => getPseudorandom(index * 7) > SKIP_PROBABILITY);
  await storeRecords(app, userId, records);
}
