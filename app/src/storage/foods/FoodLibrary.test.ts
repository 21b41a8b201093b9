import { createEntryContent } from '@sorrel/domain';
import { buildDiaryEntry, buildRecipe } from '@sorrel/domain/test';
import { openMemoryDatabase } from '../../../test/memoryStorage';
import { createUserStorage } from '../openStorage';
import { FoodLibrary } from './FoodLibrary';

async function createLibrary(recipes = []) {
  const { foods } = createUserStorage(await openMemoryDatabase(), Date.now);
  return new FoodLibrary({ customFoods: [], recipes }, foods);
}

function buildEntry(overrides) {
  return { ...buildDiaryEntry(overrides), id: 'e1' };
}

it('repeats an estimate from a photo that was already logged again', async () => {
  const library = await createLibrary();
  const [estimate] = library.listRepeatableFoods([
    buildEntry({ origin: 'photo', foodId: null }),
  ]);

  const secondEntry = { ...buildEntry(createEntryContent(estimate)), id: 'e2' };

  expect(library.listRepeatableFoods([secondEntry])).toEqual([estimate]);
});

it('does not repeat a deleted custom food', async () => {
  const library = await createLibrary();

  expect(
    library.listRepeatableFoods([buildEntry({ foodSource: 'user' })]),
  ).toEqual([]);
});

it('omits a recipe without ingredients', async () => {
  const library = await createLibrary([
    { ...buildRecipe({ ingredients: [] }), id: 'r1' },
  ]);

  expect(library.recipeFoods).toEqual([]);
});
