import { captureScreen } from '../support/captureScreen.ts';
import {
  createAccount,
  createDemoAccount,
  expect,
  fillField,
  openHome,
  pressControl,
  test,
} from '../support/test.ts';

async function openRecipes(page, account) {
  await openHome(page, account);
  await pressControl(page, 'Log food');
  await pressControl(page, 'Recipes');
}

test('saved recipes', async ({ page }) => {
  await openRecipes(page, await createDemoAccount());
  await captureScreen(page, 'recipes');

  await pressControl(page, /^Chickpea curry/);
  await captureScreen(page, 'recipe-detail');

  await pressControl(page, 'Edit recipe');
  await captureScreen(page, 'recipe-editor');

  await page
    .getByRole('button', { name: 'Move step 3' })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'recipe-editor-steps');

  await pressControl(page, /Add the spices/);
  await captureScreen(page, 'recipe-step');
});

test('first recipe', async ({ page }) => {
  await openRecipes(page, await createAccount());
  await captureScreen(page, 'recipes-empty');

  await pressControl(page, 'New recipe');
  await captureScreen(page, 'recipe-editor-new');

  await pressControl(page, 'Add an ingredient');
  await fillField(page, 'Search foods', 'tomato');
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureScreen(page, 'recipe-ingredient-search');

  await pressControl(page, 'Type in your own');
  await fillField(page, 'Name', 'Garam masala');
  await fillField(page, 'Energy', '380');
  await captureScreen(page, 'recipe-ingredient-custom');

  await pressControl(page, 'Continue');
  await captureScreen(page, 'recipe-ingredient-amount');
});
