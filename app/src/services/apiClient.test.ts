import { AxiosError } from 'axios';
import { noop } from 'es-toolkit';
import {
  buildErrorResponse,
  FakeResponse,
  FakeServer,
} from '../../test/FakeServer';
import { createApiClient } from './apiClient';

function sendRequest(handleRequest, onUnauthorized = noop) {
  const server = new FakeServer({ 'GET /me': handleRequest });
  return createApiClient(
    { httpAdapter: server.adapter, getLocale: () => 'en-GB' },
    { token: 'test-token', onUnauthorized },
  ).get('/me');
}

function buildPortalPage(status) {
  return new FakeResponse(
    status,
    '<h1>Hotel Wi-Fi</h1>',
    'text/html; charset=utf-8',
  );
}

it.each([200, 401, 511])(
  "counts a captive portal's page with status %i as offline",
  async status => {
    await expect(
      sendRequest(() => buildPortalPage(status)),
    ).rejects.toMatchObject({ code: 'offline' });
  },
);

it("keeps the session after a captive portal's 401", async () => {
  const onUnauthorized = jest.fn();

  await sendRequest(() => buildPortalPage(401), onUnauthorized).catch(noop);

  expect(onUnauthorized).not.toHaveBeenCalled();
});

it('counts a timeout as offline', async () => {
  const timeoutError = new AxiosError(
    'timeout exceeded',
    AxiosError.ECONNABORTED,
  );

  await expect(
    sendRequest(() => Promise.reject(timeoutError)),
  ).rejects.toMatchObject({ code: 'offline' });
});

it("passes on the server's error code", async () => {
  await expect(
    sendRequest(() => buildErrorResponse(402, 'quota_exceeded')),
  ).rejects.toMatchObject({ code: 'quota_exceeded', statusCode: 402 });
});
