import {
  buildDiaryEntry,
  buildWaterLog,
  buildWorkout,
  TEST_DATE,
} from '@sorrel/domain/test';
import { act, screen } from '@testing-library/react-native';
import {
  advanceClock,
  fillField,
  pressControl,
  renderApp,
} from '../../../test/renderApp';

const lunch = {
  type: 'diary_entry',
  id: 'e1',
  data: buildDiaryEntry({ kcal: 1259 }),
};
const waterLog = {
  type: 'water_log',
  id: 'w1',
  data: buildWaterLog({ ml: 500 }),
};

describe('energy', () => {
  it('shows target plus activity minus eaten', async () => {
    await renderApp({
      records: [
        lunch,
        {
          type: 'workout',
          id: 'k1',
          data: buildWorkout({ state: 'done', kcalBurned: 300 }),
        },
      ],
    });

    expect(screen.getByLabelText('1,177 kcal left')).toBeOnTheScreen();
  });

  it('states an exceeded target as over', async () => {
    await renderApp({
      records: [{ ...lunch, data: buildDiaryEntry({ kcal: 2256 }) }],
    });

    expect(screen.getByLabelText('120 kcal over')).toBeOnTheScreen();
  });

  it('starts a new day at midnight in the profile time zone', async () => {
    jest.setSystemTime(Date.parse('2027-01-08T23:59:00+01:00'));
    await renderApp({ records: [lunch] });

    await advanceClock({ minutes: 1 });

    expect(screen.getByLabelText('Eaten 0')).toBeOnTheScreen();
  });

  it('keeps the date when only the device time zone changes', async () => {
    const app = await renderApp({ records: [lunch] });

    act(() => app.clock.setTimeZone('Asia/Tokyo'));

    expect(screen.getByLabelText('Eaten −1,259')).toBeOnTheScreen();
  });
});

describe('water', () => {
  it('adds 250 ml with the + button', async () => {
    await renderApp({ records: [waterLog] });

    await pressControl('Add 250 ml');

    expect(screen.getByText('750 / 2,000 ml')).toBeOnTheScreen();
  });

  it('does not re-render the energy card', async () => {
    await renderApp();
    const { props } = screen.getByLabelText('2,136 kcal left');

    await pressControl('Add 250 ml');
    await advanceClock({ seconds: 1 });

    expect(screen.getByLabelText('2,136 kcal left').props).toBe(props);
  });

  it('rejects an amount above 2000 ml', async () => {
    await renderApp();
    await pressControl(/^Water/);

    await fillField('Another amount', '2001');
    await pressControl('Add');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter 50–2,000 ml');
  });

  it('restores a deleted log with Undo', async () => {
    const app = await renderApp({ records: [waterLog] });
    await pressControl(/^Water/);
    await pressControl('Delete 500 ml');

    await pressControl('Undo');

    expect(app.storage.records.getRecord('water_log', 'w1')).toMatchObject({
      ml: 500,
    });
  });
});

it('logs a usual food for the coming meal with one tap', async () => {
  const records = ['2027-01-05', '2027-01-07'].map(date => ({
    type: 'diary_entry',
    id: date,
    data: buildDiaryEntry({ date, meal: 'dinner' }),
  }));
  const app = await renderApp({ records });

  await pressControl('Add Oats');

  expect(app.storage.records.listRecords('diary_entry').at(-1)).toMatchObject({
    date: TEST_DATE,
    meal: 'dinner',
    grams: 100,
  });
});
