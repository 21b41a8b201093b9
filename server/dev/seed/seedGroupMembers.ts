import { randomUUID } from 'node:crypto';
import {
  addDays,
  diaryEntrySchema,
  getInstantMs,
  type LocalDate,
  PROFILE_ID,
  profileSchema,
  type RecordWrite,
  type ShareFlags,
  weightEntrySchema,
  workoutSchema,
} from '@sorrel/domain';
import { range } from 'es-toolkit';
import { UsersRepository } from '../../src/users/users.repository.ts';
import type { SeedContext } from './seedContext.ts';
import { storeRecords } from './storeRecords.ts';

type DemoMember = {
  displayName: string;
  shareFlags: ShareFlags;
  streakDayCount: number;
  workout: {
    title: string;
    time: string;
    durationMin: number;
    intervalDays: number;
  };
};

const HISTORY_DAY_COUNT = 21;

export const DEMO_MEMBERS: DemoMember[] = [
  {
    displayName: 'Mika Koski',
    shareFlags: { workouts: true, streak: true, weight: false },
    streakDayCount: 19,
    workout: {
      title: 'Lower body',
      time: '06:10',
      durationMin: 52,
      intervalDays: 2,
    },
  },
  {
    displayName: 'Sam Rossi',
    shareFlags: { workouts: true, streak: true, weight: true },
    streakDayCount: 14,
    workout: {
      title: 'Evening run',
      time: '18:30',
      durationMin: 38,
      intervalDays: 4,
    },
  },
  {
    displayName: 'Noor Haddad',
    shareFlags: { workouts: true, streak: true, weight: false },
    streakDayCount: 12,
    workout: {
      title: 'Swimming',
      time: '12:15',
      durationMin: 45,
      intervalDays: 5,
    },
  },
];

function buildDayRecords(
  member: DemoMember,
  date: LocalDate,
  daysAgo: number,
  timeZone: string,
): RecordWrite[] {
  const at = new Date(getInstantMs(date, '06:45', timeZone)).toISOString();
  const startedAtMs = getInstantMs(date, member.workout.time, timeZone);
  const records: RecordWrite[] = [
    {
      type: 'weight_entry',
      id: date,
      data: weightEntrySchema.parse({
        date,
        kg: 70 + daysAgo / 10,
        origin: 'manual',
      }),
    },
  ];
  if (daysAgo < member.streakDayCount) {
    const entry = {
      date,
      meal: 'breakfast',
      name: 'Porridge',
      kcal: 320,
      protein: 12,
      carbs: 48,
      fat: 8,
      origin: 'manual',
      createdAt: at,
    };
    records.push({
      type: 'diary_entry',
      id: randomUUID(),
      data: diaryEntrySchema.parse(entry),
    });
  }
  if (daysAgo % member.workout.intervalDays === 0 && startedAtMs < Date.now()) {
    const workout = {
      ...member.workout,
      date,
      state: 'done',
      exercises: [],
      kcalBurned: 300,
      origin: 'manual',
      startedAt: new Date(startedAtMs).toISOString(),
    };
    records.push({
      type: 'workout',
      id: randomUUID(),
      data: workoutSchema.parse(workout),
    });
  }
  return records;
}

/** Creates a user with three weeks of logs, and returns its id. */
export async function seedGroupMember(
  { app, timeZone, today }: SeedContext,
  member: DemoMember,
): Promise<string> {
  const userId = await app
    .get(UsersRepository)
    .findOrCreateUserId(`${randomUUID()}@sorrel.test`, new Date());
  const profile = profileSchema.parse({
    displayName: member.displayName,
    sex: 'female',
    birthDate: '1992-04-12',
    heightCm: 170,
    goal: 'keep',
    weeklyRateKg: 0,
    activityLevel: 'light',
    timeZone,
  });
  await storeRecords(app, userId, [
    { type: 'profile', id: PROFILE_ID, data: profile },
    ...range(HISTORY_DAY_COUNT).flatMap(daysAgo =>
      buildDayRecords(member, addDays(today, -daysAgo), daysAgo, timeZone),
    ),
  ]);
  return userId;
}
