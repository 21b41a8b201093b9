import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { seedFoods } from '../../../dev/seed/seedFoods.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { FoodsRepository } from '../foods.repository.ts';
import { FoodsService } from '../foods.service.ts';
import { validateFood } from '../import/validateFood.ts';

const server = await startTestServer();
const foodsService = server.app.get(FoodsService);

function buildCatalogFood(
  name,
  { publisher = 'ciqual', kcalPer100 = 50, ...overrides } = {},
) {
  const nutrients = {
    kcalPer100,
    proteinPer100: 1,
    carbsPer100: 10,
    fatPer100: 0,
  };
  return validateFood(publisher, {
    sourceRef: randomUUID(),
    kind: 'plain',
    name,
    nutrients,
    ...overrides,
  });
}

function buildProduct(name, brand, popularity = 0) {
  return buildCatalogFood(name, {
    publisher: 'openfoodfacts',
    kind: 'product',
    brand,
    popularity,
  });
}

const foodsRepository = server.app.get(FoodsRepository);
await seedFoods(server.app);
await foodsRepository.upsertFoods([
  buildCatalogFood('Quince, flesh without skin, raw', {
    localizedNames: { fr: 'Coing, cru' },
  }),
  buildCatalogFood('Quinces, raw', { publisher: 'usda', kcalPer100: 55 }),
  buildCatalogFood('Quince, dried', { kcalPer100: 250 }),
  buildCatalogFood('Quince jam'),
  buildCatalogFood('Quince soup', { kind: 'dish' }),
  buildCatalogFood('Banana, Cavendish type', { sourceRef: '13005' }),
  buildCatalogFood('Rutabagas, raw'),
  buildCatalogFood('Lamb, ground, raw'),
  buildCatalogFood('Chocolate milk'),
  buildCatalogFood('Coffee, Turkish'),
  buildCatalogFood('Sugars, powdered'),
  buildCatalogFood('Herring, raw'),
  buildCatalogFood('Pancake batter'),
  buildCatalogFood('Spagetti bake, ready meal', { kind: 'dish' }),
  buildProduct('Quince', 'Orchard Lane', 5000),
  buildProduct('Bannana', 'Orchard Lane'),
  buildProduct('Alpine bar', 'Milko'),
  buildProduct('V9', null),
  buildProduct('Zesties original', 'Ridgeway', 900),
  ...range(500).map(index => buildProduct('Zesties original', `Shop ${index}`)),
]);
await foodsRepository.refreshWords();

async function searchNames(query, language = 'en') {
  const foods = await foodsService.searchFoods(randomUUID(), query, language);
  return foods.map(food =>
    food.brand ? `${food.name} (${food.brand})` : food.name,
  );
}

it.each([
  ['a plural', 'cucumbers', 'Cucumber'],
  ['one letter', 'b', 'Banana'],
  ['a prefix', 'cauli', 'Cauliflower'],
  ['a prefix that is a stop word', 'au', 'Aubergine'],
  ['a typo before a final y', 'turky', 'Turkey breast, cooked'],
  ['two prefixes', 'smo sal', 'Smoked salmon'],
  ['another word order', 'salmon smoked', 'Smoked salmon'],
  ['a word order that names another food', 'chocolate milk', 'Chocolate milk'],
  ['missing accents', 'creme fraiche', 'Crème fraîche'],
  ['one typo', 'avacado', 'Avocado'],
  ['two typos', 'calliflower', 'Cauliflower'],
  ['swapped letters', 'hoeny', 'Honey'],
  ['a typo in an unfinished word', 'coulif', 'Cauliflower'],
  ['a typo that a product has', 'bannana', 'Banana'],
  ['a typo that a publisher has', 'spagetti', 'Spaghetti, cooked'],
  ['an American term', 'eggplant', 'Aubergine'],
  ['a British term', 'swede', 'Rutabagas, raw'],
  [
    'a British term that the source inverts',
    'minced lamb',
    'Lamb, ground, raw',
  ],
  [
    'a British term that the source inverts in the plural',
    'icing sugar',
    'Sugars, powdered',
  ],
  ['a French name', 'coing', 'Quince, flesh without skin, raw'],
  ['a German name', 'Blumenkohl', 'Cauliflower'],
  ['a German plural', 'Heringe', 'Herring, raw'],
  ['a German compound', 'Quittensuppe', 'Quince soup'],
  ['a missing space', 'peanutbutter', 'Peanut butter'],
  ['an extra space', 'black berries', 'Blackberries'],
  ['a quantity', '2 eggs', 'Egg'],
  ['a number word', 'two eggs', 'Egg'],
  ['a trailing weight', 'cucumber 100g', 'Cucumber'],
  ['a household measure', '1 tbsp olive oil', 'Olive oil'],
  ['a portion without a count', 'handful of almonds', 'Almonds'],
  ['a German amount', 'eine Banane', 'Banana'],
  ['an adjective that no name has', 'organic banana', 'Banana'],
  ['a word too many', 'homemade quince soup', 'Quince soup'],
  ['a food and its brand', 'orchard lane quince', 'Quince (Orchard Lane)'],
  ['a brand that resembles a food', 'milko', 'Alpine bar (Milko)'],
  ['a two-letter product', 'v9', 'V9'],
  ['a name that many products have', 'zesties', 'Zesties original (Ridgeway)'],
  [
    'a product and a one-letter prefix',
    'zesties r',
    'Zesties original (Ridgeway)',
  ],
])('ranks the intended food first for %s', async (_, query, expectedName) => {
  const [firstName] = await searchNames(query);

  expect(firstName).toBe(expectedName);
});

it('lists plain foods once, then dishes, then products', async () => {
  expect(await searchNames('quince')).toEqual([
    'Quinces, raw',
    'Quince, dried',
    'Quince jam',
    'Quince soup',
    'Quince (Orchard Lane)',
  ]);
});

it('searches as typed for a query that is only an amount', async () => {
  expect(await searchNames('750 kg')).toEqual([]);
});

it('hides the source food of a listed common food', async () => {
  expect(await searchNames('banana')).toEqual(['Banana']);
});

it('does not correct a short word that a food has', async () => {
  expect(await searchNames('batter')).toEqual(['Pancake batter']);
});

it.each([
  ['en', 'Raisins'],
  ['fr', 'Raisin'],
])('reads "raisin" in language %s', async (language, expectedName) => {
  const [firstName] = await searchNames('raisin', language);

  expect(firstName).toBe(expectedName);
});
