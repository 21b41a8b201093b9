import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { buildErrorResponse, FakeResponse } from '../../../test/FakeServer';
import {
  advanceClock,
  fillField,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { buildSyncResponse } from '../../../test/syncBuilders';

async function syncWaterLog(handleSync) {
  const { server } = await renderApp();
  server.handlers['POST /sync'] = handleSync;
  await pressControl('Add 250 ml');
  await advanceClock({ seconds: 1 });
}

it('shows an error and keeps the form after a failed SQLite write', async () => {
  jest.spyOn(console, 'warn').mockImplementation(noop);
  const { storage } = await renderApp();
  await pressControl(/^Water/);
  await fillField('Another amount', '400');
  storage.database.execute('PRAGMA query_only = true');

  await pressControl('Add');

  expect(screen.getByText(/^That couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('400')).toBeOnTheScreen();
});

it('says that a change will sync later behind a captive portal', async () => {
  await syncWaterLog(
    () => new FakeResponse(200, '<h1>Hotel Wi-Fi</h1>', 'text/html'),
  );

  expect(
    screen.getByText('Sorrel can’t be reached. 1 change will sync later.'),
  ).toBeOnTheScreen();
});

it('explains a 401 on the Welcome screen', async () => {
  await syncWaterLog(() => buildErrorResponse(401, 'unauthorized'));

  expect(screen.getByText(/^You were signed out/)).toBeOnTheScreen();
});

it('lists a rejected change', async () => {
  await syncWaterLog(({ body: { cursor, changes } }) =>
    buildSyncResponse({
      cursor,
      rejected: changes.map(change => ({ ...change, reason: 'invalid' })),
    }),
  );

  await pressControl(/1 change couldn’t sync/);

  expect(screen.getByText('Not accepted')).toBeOnTheScreen();
});
