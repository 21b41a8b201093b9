import { expect, it } from 'vitest';
import {
  buildWorkbook,
  createTestCatalog,
} from '../../../../test/foodImports.ts';

const { importFiles } = await createTestCatalog('ciqual');

function buildEnglishWorkbook({
  code = '99001',
  kcal = '61,5',
  fat = '0,4',
  fiber = '2',
} = {}) {
  const cellsByHeader = {
    alim_grp_code: '02',
    alim_ssgrp_nom_eng: 'fruits',
    alim_code: code,
    alim_nom_eng: 'Medlar,\r\nraw',
    'Energy,\r\nRegulation EU No 1169 2011 (kJ 100g)': '257',
    'Energy,\r\nRegulation EU No 1169 2011 (kcal 100g)': kcal,
    'Protein\r\n(g 100g)': '0,7',
    'Carbohydrate (g 100g)': '13',
    'Fat (g 100g)': fat,
    'Sugars (g 100g)': '11',
    'Fibres (g 100g)': fiber,
    'FA saturated (g 100g)': '0,1',
    'Salt (g 100g)': '0,01',
  };
  return buildWorkbook([
    Object.keys(cellsByHeader),
    Object.values(cellsByHeader),
  ]);
}

const FRENCH_WORKBOOK = buildWorkbook([
  ['alim_code', 'alim_nom_fr'],
  ['99001', 'Nèfle, crue'],
]);

it('imports a food with its French name', async () => {
  const { foods } = await importFiles({
    'en.xlsx': buildEnglishWorkbook(),
    'fr.xlsx': FRENCH_WORKBOOK,
  });

  expect(foods).toMatchObject([
    {
      id: 'ciqual:99001',
      name: 'Medlar, raw',
      localizedNames: { fr: 'Nèfle, crue' },
      kcalPer100: 61.5,
      proteinPer100: 0.7,
      picture: 'apple',
    },
  ]);
});

it.each(['traces', '< 0,5'])('reads %s as zero', async fat => {
  const { foods } = await importFiles({
    'en.xlsx': buildEnglishWorkbook({ fat }),
  });

  expect(foods[0].fatPer100).toBe(0);
});

it('reads a dash as unknown', async () => {
  const { foods } = await importFiles({
    'en.xlsx': buildEnglishWorkbook({ fiber: '-' }),
  });

  expect(foods[0].fiberPer100).toBeNull();
});

it('skips a food without energy', async () => {
  const { skippedCounts } = await importFiles({
    'en.xlsx': buildEnglishWorkbook({ kcal: '-' }),
  });

  expect(skippedCounts).toEqual({ 'no energy': 1 });
});

it('updates a common food from a newer edition of its source', async () => {
  await importFiles({
    'en.xlsx': buildEnglishWorkbook({ code: '13005', kcal: '70' }),
  });

  const { foods } = await importFiles({
    'en.xlsx': buildEnglishWorkbook({ code: '13005', kcal: '75' }),
  });

  expect(foods.at(-1)).toMatchObject({
    id: 'common:banana',
    name: 'Banana',
    kcalPer100: 75,
  });
});

it('converts a common drink to values per 100 ml', async () => {
  const { foods } = await importFiles({
    'en.xlsx': buildEnglishWorkbook({ code: '2070', kcal: '50' }),
  });

  expect(foods.at(-1)).toMatchObject({
    id: 'common:orange-juice',
    unit: 'ml',
    kcalPer100: 52,
  });
});

it('rejects the French workbook alone', async () => {
  await expect(importFiles({ 'fr.xlsx': FRENCH_WORKBOOK })).rejects.toThrow(
    'English workbook is missing',
  );
});

it('rejects a truncated workbook', async () => {
  await expect(
    importFiles({ 'en.xlsx': buildEnglishWorkbook().subarray(0, 600) }),
  ).rejects.toThrow(/en\.xlsx: it is truncated/);
});

it('names a missing column', async () => {
  await expect(
    importFiles({ 'en.xlsx': buildWorkbook([['alim_nom_eng'], ['Medlar']]) }),
  ).rejects.toThrow('the code column is missing');
});
