import type { INestApplication } from '@nestjs/common';
import { addDays, getLocalDate, listDates, type Session } from '@sorrel/domain';
import { SignInService } from '../../src/auth/signIn.service.ts';
import { Database } from '../../src/database/database.ts';
import { LedgerRepository } from '../../src/sync/ledger.repository.ts';
import { HISTORY_DAY_COUNT, type SeedContext } from './seedContext.ts';
import { seedDiary } from './seedDiary.ts';
import { seedGroup } from './seedGroup.ts';
import { seedProfile, seedWaterLogs } from './seedProfile.ts';
import { seedWeightEntries } from './seedWeightEntries.ts';
import { seedWorkouts } from './seedWorkouts.ts';

async function seedHistory(
  app: INestApplication,
  account: string,
  userId: string,
): Promise<void> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const today = getLocalDate(Date.now(), timeZone);
  const dates = listDates({
    start: addDays(today, 1 - HISTORY_DAY_COUNT),
    end: today,
  });
  const context: SeedContext = { app, account, userId, timeZone, today, dates };

  await seedProfile(context);
  await seedWaterLogs(context);
  await seedWeightEntries(context);
  await seedDiary(context);
  await seedWorkouts(context);
  await seedGroup(context);
}

/**
 * Signs in `<account>@sorrel.test` without a code. A name that starts with `demo`
 * gets six weeks of history on first use; any other name starts empty.
 */
export function signInDemoAccount(
  app: INestApplication,
  account: string,
): Promise<Session> {
  return app.get(Database).runInTransaction(async () => {
    const session = await app
      .get(SignInService)
      .createSession(`${account}@sorrel.test`);
    const { version } = await app
      .get(LedgerRepository)
      .lockLedger(session.userId);
    if (account.startsWith('demo') && version === 0) {
      await seedHistory(app, account, session.userId);
    }
    return session;
  });
}
