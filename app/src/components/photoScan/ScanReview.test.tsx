import { buildFood, buildScanItem } from '@sorrel/domain/test';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildPhotoScan, renderPhotoScan } from '../../../test/photoScan';
import { advanceClock, fillField, pressControl } from '../../../test/renderApp';

const RICE_ROW = /^White rice/;

async function renderReview(items = [buildScanItem()]) {
  const { storage } = await renderPhotoScan({
    scan: buildPhotoScan({ items }),
    handlers: { 'GET /foods': () => [buildFood()] },
  });
  await pressControl('Take photo');
  await advanceClock({ seconds: 1 });
  return { listEntries: () => storage.records.listRecords('diary_entry') };
}

async function submitValues() {
  fireEvent(screen.getByLabelText('Energy'), 'submitEditing');
  await advanceClock();
}

it('saves nothing before Confirm', async () => {
  const { listEntries } = await renderReview();
  await fillField('Amount of White rice', '150');

  expect(listEntries()).toEqual([]);
});

it('rescales an item to an amount typed with a decimal comma', async () => {
  const { listEntries } = await renderReview();
  await fillField('Amount of White rice', '72,5');
  await pressControl('Confirm 1 item');

  expect(listEntries()).toMatchObject([
    { grams: 72.5, kcal: 94.3, carbs: 20.3 },
  ]);
});

it('refuses an amount above 5000 g', async () => {
  const { listEntries } = await renderReview();
  await fillField('Amount of White rice', '5001');
  await pressControl('Confirm 1 item');

  expect(screen.getByText('Enter 1–5,000 g')).toBeOnTheScreen();
  expect(listEntries()).toEqual([]);
});

it('saves once for a double tap', async () => {
  const { listEntries } = await renderReview();
  const button = screen.getByRole('button', { name: 'Confirm 1 item' });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceClock();

  expect(listEntries()).toHaveLength(1);
});

it('saves an edited name, energy and macro', async () => {
  const { listEntries } = await renderReview();
  await pressControl(RICE_ROW);
  await pressControl('Edit name and values');
  await fillField('Name', 'Pilau rice');
  await fillField('Energy', '333');
  await fillField('Fat', '9.5');
  await submitValues();
  await pressControl('Done');
  await pressControl('Confirm 1 item');

  expect(listEntries()).toMatchObject([
    { name: 'Pilau rice', grams: 200, kcal: 333, carbs: 56, fat: 9.5 },
  ]);
});

it('rescales a typed energy when the amount changes', async () => {
  await renderReview();
  await pressControl(RICE_ROW);
  await pressControl('Edit name and values');
  await fillField('Energy', '300');
  await submitValues();
  await fillField('Amount', '100');

  expect(screen.getByText('150')).toBeOnTheScreen();
});

it('swaps a low-confidence item for an alternative', async () => {
  const alternatives = [
    { name: 'Couscous', per100: buildFood({ kcalPer100: 112 }), food: null },
  ];
  const { listEntries } = await renderReview([
    buildScanItem({ confidence: 0.49, alternatives }),
  ]);
  await pressControl('Couscous', 'radio');
  await pressControl('Confirm 1 item');

  expect(listEntries()).toMatchObject([
    { name: 'Couscous', grams: 200, kcal: 224 },
  ]);
});

describe('a removed item', () => {
  async function removeRice() {
    const review = await renderReview([
      buildScanItem(),
      buildScanItem({ name: 'Peas' }),
    ]);
    await pressControl(RICE_ROW);
    await pressControl('Remove');
    return review;
  }

  it('is not saved', async () => {
    const { listEntries } = await removeRice();
    await pressControl('Confirm 1 item');

    expect(listEntries()).toMatchObject([{ name: 'Peas' }]);
  });

  it('is restored by Undo', async () => {
    await removeRice();
    await pressControl('Undo');

    expect(screen.getByRole('button', { name: RICE_ROW })).toBeOnTheScreen();
  });
});

it('adds a food from search with its usual amount', async () => {
  await renderReview();
  await pressControl('Add something we missed');
  await fillField('Search foods', 'oats');
  await advanceClock({ seconds: 1 });
  await pressControl(/^Oats/);

  expect(screen.getByLabelText('Amount of Oats')).toHaveDisplayValue('40');
});
