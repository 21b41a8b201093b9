import { mapValues, omit, range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { buildZip, createTestCatalog } from '../../../../test/foodImports.ts';

const { importFiles } = await createTestCatalog('fineli');

function buildFiles(overrides = {}) {
  const linesByName = {
    'food.csv': ['FOODID;FOODNAME;FOODTYPE', '90001;METSÄLEIPÄ;FOOD'],
    'foodname_EN.csv': ['FOODID;FOODNAME;LANG', '90001;FOREST BREAD;EN'],
    'foodname_SV.csv': ['FOODID;FOODNAME;LANG', '90001;SKOGSBRÖD;SV'],
    'component_value.csv': [
      'FOODID;EUFDNAME;BESTLOC',
      '90001;ENERC;190,00',
      '90001;PROT;1,5',
      '90001;CHOAVL;9',
      '90001;FAT;0',
      '90001;NACL;1200',
    ],
    'foodaddunit.csv': [
      'FOODID;FOODUNIT;MASS',
      '90001;PORTM;35,00',
      '90001;PORT1000KJ;526,00',
    ],
    ...overrides,
  };
  return mapValues(linesByName, lines =>
    Buffer.from(lines.join('\r\n'), 'latin1'),
  );
}

it('converts kilojoules and milligrams', async () => {
  const { foods } = await importFiles(buildFiles());

  expect(foods).toMatchObject([
    {
      id: 'fineli:90001',
      kcalPer100: 45.41,
      proteinPer100: 1.5,
      saltPer100: 1.2,
    },
  ]);
});

it('imports names in three languages without capitals', async () => {
  const { foods } = await importFiles(buildFiles());

  expect(foods[0]).toMatchObject({
    name: 'Forest bread',
    localizedNames: { fi: 'Metsäleipä', sv: 'Skogsbröd' },
  });
});

it('imports household portions', async () => {
  const { foods } = await importFiles(buildFiles());

  expect(foods[0].portions).toEqual([{ name: 'medium portion', amount: 35 }]);
});

it('rejects a nutrient file that lacks most foods', async () => {
  const foodLines = range(90_001, 90_200).map(id => `${id};BREAD;FOOD`);
  const files = buildFiles({
    'food.csv': ['FOODID;FOODNAME;FOODTYPE', ...foodLines],
    'foodname_EN.csv': ['FOODID;FOODNAME;LANG', ...foodLines],
  });

  await expect(importFiles(files)).rejects.toThrow(
    '198 of 199 foods lack energy',
  );
});

it('skips an archived food', async () => {
  const { skippedCounts } = await importFiles(
    buildFiles({
      'foodname_EN.csv': ['FOODID;FOODNAME', '90001;(ARC)FOREST BREAD'],
    }),
  );

  expect(skippedCounts).toEqual({ archived: 1 });
});

it('reads the zip archive', async () => {
  const { addedCount } = await importFiles({
    'fineli.zip': buildZip(buildFiles()),
  });

  expect(addedCount).toBe(1);
});

it('rejects a truncated zip archive', async () => {
  await expect(
    importFiles({ 'fineli.zip': buildZip(buildFiles()).subarray(0, 300) }),
  ).rejects.toThrow(/fineli\.zip: it is truncated/);
});

it('names a missing file', async () => {
  await expect(
    importFiles(omit(buildFiles(), ['component_value.csv'])),
  ).rejects.toThrow('component_value.csv is missing');
});

it('names the line at which a file is truncated', async () => {
  const files = buildFiles({
    'component_value.csv': ['FOODID;EUFDNAME;BESTLOC', '90001;ENE'],
  });

  await expect(importFiles(files)).rejects.toThrow(
    /component_value\.csv.*line 2/,
  );
});

it('names a value that is not a number', async () => {
  const files = buildFiles({
    'component_value.csv': ['FOODID;EUFDNAME;BESTLOC', '90001;ENERC;1.190,00'],
  });

  await expect(importFiles(files)).rejects.toThrow('received "1.190,00"');
});

it('rejects an id that a spreadsheet has reformatted', async () => {
  const files = buildFiles({
    'foodaddunit.csv': ['FOODID;FOODUNIT;MASS', '90.001;PORTM;35'],
  });

  await expect(importFiles(files)).rejects.toThrow(
    'FOODID must be digits only',
  );
});

it('accepts mixed line endings and blank lines', async () => {
  const { addedCount } = await importFiles(
    buildFiles({
      'food.csv': ['FOODID;FOODNAME;FOODTYPE\n', '90001;LEIPÄ;FOOD'],
    }),
  );

  expect(addedCount).toBe(1);
});
