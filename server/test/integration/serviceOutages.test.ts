import { noop } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createDevConfig } from '../../dev/devConfig.ts';
import { createProductionDependencies } from '../../src/dependencies.ts';
import { getRemainingScanCount, runScan } from '../scans.ts';
import { createTestDatabase, startTestServer } from '../testServer.ts';
import { pushWaterLog, startTcpServer } from './faults.ts';

const closeSocket = socket => socket.destroy();
let handleSmtpSocket;

const environment = {
  DATABASE_URL: await createTestDatabase(),
  SMTP_URL: `smtp://${await startTcpServer(socket => handleSmtpSocket(socket))}`,
  INFERENCE_URL: `http://${await startTcpServer(socket => socket.once('data', () => closeSocket(socket)))}/v1`,
};
const { mealRecognizer, coachModel } = createProductionDependencies(
  createDevConfig(environment),
);
const server = await startTestServer({
  environment,
  mealRecognizer,
  coachModel,
});

async function requestCode() {
  return server.api
    .post('/auth/email-codes')
    .send({ email: 'alex@example.test' });
}

describe('the SMTP server', () => {
  it.each([
    ['closes the connection', closeSocket],
    ['never answers', noop],
  ])(
    'causes mail_unavailable when it %s',
    async (_description, handleSocket) => {
      handleSmtpSocket = handleSocket;

      expect((await requestCode()).body).toMatchObject({
        statusCode: 503,
        code: 'mail_unavailable',
      });
    },
  );

  it('does not hold up a sync while it is unresponsive', async () => {
    const user = await server.createUser();
    const smtpConnection = new Promise(resolve => (handleSmtpSocket = resolve));
    const codeRequest = requestCode();
    const socket = await smtpConnection;

    const { status } = await pushWaterLog(user, 'w1');
    closeSocket(socket);
    await codeRequest;

    expect(status).toBe(200);
  });
});

describe('with the inference server down', () => {
  it('fails a scan without using quota', async () => {
    const user = await server.createUser();

    const { state } = await runScan(user);

    expect([state, await getRemainingScanCount(user)]).toEqual(['failed', 3]);
  });

  it("returns the coach's standard session", async () => {
    const user = await server.createUser();

    const response = await user.api.post('/coach').send({
      goal: 'strength',
      equipment: [],
      minutes: 40,
      level: 'beginner',
    });

    expect(response.body.isStandard).toBe(true);
  });

  it('stays healthy', async () => {
    await runScan(await server.createUser());

    expect((await server.api.get('/health')).status).toBe(200);
  });
});
