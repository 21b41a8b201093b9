import { range } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { subscribeUser } from '../../test/billing.ts';
import {
  getRemainingScanCount,
  postScan,
  runScan,
  startScan,
  WAIT_OPTIONS,
  waitForScan,
} from '../../test/scans.ts';
import { startTestServer } from '../../test/testServer.ts';
import { JobsService } from '../jobs/jobs.service.ts';
import { RecognitionService } from './recognition.service.ts';
import { ScansService } from './scans.service.ts';

const server = await startTestServer({
  environment: { INFERENCE_CONCURRENCY: '1' },
});
const scansService = server.app.get(ScansService);
let user;

beforeEach(async () => {
  server.mealRecognizer.configure({});
  user = await server.createUser();
});

afterEach(async () => {
  await abortRecognitions();
  vi.restoreAllMocks();
});

function abortRecognitions() {
  return server.app.get(RecognitionService).beforeApplicationShutdown();
}

function blockRecognizer() {
  server.mealRecognizer.configure({ delayMs: 60_000 });
}

async function readScan(scanId) {
  const response = await user.api.get(`/scans/${scanId}`).expect(200);
  return response.body;
}

async function createUnreadResult() {
  const scanId = await startScan(user);
  await vi.waitUntil(
    () =>
      server.database.queryOptional(
        `SELECT id FROM photo_scans WHERE id = $1 AND state = 'ready'`,
        [scanId],
      ),
    WAIT_OPTIONS,
  );
  return scanId;
}

describe('states', () => {
  it('is recognising until the recognizer answers', async () => {
    blockRecognizer();

    expect(await readScan(await startScan(user))).toMatchObject({
      state: 'recognising',
      items: [],
      finishedAt: null,
    });
  });

  it('is ready with the recognized items', async () => {
    expect(await runScan(user)).toMatchObject({
      state: 'ready',
      items: [
        {
          name: 'Chicken breast',
          grams: 120,
          kcal: 192,
          protein: 36,
          carbs: 0,
          fat: 4.8,
        },
        { name: 'White rice' },
        { name: 'Broccoli' },
      ],
    });
  });

  it('is ready without items when the photo shows no food', async () => {
    server.mealRecognizer.configure({ result: 'noFood' });

    expect(await runScan(user)).toMatchObject({ state: 'ready', items: [] });
  });

  it('is failed when the recognizer fails', async () => {
    server.mealRecognizer.configure({ result: 'failure' });

    expect((await runScan(user)).state).toBe('failed');
  });

  it('is timed out after 25 s when no process runs it', async () => {
    const scanId = await scansService.createScan(user.userId);
    server.clock.advanceBy({ seconds: 25 });

    expect((await readScan(scanId)).state).toBe('timed_out');
  });

  it('is timed out when the server shuts down', async () => {
    blockRecognizer();
    const scanId = await startScan(user);
    await abortRecognitions();

    expect((await readScan(scanId)).state).toBe('timed_out');
  });

  it('discards a result that arrives after 25 s', async () => {
    const scanId = await scansService.createScan(user.userId);
    server.clock.advanceBy({ seconds: 25 });
    await scansService.finishScan(user.userId, scanId, {
      state: 'ready',
      items: [],
    });

    expect((await readScan(scanId)).state).toBe('timed_out');
  });

  it('returns a result that is first read after four minutes', async () => {
    const scanId = await createUnreadResult();
    server.clock.advanceBy({ minutes: 4 });

    expect((await readScan(scanId)).items).toHaveLength(3);
  });

  it('withholds a result whose reservation expired unread', async () => {
    const scanId = await createUnreadResult();
    server.clock.advanceBy({ minutes: 5 });

    expect(await readScan(scanId)).toMatchObject({
      state: 'timed_out',
      items: [],
    });
  });

  it('is confirmed after a confirmation', async () => {
    const { id } = await runScan(user);
    await user.api.post(`/scans/${id}/confirmation`).expect(204);

    expect((await readScan(id)).state).toBe('confirmed');
  });

  it('refuses to confirm a running scan', async () => {
    blockRecognizer();
    const scanId = await startScan(user);
    const response = await user.api.post(`/scans/${scanId}/confirmation`);

    expect(response.body.code).toBe('scan_not_ready');
  });

  it('is deleted after a day', async () => {
    const { id } = await runScan(user);
    server.clock.advanceBy({ hours: 25 });
    await server.app.get(JobsService).runDueJobs();

    expect((await user.api.get(`/scans/${id}`)).status).toBe(404);
  });
});

describe('quota', () => {
  it('accepts three of ten parallel scans', async () => {
    const responses = await Promise.all(range(10).map(() => postScan(user)));

    expect(responses.map(response => response.status).sort()).toEqual([
      ...Array(3).fill(201),
      ...Array(7).fill(402),
    ]);
  });

  it('counts a result once, however often it is read', async () => {
    const { id } = await runScan(user);
    await waitForScan(user, id);
    server.clock.advanceBy({ hours: 1 });

    expect(await getRemainingScanCount(user)).toBe(2);
  });

  it.each(['failure', 'noFood'])(
    'does not count the result %s',
    async result => {
      server.mealRecognizer.configure({ result });
      await runScan(user);

      expect(await getRemainingScanCount(user)).toBe(3);
    },
  );

  it('does not count a scan that timed out', async () => {
    blockRecognizer();
    await startScan(user);
    server.clock.advanceBy({ seconds: 25 });

    expect(await getRemainingScanCount(user)).toBe(3);
  });

  it('does not count a scan canceled before its result is read', async () => {
    await user.api.delete(`/scans/${await createUnreadResult()}`).expect(204);

    expect(await getRemainingScanCount(user)).toBe(3);
  });

  it('counts a scan canceled after its result is read', async () => {
    const { id } = await runScan(user);
    await user.api.delete(`/scans/${id}`).expect(204);

    expect(await getRemainingScanCount(user)).toBe(2);
  });

  it('accepts a fourth scan after a purchase', async () => {
    await Promise.all(range(3).map(() => runScan(user)));
    await subscribeUser(user);

    expect((await runScan(user)).state).toBe('ready');
  });
});

it('aborts the recognizer when the scan is canceled', async () => {
  blockRecognizer();
  const recognizeMeal = vi.spyOn(server.mealRecognizer, 'recognizeMeal');
  await user.api.delete(`/scans/${await startScan(user)}`).expect(204);

  expect(recognizeMeal.mock.lastCall[0].signal.aborted).toBe(true);
});

it('refuses a ninth running scan per inference slot', async () => {
  blockRecognizer();
  await subscribeUser(user);
  await Promise.all(range(8).map(() => startScan(user)));

  expect((await postScan(user)).body).toMatchObject({
    statusCode: 503,
    code: 'recognition_busy',
  });
});

it.each([
  ['get', ''],
  ['delete', ''],
  ['post', '/confirmation'],
])(
  'responds with 404 to %s /scans/:id%s by another user',
  async (method, suffix) => {
    const { id } = await runScan(user);
    const otherUser = await server.createUser();

    expect((await otherUser.api[method](`/scans/${id}${suffix}`)).status).toBe(
      404,
    );
  },
);
