import { randomUUID } from 'node:crypto';
import {
  addDays,
  calculateTargets,
  CONSENT_VERSION,
  getInstantMs,
  PROFILE_ID,
  profileSchema,
  type RecordWrite,
} from '@sorrel/domain';
import {
  getPseudorandom,
  HISTORY_DAY_COUNT,
  type SeedContext,
} from './seedContext.ts';
import { storeRecords } from './storeRecords.ts';

export const START_WEIGHT_KG = 80.6;
const WATER_TIMES = ['07:00', '09:30', '12:15', '14:40', '17:10', '19:45'];

export async function seedProfile({
  app,
  userId,
  timeZone,
  today,
}: SeedContext): Promise<void> {
  const startDate = addDays(today, 1 - HISTORY_DAY_COUNT);
  const profile = profileSchema.parse({
    displayName: 'Alex Lind',
    sex: 'male',
    birthDate: addDays(today, -11_150),
    heightCm: 180,
    goal: 'lose',
    weeklyRateKg: 0.25,
    goalWeightKg: 76,
    activityLevel: 'light',
    timeZone,
    consent: {
      version: CONSENT_VERSION,
      at: new Date(startDate).toISOString(),
    },
  });
  await storeRecords(app, userId, [
    { type: 'profile', id: PROFILE_ID, data: profile },
    {
      type: 'targets',
      id: startDate,
      data: calculateTargets(
        { ...profile, weightKg: START_WEIGHT_KG },
        startDate,
      ),
    },
  ]);
}

export async function seedWaterLogs({
  app,
  userId,
  timeZone,
  dates,
}: SeedContext): Promise<void> {
  const records = dates
    .flatMap(date =>
      WATER_TIMES.map(time => ({
        date,
        atMs: getInstantMs(date, time, timeZone),
      })),
    )
    .filter(({ atMs }) => atMs <= Date.now())
    .map(({ date, atMs }, index): RecordWrite => ({
      type: 'water_log',
      id: randomUUID(),
      data: {
        date,
        ml: getPseudorandom(index) < 0.35 ? 500 : 250,
        at: new Date(atMs).toISOString(),
      },
    }));
  await storeRecords(app, userId, records);
}
