import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { escapeUTF8 } from 'entities';
import { mapValues } from 'es-toolkit';
import { zipSync } from 'fflate';
import { afterAll, beforeEach, onTestFinished } from 'vitest';
import { Database } from '../src/database/database.ts';
import { FOOD_COLUMNS } from '../src/foods/foods.repository.ts';
import { importCatalog } from '../src/foods/import/importCatalog.ts';
import { createTestDatabase } from './testServer.ts';

const SPREADSHEET_NAMESPACE =
  'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

export function buildZip(contentsByName) {
  return zipSync(mapValues(contentsByName, content => Buffer.from(content)));
}

function formatCell(value, reference) {
  return typeof value === 'number'
    ? `<c r="${reference}"><v>${value}</v></c>`
    : `<c r="${reference}" t="inlineStr"><is><t>${escapeUTF8(value)}</t></is></c>`;
}

/** An xlsx workbook with one sheet of up to 26 columns. */
export function buildWorkbook(rows) {
  const rowElements = rows.map((cells, rowIndex) => {
    const cellElements = cells.map((value, columnIndex) =>
      formatCell(
        value,
        `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`,
      ),
    );
    return `<row r="${rowIndex + 1}">${cellElements.join('')}</row>`;
  });
  return buildZip({
    'xl/workbook.xml': `<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}"><sheets><sheet name="Sheet" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="rId1" Type="${RELATIONSHIP_NAMESPACE}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    'xl/worksheets/sheet1.xml': `<worksheet xmlns="${SPREADSHEET_NAMESPACE}"><sheetData>${rowElements.join('')}</sheetData></worksheet>`,
  });
}

/** A line of the Open Food Facts export. */
export function buildProductLine({ nutriments, ...overrides } = {}) {
  return JSON.stringify({
    code: '2000000000015',
    product_name: 'Bran flakes',
    nutriments: {
      'energy-kcal_100g': 200,
      proteins_100g: 10,
      carbohydrates_100g: 30,
      fat_100g: 2,
      ...nutriments,
    },
    ...overrides,
  });
}

/** Creates a database whose catalog is emptied before each test. Await it at the top of a test file. */
export async function createTestCatalog(publisher) {
  const databaseUrl = await createTestDatabase();
  const database = new Database(databaseUrl);
  beforeEach(async () => {
    await database.query('DELETE FROM foods');
  });
  afterAll(() => database.close());

  const listFoods = () =>
    database.query(
      `SELECT ${FOOD_COLUMNS} FROM foods ORDER BY kind = 'common', id`,
    );

  /** Returns the import's report, and the whole catalog as `foods`. */
  async function importFiles(contentsByName) {
    const directory = await mkdtemp(join(tmpdir(), 'sorrel-import-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    for (const [name, content] of Object.entries(contentsByName)) {
      await writeFile(join(directory, name), content);
    }
    const report = await importCatalog({
      databaseUrl,
      publisher,
      paths: [directory],
    });
    return { ...report, foods: await listFoods() };
  }

  return { databaseUrl, importFiles, listFoods };
}
