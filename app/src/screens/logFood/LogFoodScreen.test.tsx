import {
  buildCustomFood,
  buildDiaryEntry,
  buildFood,
  TEST_DATE,
} from '@sorrel/domain/test';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { sortBy } from 'es-toolkit';
import {
  advanceClock,
  fillField,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { buildSyncResponse } from '../../../test/syncBuilders';

const oats = buildFood({ id: 'common:oats' });
const egg = buildFood({
  id: 'common:egg',
  name: 'Egg',
  kcalPer100: 140,
  servingG: 50,
  portions: [{ name: 'egg', amount: 50 }],
});
const oatBran = buildFood({ id: 'ciqual:9640', name: 'Oat bran' });

async function openLogFood({ records, handlers } = {}) {
  const app = await renderApp({
    records,
    handlers: {
      'GET /foods/common': () => [oats, egg],
      'GET /foods': () => [oatBran, oats],
      ...handlers,
    },
  });
  await pressControl('Log food');
  return {
    ...app,
    listEntries: () =>
      sortBy(app.storage.records.listRecords('diary_entry'), ['createdAt']),
  };
}

function listAddLabels() {
  return screen
    .getAllByLabelText(/^Add /)
    .map(button => button.props.accessibilityLabel);
}

describe('search', () => {
  it('shows cached matches before asking the server', async () => {
    const app = await openLogFood();

    await fillField('Search foods', 'oat');

    expect(listAddLabels()).toEqual(['Add Oats']);
    expect(app.server.listRequests('GET /foods')).toEqual([]);
  });

  it('sends one request 300 ms after the last keystroke', async () => {
    const app = await openLogFood();
    await fillField('Search foods', 'oa');
    await advanceClock({ seconds: 0.25 });

    await fillField('Search foods', 'oat');
    await advanceClock({ seconds: 0.3 });

    expect(app.server.listRequests('GET /foods')).toMatchObject([
      { params: { q: 'oat' } },
    ]);
  });

  it('appends server results below the cached matches', async () => {
    await openLogFood();

    await fillField('Search foods', 'oat');
    await screen.findByText('Oat bran');

    expect(listAddLabels()).toEqual(['Add Oats', 'Add Oat bran']);
  });

  it('finds an earlier server result while offline', async () => {
    const app = await openLogFood();
    await fillField('Search foods', 'oat');
    await screen.findByText('Oat bran');
    act(() => app.connectivity.setOnline(false));

    await fillField('Search foods', 'bran');

    expect(listAddLabels()).toEqual(['Add Oat bran']);
  });
});

describe('the + of a row', () => {
  const lastEntry = {
    type: 'diary_entry',
    id: 'e1',
    data: buildDiaryEntry({ date: '2027-01-07', foodId: oats.id, grams: 65 }),
  };

  it('saves the last amount to the meal of the time of day', async () => {
    const app = await openLogFood({ records: [lastEntry] });

    await pressControl('Add Oats');

    expect(app.listEntries()[1]).toMatchObject({
      date: TEST_DATE,
      meal: 'snacks',
      grams: 65,
    });
  });

  it('is undone from the summary', async () => {
    const app = await openLogFood({ records: [lastEntry] });
    await pressControl('Add Oats');

    await pressControl('Undo the last one');

    expect(app.listEntries()).toMatchObject([{ id: 'e1' }]);
  });

  it('uses the correction of a recent food and leaves the past entry unchanged', async () => {
    const app = await openLogFood({ records: [lastEntry] });
    await pressControl(/^Oats/);
    await pressControl('Correct this food');
    await fillField('Energy', '400');
    await pressControl('Save');

    await pressControl('Add to snacks');

    expect(app.listEntries()).toMatchObject([
      { kcal: 372 },
      { grams: 65, kcal: 260 },
    ]);
  });
});

it('saves once when Quick add is submitted twice', async () => {
  const app = await openLogFood();
  await pressControl('Quick add');
  await fillField('Energy', '200');
  const button = screen.getByRole('button', { name: 'Add to snacks' });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceClock();

  expect(app.listEntries()).toHaveLength(1);
});

it('shows the check mark of a food that Portion added to another meal', async () => {
  await openLogFood();
  await pressControl(/^Egg/);
  await pressControl('Meal');
  await pressControl('Lunch');

  await pressControl('Add to lunch');

  expect(screen.getByLabelText('Egg added. Edit')).toBeOnTheScreen();
});

describe('a custom food', () => {
  async function openGranola(overrides, handlers) {
    const data = buildCustomFood({
      kcalPer100: 400,
      servingG: 30,
      ...overrides,
    });
    const app = await openLogFood({
      records: [{ type: 'custom_food', id: 'c1', data }],
      handlers,
    });
    await pressControl('My foods', 'radio');
    await pressControl(/^Granola/);
    await pressControl('Edit this food');
    return app;
  }

  it('is edited per serving when it was typed so', async () => {
    await openGranola({ isPerServing: true });

    expect(screen.getByLabelText('Energy')).toHaveDisplayValue('120');
  });

  it('is sent again when it is saved after a rejection', async () => {
    const { storage } = await openGranola(
      {},
      {
        'POST /sync': ({ body: { cursor, changes } }) =>
          buildSyncResponse({
            cursor,
            rejected: changes.map(change => ({ ...change, reason: 'invalid' })),
          }),
      },
    );
    expect(storage.records.getRecord('custom_food', 'c1').syncState).toBe(
      'conflict',
    );

    await pressControl('Save');

    expect(storage.records.getRecord('custom_food', 'c1').syncState).toBe(
      'local',
    );
  });

  it('keeps its values when only the basis changes', async () => {
    const app = await openGranola();

    await pressControl('per serving', 'tab');
    await pressControl('Save');

    expect(app.storage.records.getRecord('custom_food', 'c1')).toMatchObject({
      kcalPer100: 400,
      isPerServing: true,
    });
  });
});

it('lists a favorite', async () => {
  await openLogFood();
  await pressControl(/^Egg/);
  await pressControl('Add to favourites');
  await pressControl('Add to snacks');

  await pressControl('Favourites', 'radio');

  expect(screen.getByText('Egg')).toBeOnTheScreen();
  expect(screen.queryByText('Oats')).toBeNull();
});

describe('a typed meal', () => {
  it('adds every matched row in order', async () => {
    const app = await openLogFood();
    await fillField('Search foods', '60 g oats and 2 eggs');

    await pressControl('Add all');

    expect(app.listEntries()).toMatchObject([
      { name: 'Oats', grams: 60 },
      { name: 'Egg', grams: 100 },
    ]);
  });

  it('returns to a list that starts with the added food', async () => {
    await openLogFood();
    await fillField('Search foods', '2 eggs');

    await pressControl('Add');

    expect(screen.getAllByText(/^(Egg|Oats)$/)[0]).toHaveTextContent('Egg');
  });

  it('leaves the unmatched text in the search field', async () => {
    await openLogFood();
    await fillField('Search foods', '2 eggs, dragon stew');

    await pressControl('Add 1 of 2');

    expect(screen.getByDisplayValue('dragon stew')).toBeOnTheScreen();
  });
});
