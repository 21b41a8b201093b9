import { normalizeSearchText } from '@sorrel/domain';
import { expect, it } from 'vitest';
import { STAPLE_SLUGS } from './commonFoods.data.ts';
import { COMMON_FOODS } from './commonFoods.ts';

const slugs = COMMON_FOODS.map(food => food.slug);

function listDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

it('has distinct slugs', () => {
  expect(listDuplicates(slugs)).toEqual([]);
});

it.each(['en', 'de', 'fr'])('has distinct names in %s', language => {
  const names = COMMON_FOODS.map(({ details }) =>
    normalizeSearchText(details.localizedNames[language] ?? details.name),
  );

  expect(listDuplicates(names)).toEqual([]);
});

it('has a food for every staple', () => {
  expect(slugs).toEqual(expect.arrayContaining(STAPLE_SLUGS));
});

it('has a specific picture for every food', () => {
  expect(COMMON_FOODS.filter(food => food.details.picture === 'plate')).toEqual(
    [],
  );
});
