import type { INestApplication } from '@nestjs/common';
import { Router } from 'express';
import { z } from 'zod';
import { signInDemoAccount } from './seed/demoAccounts.ts';
import type { SmtpInbox } from './smtpInbox.ts';
import type { StandIns } from './standIns/createStandIns.ts';
import { createCoachModelRouter } from './standIns/FakeCoachModel.ts';
import { createMealRecognizerRouter } from './standIns/FakeMealRecognizer.ts';
import { createPlayClientRouter } from './standIns/FakePlayClient.ts';

/** The routes under `/dev` that the preview's panel and the browser tests call. */
export function createDevRouter(
  app: INestApplication,
  inbox: SmtpInbox,
  standIns: StandIns,
): Router {
  const router = Router();

  router.post('/sessions', async (request, response) => {
    const { account } = z
      .object({ account: z.string().regex(/^[a-z\d-]+$/) })
      .parse(request.body);
    response.json(await signInDemoAccount(app, account));
  });

  router.get('/email-codes/latest', (request, response) => {
    const { email } = z
      .object({ email: z.string().optional() })
      .parse(request.query);
    response.json(inbox.findLatestCode(email) ?? null);
  });

  router.use('/coach', createCoachModelRouter(standIns.coachModel));
  router.use(
    '/recognizer',
    createMealRecognizerRouter(standIns.mealRecognizer),
  );
  router.use('/play', createPlayClientRouter(standIns.playClient));
  return router;
}
