import { buildFood } from '@sorrel/domain/test';
import { openMemoryDatabase } from '../../../test/memoryStorage';
import { createUserStorage } from '../openStorage';
import { MAX_CACHED_FOOD_COUNT } from './FoodCache';

const oats = buildFood({ id: 'common:oats', name: 'Oats' });

async function openCache() {
  return createUserStorage(await openMemoryDatabase(), Date.now).foods;
}

function listMatchNames(cache, query) {
  return cache.findMatches(query).map(match => match.food.name);
}

function fillCache(cache) {
  jest.advanceTimersByTime(1000);
  cache.storeFoods(
    Array.from({ length: MAX_CACHED_FOOD_COUNT }, (_, index) => ({
      ...oats,
      id: `p${index}`,
      name: 'Product',
    })),
  );
}

it('finds a food that was stored after the first search', async () => {
  const cache = await openCache();
  cache.findMatches('brie');

  cache.storeFoods([buildFood({ name: 'Brie' })]);

  expect(listMatchNames(cache, 'brie')).toEqual(['Brie']);
});

it('replaces a food that is stored again', async () => {
  const cache = await openCache();
  cache.storeFoods([buildFood({ name: 'Brie' })]);
  cache.findMatches('brie');

  cache.storeFoods([buildFood({ name: 'Brie de Meaux' })]);

  expect(listMatchNames(cache, 'brie')).toEqual(['Brie de Meaux']);
});

it('evicts the least recently stored food when full', async () => {
  const cache = await openCache();
  cache.storeFoods([buildFood({ id: 'brie', name: 'Brie' })]);
  cache.findMatches('brie');

  fillCache(cache);

  expect(listMatchNames(cache, 'brie')).toEqual([]);
});

it('never evicts a common food', async () => {
  const cache = await openCache();
  cache.replaceCommonFoods([oats]);

  fillCache(cache);

  expect(cache.getFood(oats.id)).toEqual(oats);
});
