import { listStepTexts } from '@sorrel/domain';
import { buildRecipe } from '@sorrel/domain/test';
import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';

const steps = ['Boil', 'Stir'].map((text, order) => ({ order, text }));

async function openRecipes(overrides) {
  const app = await renderApp({
    records: [
      { type: 'recipe', id: 'r1', data: buildRecipe({ steps, ...overrides }) },
    ],
  });
  await pressControl('Log food');
  await pressControl('Recipes');
  return app.storage.records;
}

async function openRecipe() {
  const records = await openRecipes();
  await pressControl(/^Porridge/);
  return records;
}

it('offers no + for a recipe without ingredients', async () => {
  await openRecipes({ ingredients: [], cookedWeightG: 500 });

  expect(screen.getByText('No ingredients yet')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add Porridge')).toBeNull();
});

it('refuses a serving above 5000 g', async () => {
  const records = await openRecipe();
  await pressControl('Edit recipe');

  await fillField('Weight after cooking (optional)', '10002');
  await pressControl('Save');

  expect(
    screen.getByText(/^A serving can weigh up to 5,000/),
  ).toBeOnTheScreen();
  expect(records.getRecord('recipe', 'r1').cookedWeightG).toBeNull();
});

it('opens the move buttons when a screen reader activates the drag handle', async () => {
  await openRecipe();
  await pressControl('Edit recipe');

  fireEvent(screen.getByLabelText('Move step 2'), 'accessibilityAction');

  expect(screen.getByLabelText('Move up')).toBeOnTheScreen();
});

it('logs a fraction of a serving', async () => {
  const records = await openRecipe();
  await pressControl('Log this recipe');

  await fillField('Amount', '1 1/2');
  await pressControl('Add to snacks');

  expect(records.listRecords('diary_entry')).toMatchObject([
    { origin: 'recipe', recipeId: 'r1', grams: 75, kcal: 279 },
  ]);
});

it('adds an ingredient that is typed in', async () => {
  const records = await openRecipe();
  await pressControl('Edit recipe');
  await pressControl('Add an ingredient');

  await pressControl('Type in your own');
  await fillField('Name', 'Spice mix');
  await fillField('Energy', '300');
  await pressControl('Continue');
  await fillField('Amount', '5');
  await pressControl('Add to recipe');
  await pressControl('Save');

  expect(records.getRecord('recipe', 'r1').ingredients[1]).toMatchObject({
    customName: 'Spice mix',
    foodId: null,
    grams: 5,
    kcalPer100: 300,
  });
});

it('updates the energy per serving with the servings', async () => {
  await openRecipe();
  await pressControl('Edit recipe');

  await pressControl('More servings');

  expect(screen.getByText('124')).toBeOnTheScreen();
});

it('moves a step without a gesture', async () => {
  const records = await openRecipe();
  await pressControl('Edit recipe');

  await pressControl(/Stir/);
  await pressControl('Move up');
  await pressControl('Done');
  await pressControl('Save');

  expect(listStepTexts(records.getRecord('recipe', 'r1'))).toEqual([
    'Stir',
    'Boil',
  ]);
});

it('asks before leaving an edited recipe', async () => {
  await openRecipe();
  await pressControl('Edit recipe');
  await fillField('Recipe name', 'Oatmeal');

  await pressControl('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
