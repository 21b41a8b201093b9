import { METRIC_UNITS } from '@sorrel/domain';
import { buildWeightEntry, TEST_DATE } from '@sorrel/domain/test';
import { screen } from '@testing-library/react-native';
import {
  advanceClock,
  fillField,
  pressControl,
  renderApp,
} from '../../../test/renderApp';

function buildRecord(date, kg, overrides = {}) {
  return {
    type: 'weight_entry',
    id: date,
    data: buildWeightEntry({ date, kg, ...overrides }),
  };
}

async function openWeight(options) {
  const app = await renderApp(options);
  await pressControl(/^Weight trend/);
  return app.storage.records;
}

async function logWeight(text) {
  await pressControl('Log weight');
  await fillField('Weight', text);
  await pressControl('Save');
}

const todayRecord = buildRecord(TEST_DATE, 80);
const importedRecord = buildRecord(TEST_DATE, 80.04, {
  origin: 'health_connect',
  sourceApp: 'Withings',
});

describe('logging', () => {
  it('stores a weight typed with a decimal comma', async () => {
    const records = await openWeight();

    await logWeight('72,4');

    expect(records.getRecord('weight_entry', TEST_DATE).kg).toBe(72.4);
  });

  it('reads 187 lb back as 187 lb', async () => {
    await openWeight({ profile: { units: { ...METRIC_UNITS, weight: 'lb' } } });

    await logWeight('187');

    expect(screen.getByText('Scale 187.0 lb · Today')).toBeOnTheScreen();
  });

  it('replaces the entry of the same day after confirmation', async () => {
    const records = await openWeight({ records: [todayRecord] });
    await logWeight('79');

    await pressControl('Replace');

    expect(records.listRecords('weight_entry')).toMatchObject([{ kg: 79 }]);
  });

  it('keeps the entry of the same day when the replacement is canceled', async () => {
    const records = await openWeight({ records: [todayRecord] });
    await logWeight('79');

    await pressControl('Cancel');

    expect(records.listRecords('weight_entry')).toMatchObject([{ kg: 80 }]);
  });

  it('keeps the date of an open form at midnight', async () => {
    jest.setSystemTime(Date.parse('2027-01-08T23:59:00+01:00'));
    const records = await openWeight();
    await pressControl('Log weight');
    await fillField('Weight', '79');

    await advanceClock({ minutes: 2 });
    await pressControl('Save');

    expect(records.listRecords('weight_entry')).toMatchObject([
      { date: '2027-01-08' },
    ]);
  });
});

describe('editing', () => {
  it('moves an entry to another date', async () => {
    const records = await openWeight({ records: [todayRecord] });
    await pressControl(/^Today/);

    await pressControl(/^Day/);
    await pressControl('5 January 2027', 'radio');
    await pressControl('Save');

    expect(records.listRecords('weight_entry')).toMatchObject([
      { id: '2027-01-05', kg: 80 },
    ]);
  });

  it('changes nothing when an untouched form is saved', async () => {
    const records = await openWeight({ records: [importedRecord] });
    await pressControl(/^Today/);

    await pressControl('Save');

    expect(records.getRecord('weight_entry', TEST_DATE)).toMatchObject(
      importedRecord.data,
    );
  });

  it('shows the empty state after the only entry is deleted', async () => {
    await openWeight({ records: [todayRecord] });
    await pressControl(/^Today/);

    await pressControl('Delete entry');

    expect(
      screen.getByRole('heading', { name: 'No weigh-ins yet' }),
    ).toBeOnTheScreen();
  });
});

describe('figures', () => {
  it('shows the scale weight beside the trend on Home', async () => {
    await renderApp({
      records: [buildRecord('2027-01-07', 80), buildRecord(TEST_DATE, 81)],
    });

    expect(
      screen.getByRole('button', { name: /^Weight trend/ }),
    ).toHaveTextContent(/80\.1.*Scale 81\.0/);
  });

  it('names the source app of an imported entry', async () => {
    await openWeight({ records: [importedRecord] });

    expect(screen.getByText('Withings')).toBeOnTheScreen();
  });

  it('opens on the shortest range that has two entries', async () => {
    await openWeight({ records: [buildRecord('2026-10-01', 82), todayRecord] });

    expect(screen.getByRole('tab', { name: '6 months' })).toBeSelected();
  });

  it('projects a date for a new goal weight', async () => {
    await openWeight({
      profile: { goal: 'lose' },
      records: [buildRecord('2026-12-25', 81), todayRecord],
    });

    await pressControl(/^Set a goal weight/);
    await fillField('Goal weight', '78');
    await pressControl('Save');

    expect(
      screen.getByText('Around 5 February 2027 at this pace'),
    ).toBeOnTheScreen();
  });
});
