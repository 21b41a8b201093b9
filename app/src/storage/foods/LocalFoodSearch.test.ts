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

const cream = buildFood({ id: 'cream', name: 'Crème fraîche' });

function buildCommonFoods(...nameLists) {
  return nameLists.map(([name, ...searchTerms], index) =>
    buildFood({ id: `common:${index}`, name, searchTerms }),
  );
}

async function createSearch({
  cachedFoods = [appleJam, apple, applePie, cream],
  customFoods = [],
  loggedFoods = [],
} = {}) {
  const { foods: cache } = createUserStorage(
    await openMemoryDatabase(),
    Date.now,
  );
  cache.storeFoods(cachedFoods);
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
    const search = await createSearch({
      cachedFoods: [appleJam, applePie, apple],
    });

    expect(listNames(search.searchFoods('apple').foods)).toEqual([
      'Apple',
      'Apple pie',
      'Apple jam',
    ]);
  });

  it.each([
    ['app', 'Apple'],
    ['apples', 'Apple'],
    ['aple', 'Apple'],
    ['äpfel', 'Apple'],
    ['pie apple', 'Apple pie'],
    ['creme fraiche', 'Crème fraîche'],
    ['orchard', 'Apple jam'],
  ])('finds for %j first %s', async (query, expectedName) => {
    const search = await createSearch();

    expect(search.searchFoods(query).foods[0].name).toBe(expectedName);
  });

  it('finds the last part of a compound beside a whole word', async () => {
    const search = await createSearch({
      cachedFoods: buildCommonFoods(['Vollkornbrot'], ['Brot']),
    });

    expect(listNames(search.searchFoods('brot').foods)).toEqual([
      'Brot',
      'Vollkornbrot',
    ]);
  });

  it('prefers the typo match with the same first letter', async () => {
    const search = await createSearch({
      cachedFoods: buildCommonFoods(['Ham', 'Schinken'], ['Chicken']),
    });

    expect(search.searchFoods('chiken').foods[0].name).toBe('Chicken');
  });

  it('completes a prefix with the most popular food', async () => {
    const search = await createSearch({
      cachedFoods: buildCommonFoods(['Chicken breast, cooked'], ['Chia seeds']),
    });

    expect(search.searchFoods('chi').foods[0].name).toBe(
      'Chicken breast, cooked',
    );
  });

  it('does not rank a logged food first for a prefix of its foreign name', async () => {
    const cachedFoods = buildCommonFoods(
      ['Gherkins', 'Cornichons'],
      ['Cornflakes'],
    );
    const search = await createSearch({
      cachedFoods,
      loggedFoods: [cachedFoods[0]],
    });

    expect(search.searchFoods('corn').foods[0].name).toBe('Cornflakes');
  });

  it('is not certain of a cached dish that only contains the query', async () => {
    const search = await createSearch();

    expect(listNames(search.searchFoods('apple').certainFoods)).not.toContain(
      'Apple jam',
    );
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
