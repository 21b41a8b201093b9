import { randomUUID } from 'node:crypto';
import { test as baseTest, expect } from '@playwright/test';
import { getLocalDate } from '@sorrel/domain';
import { buildProfile, buildTargets } from '@sorrel/domain/test';
import { SERVER_URL, TIME_ZONE } from './environment.ts';

export { expect };

/** Playwright's `test`, failing on any uncaught error in the page. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.stack));
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

export function getToday() {
  return getLocalDate(Date.now(), TIME_ZONE);
}

/** Calls the real server and returns the JSON reply, or `null` for a 204. */
export async function callServer(method, path, { token, body } = {}) {
  const response = await fetch(`${SERVER_URL}${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(
      `${method} ${path} returned ${response.status}: ${await response.text()}`,
    );
  }
  return response.status === 204 ? null : response.json();
}

async function createNamedAccount(prefix) {
  const name = `${prefix}-${randomUUID()}`;
  return {
    name,
    ...(await callServer('POST', '/dev/sessions', { body: { account: name } })),
  };
}

/** An account that has not been through onboarding. */
export function createEmptyAccount() {
  return createNamedAccount('empty');
}

/** An account of its own with the six-week demo history. */
export function createDemoAccount() {
  return createNamedAccount('demo');
}

export async function pushRecords({ token }, records) {
  const changes = records.map(record => ({
    updatedAt: Date.now(),
    id: randomUUID(),
    ...record,
  }));
  const { rejected } = await callServer('POST', '/sync', {
    token,
    body: { cursor: 0, changes },
  });
  expect(rejected).toEqual([]);
}

/** The data of the account's records of one type, as the server has them. */
export async function pullRecords({ token }, type) {
  const { records } = await callServer('POST', '/sync', {
    token,
    body: { cursor: 0, changes: [] },
  });
  return records
    .filter(record => record.type === type && record.data)
    .map(record => record.data);
}

/** An onboarded account with a 2136 kcal target and the given `{ type, id?, data }` records. */
export async function createAccount({ profile, records = [] } = {}) {
  const account = await createEmptyAccount();
  await pushRecords(account, [
    { type: 'profile', id: 'profile', data: buildProfile(profile) },
    { type: 'targets', id: '2026-01-01', data: buildTargets() },
    ...records,
  ]);
  return account;
}

export async function openHome(page, account) {
  await page.goto(`/?account=${account.name}`);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible({
    timeout: 45_000,
  });
}

/** Matches a string exactly. Of several matches it takes the last, which is in the frontmost sheet. */
export function pressControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).last().click();
}

export function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).last().fill(text);
}

export function setOnline(page, isOnline) {
  return page.evaluate(
    value => window.standIns.connectivity.setOnline(value),
    isOnline,
  );
}
