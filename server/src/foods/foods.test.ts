import { randomUUID } from 'node:crypto';
import { foodSchema } from '@sorrel/domain';
import { buildDiaryEntry } from '@sorrel/domain/test';
import { describe, expect, it } from 'vitest';
import { getSeededFood, seedFoods } from '../../dev/seed/seedFoods.ts';
import { startTestServer } from '../../test/testServer.ts';

const server = await startTestServer();
await seedFoods(server.app);

const drink = getSeededFood('elderflower-fizz');

async function searchNames(user, q) {
  const { body } = await user.api.get('/foods').query({ q }).expect(200);
  return body.map(food => food.name);
}

async function createUserWithCustomFood(overrides) {
  const user = await server.createUser();
  const data = {
    kcalPer100: 200,
    proteinPer100: 5,
    carbsPer100: 30,
    fatPer100: 6,
    ...overrides,
  };
  await user.storeRecords([{ type: 'custom_food', id: randomUUID(), data }]);
  return user;
}

describe('GET /foods', () => {
  it('requires a session', async () => {
    const { status } = await server.api.get('/foods?q=oats');

    expect(status).toBe(401);
  });

  it('returns foods in the shared schema', async () => {
    const user = await server.createUser();

    const { body } = await user.api.get('/foods?q=oats');

    expect(foodSchema.strict().parse(body[0])).toMatchObject({
      id: 'common:oats',
      source: 'eu_official',
      kcalPer100: 372,
      servingG: 40,
    });
  });

  it.each([
    ['de-AT,de;q=0.9', 'Apfel'],
    ['en;q=0.5,fr', 'Pomme'],
    ['ja', 'Apple'],
    ['*', 'Apple'],
  ])(
    'names the food for Accept-Language %s',
    async (language, expectedName) => {
      const user = await server.createUser();

      const { body } = await user.api
        .get('/foods?q=apple')
        .set('Accept-Language', language);

      expect(body[0].name).toBe(expectedName);
    },
  );

  it.each(['', '  ', "'&|!:*\\", '\0', '🍌', 'zzzzqqqq', '寿司寿司𠮷'])(
    'returns no foods for %j',
    async query => {
      expect(await searchNames(await server.createUser(), query)).toEqual([]);
    },
  );

  it('rejects a query over 200 characters', async () => {
    const user = await server.createUser();

    const { status } = await user.api
      .get('/foods')
      .query({ q: 'a'.repeat(201) });

    expect(status).toBe(400);
  });

  it('ranks a custom food first', async () => {
    const user = await createUserWithCustomFood({
      name: 'Gran’s apple crumble',
    });

    expect((await searchNames(user, 'apple')).slice(0, 2)).toEqual([
      'Gran’s apple crumble',
      'Apple',
    ]);
  });

  it('hides a custom food from other users', async () => {
    await createUserWithCustomFood({ name: 'Secret apple crumble' });

    expect(await searchNames(await server.createUser(), 'apple')).not.toContain(
      'Secret apple crumble',
    );
  });

  it('replaces a corrected food with its correction', async () => {
    const user = await createUserWithCustomFood({
      name: 'My oats',
      correctedFoodId: 'common:oats',
    });

    expect(await searchNames(user, 'haferflocken')).toEqual(['My oats']);
  });

  it('keeps a corrected food for other users', async () => {
    await createUserWithCustomFood({
      name: 'My oats',
      correctedFoodId: 'common:oats',
    });

    expect(
      await searchNames(await server.createUser(), 'haferflocken'),
    ).toEqual(['Oats']);
  });

  it('ranks a logged food above a plain one', async () => {
    const user = await server.createUser();
    await user.storeRecords([
      {
        type: 'diary_entry',
        id: randomUUID(),
        data: buildDiaryEntry({ foodId: 'common:oat-milk' }),
      },
    ]);

    expect((await searchNames(user, 'milk'))[0]).toBe('Oat milk');
  });
});

describe('GET /foods/common', () => {
  it('returns every common food and no product', async () => {
    const user = await server.createUser();

    const { body } = await user.api.get('/foods/common');

    expect(body.length).toBeGreaterThan(280);
    expect(body.filter(food => !food.id.startsWith('common:'))).toEqual([]);
  });

  it('lists a staple before its variants', async () => {
    const user = await server.createUser();

    const { body } = await user.api.get('/foods/common');

    expect(body.find(food => food.name.includes('milk')).id).toBe(
      'common:semi-skimmed-milk',
    );
  });

  it('includes other languages and regional names as search terms', async () => {
    const user = await server.createUser();

    const { body } = await user.api.get('/foods/common');

    expect(body.find(food => food.id === 'common:rocket').searchTerms).toEqual([
      'arugula',
      'Rucola',
      'Roquette',
    ]);
  });
});

describe('GET /foods/barcode/:code', () => {
  it.each([drink.barcode, drink.barcode.slice(1)])(
    'finds the product for %s',
    async code => {
      const user = await server.createUser();

      const { body } = await user.api.get(`/foods/barcode/${code}`);

      expect(body).toEqual(drink);
    },
  );

  it('answers 400 for a wrong check digit', async () => {
    const user = await server.createUser();

    const { body } = await user.api.get('/foods/barcode/036000291453');

    expect(body).toMatchObject({ statusCode: 400, code: 'invalid_barcode' });
  });

  it('answers 404 for an unknown code', async () => {
    const user = await server.createUser();

    const { body } = await user.api.get('/foods/barcode/036000291452');

    expect(body).toMatchObject({ statusCode: 404, code: 'food_not_found' });
  });

  it('prefers a custom food with the barcode', async () => {
    const user = await createUserWithCustomFood({
      name: 'My fizz',
      barcode: drink.barcode,
    });

    const { body } = await user.api.get(`/foods/barcode/${drink.barcode}`);

    expect(body).toMatchObject({ name: 'My fizz', source: 'user' });
  });

  it('prefers a correction that has no barcode', async () => {
    const user = await createUserWithCustomFood({
      name: 'My fizz',
      correctedFoodId: drink.id,
    });

    const { body } = await user.api.get(`/foods/barcode/${drink.barcode}`);

    expect(body.name).toBe('My fizz');
  });

  it('hides a custom food from other users', async () => {
    await createUserWithCustomFood({
      name: 'My bar',
      barcode: '4006381333931',
    });
    const otherUser = await server.createUser();

    const { status } = await otherUser.api.get('/foods/barcode/4006381333931');

    expect(status).toBe(404);
  });
});
