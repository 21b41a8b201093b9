import { buildDiaryEntry, TEST_DATE } from '@sorrel/domain/test';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceClock,
  fillField,
  pressControl,
  renderApp,
} from '../../../test/renderApp';

function buildEntryRecord(overrides, id = 'e1') {
  return { type: 'diary_entry', id, data: buildDiaryEntry(overrides) };
}

async function openDiary(records = [buildEntryRecord()]) {
  const app = await renderApp({ records });
  await pressControl('Diary', 'tab');
  return app.storage.records;
}

describe('entry edit', () => {
  it('rescales the values with the amount', async () => {
    const records = await openDiary();
    await pressControl(/^Oats/);

    await fillField('Amount', '62,5');
    await pressControl('Save');

    expect(records.getRecord('diary_entry', 'e1')).toMatchObject({
      grams: 62.5,
      kcal: 232.5,
    });
  });

  it('rejects an amount above 5000 g', async () => {
    await openDiary();
    await pressControl(/^Oats/);

    await fillField('Amount', '5001');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter 1–5,000 g');
  });

  it('writes nothing for an untouched form', async () => {
    const records = await openDiary([buildEntryRecord({ grams: 33.333 })]);
    const expectedUpdatedAt = records.getUpdatedAt('diary_entry', 'e1');
    await pressControl(/^Oats/);

    await pressControl('Save');

    expect(records.getUpdatedAt('diary_entry', 'e1')).toBe(expectedUpdatedAt);
  });

  it('moves the entry to another meal', async () => {
    const records = await openDiary();
    await pressControl(/^Oats/);

    await pressControl(/^Meal/);
    await pressControl('Dinner');
    await pressControl('Save');

    expect(records.getRecord('diary_entry', 'e1').meal).toBe('dinner');
  });

  it('overrides only the edited value', async () => {
    const records = await openDiary();
    await pressControl(/^Oats/);

    await pressControl('Edit name and values');
    await fillField('Energy', '400');
    await pressControl('Done');
    await pressControl('Save');

    expect(records.getRecord('diary_entry', 'e1')).toMatchObject({
      kcal: 400,
      protein: 13.5,
      grams: 100,
    });
  });

  it('restores a deleted entry with Undo', async () => {
    const records = await openDiary();
    await pressControl(/^Oats/);
    await pressControl('Delete entry');

    await pressControl('Undo');

    expect(records.getRecord('diary_entry', 'e1')).toMatchObject(
      buildDiaryEntry(),
    );
  });
});

describe('copying', () => {
  it('copies yesterday to an empty day', async () => {
    const records = await openDiary([buildEntryRecord({ date: '2027-01-07' })]);

    await pressControl('Copy yesterday');

    expect(records.listRecords('diary_entry')).toMatchObject([
      { date: '2027-01-07' },
      { date: TEST_DATE, meal: 'breakfast', kcal: 372 },
    ]);
  });

  it('copies a meal to another day and meal', async () => {
    const records = await openDiary();
    await pressControl('Options for breakfast');
    await pressControl(/^Copy this meal/);

    await pressControl(/^Meal/);
    await pressControl('Lunch');
    await pressControl('Copy 1 entry');

    expect(records.listRecords('diary_entry')[1]).toMatchObject({
      date: '2027-01-09',
      meal: 'lunch',
    });
  });

  it('saves a meal as a recipe of one serving', async () => {
    const records = await openDiary();
    await pressControl('Options for breakfast');

    await pressControl(/^Save as recipe/);
    await fillField('Recipe name', 'Morning bowl');
    await pressControl('Save');

    expect(records.listRecords('recipe')).toMatchObject([
      { servings: 1, ingredients: [{ name: 'Oats', grams: 100 }] },
    ]);
  });
});

describe('at midnight', () => {
  beforeEach(() => jest.setSystemTime(Date.parse('2027-01-08T23:59:00+01:00')));

  it('moves from today to the new day', async () => {
    await openDiary();

    await advanceClock({ minutes: 2 });

    expect(
      screen.getByRole('radio', { name: /^Saturday 9 January/ }),
    ).toBeChecked();
  });

  it('stays on another day', async () => {
    await openDiary();
    await pressControl(/^Tuesday 5 January/, 'radio');

    await advanceClock({ minutes: 2 });

    expect(
      screen.getByRole('radio', { name: /^Tuesday 5 January/ }),
    ).toBeChecked();
  });
});

it('logs to the displayed day with the tab bar button', async () => {
  const records = await openDiary([buildEntryRecord({ date: '2027-01-05' })]);
  await pressControl(/^Tuesday 5 January/, 'radio');

  await pressControl('Log food');
  await pressControl('Quick add');
  await fillField('Energy', '200');
  fireEvent(screen.getByDisplayValue('200'), 'submitEditing');
  await advanceClock();

  expect(
    records.listRecords('diary_entry', { where: { kcal: 200 } }),
  ).toMatchObject([{ date: '2027-01-05' }]);
});
