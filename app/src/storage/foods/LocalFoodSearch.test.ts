import { buildCustomFood, buildFood } from '@sorrel/domain/test';
import { openMemoryDatabase } from '../../../test/memoryStorage';
import { createUserStorage } from '../openStorage';
import { FoodLibrary } from './FoodLibrary';
import { LocalFoodSearch } from './LocalFoodSearch';

const apple = buildFood({
  id: 'common:apple',
  name: 'Apple',
  searchTerms: ['Apfel', 'Pomme'],
});
const applePie = buildFood({ id: 'common:apple-pie', name: 'Apple pie' });
const appleJam = buildFood({
  id: 'jam',
  name: 'Apple jam',
  source: 'product',
  brand: 'Orchard',
});

async function createSearch({ customFoods = [], loggedFoods = [] } = {}) {
  const { foods: cache } = createUserStorage(
    await openMemoryDatabase(),
    Date.now,
  );
  cache.storeFoods([
    appleJam,
    applePie,
    apple,
    buildFood({ id: 'cream', name: 'Crème fraîche' }),
  ]);
  return new LocalFoodSearch(
    new FoodLibrary({ customFoods, recipes: [] }, cache),
    loggedFoods,
  );
}

function listNames(foods) {
  return foods.map(food => food.name);
}

describe('searchFoods', () => {
  it('ranks the plain food above dishes and products', async () => {
    const search = await createSearch();

    expect(listNames(search.searchFoods('apple').foods)).toEqual([
      'Apple',
      'Apple pie',
      'Apple jam',
    ]);
  });

  it.each([
    ['app', 'Apple'],
    ['apples', 'Apple'],
    ['äpfel', 'Apple'],
    ['pie apple', 'Apple pie'],
    ['creme fraiche', 'Crème fraîche'],
    ['orchard', 'Apple jam'],
  ])('finds for %j first %s', async (query, expectedName) => {
    const search = await createSearch();

    expect(search.searchFoods(query).foods[0].name).toBe(expectedName);
  });

  it('lists the match of a misspelled query as similar', async () => {
    const search = await createSearch();

    expect(search.searchFoods('aple').similarFoods[0].name).toBe('Apple');
  });

  it('ranks own foods first and logged foods next', async () => {
    const search = await createSearch({
      customFoods: [
        { id: 'c1', ...buildCustomFood({ name: 'Apple crumble' }) },
      ],
      loggedFoods: [appleJam],
    });

    expect(listNames(search.searchFoods('apple').foods).slice(0, 3)).toEqual([
      'Apple crumble',
      'Apple jam',
      'Apple',
    ]);
  });

  it('replaces a corrected food, also when a synonym matches', async () => {
    const search = await createSearch({
      customFoods: [
        {
          id: 'c1',
          ...buildCustomFood({ name: 'Apple', correctedFoodId: apple.id }),
        },
      ],
    });

    expect(search.searchFoods('pomme').foods).toMatchObject([{ id: 'c1' }]);
  });
});

describe('findNamedFood', () => {
  it('prefers the exact name to a logged dish', async () => {
    const search = await createSearch({ loggedFoods: [applePie] });

    expect(search.findNamedFood('apple').name).toBe('Apple');
  });

  it('does not guess from a prefix', async () => {
    expect((await createSearch()).findNamedFood('app')).toBeNull();
  });
});
