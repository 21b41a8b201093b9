import { METRIC_UNITS } from '@sorrel/domain';
import { buildTargets, buildWeightEntry, TEST_DATE } from '@sorrel/domain/test';
import { screen } from '@testing-library/react-native';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';

async function openTargets(options) {
  const app = await renderApp({
    records: [
      { type: 'weight_entry', id: TEST_DATE, data: buildWeightEntry() },
    ],
    ...options,
  });
  await pressControl('Settings');
  await pressControl(/^Daily targets/);
  return app;
}

function listTargets(app) {
  return app.storage.records.listRecords('targets');
}

it('replaces targets that are dated after today', async () => {
  const app = await openTargets({
    records: [
      {
        type: 'targets',
        id: '2027-01-09',
        data: buildTargets({ kcal: 2500 }),
      },
    ],
  });
  await pressControl('Adjust targets');

  await fillField('Energy', '1800');
  await pressControl('Save');

  expect(listTargets(app).at(-1)).toMatchObject({
    id: TEST_DATE,
    kcal: 1800,
  });
});

it('fits the macros to a new energy target', async () => {
  const app = await openTargets();
  await pressControl('Adjust targets');

  await fillField('Energy', '1800');
  await pressControl('Save');

  expect(listTargets(app).at(-1)).toMatchObject({
    proteinG: 144,
    carbsG: 194,
    fatG: 50,
  });
});

it('keeps a typed macro when the energy changes', async () => {
  const app = await openTargets();
  await pressControl('Adjust targets');
  await fillField('Fat', '70');

  await fillField('Energy', '1800');
  await pressControl('Save');

  expect(listTargets(app).at(-1).fatG).toBe(70);
});

it('takes added protein from the carbs', async () => {
  const app = await openTargets();
  await pressControl('Adjust targets');

  await fillField('Protein', '164');
  await pressControl('Save');

  expect(listTargets(app).at(-1).carbsG).toBe(237);
});

it('rejects an energy target below 1200 kcal', async () => {
  await openTargets();
  await pressControl('Adjust targets');

  await fillField('Energy', '900');
  await pressControl('Save');

  expect(screen.getByText('Enter 1,200–10,000 kcal')).toBeOnTheScreen();
});

it('shows terms that add up to the target in kJ', async () => {
  await openTargets({ profile: { units: { ...METRIC_UNITS, energy: 'kj' } } });

  // 7,448 + 1,489 = 8,937 kJ, while 356 kcal alone rounds to 1,490 kJ.
  expect(screen.getByText(/^\+1,489\skJ/)).toBeOnTheScreen();
});

it('writes nothing for an untouched form', async () => {
  const app = await openTargets();
  await pressControl('Adjust targets');

  await pressControl('Save');

  expect(listTargets(app)).toHaveLength(1);
});

it('switches adjustForActivity off from today', async () => {
  const app = await openTargets();

  await pressControl('Add workouts', 'switch');

  expect(listTargets(app)).toMatchObject([
    { adjustForActivity: true },
    { id: TEST_DATE, adjustForActivity: false },
  ]);
});
