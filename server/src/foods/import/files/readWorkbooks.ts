import { buffer } from 'node:stream/consumers';
import { mapValues } from 'es-toolkit';
import { readSheet } from 'read-excel-file/node';
import { createReadError, type DownloadFile } from './downloadFiles.ts';

/** The first sheet of a workbook, as text without line breaks. */
export type Sheet = { path: string; rows: string[][] };

/** Titles may precede the header. */
const MAX_HEADER_ROW_COUNT = 10;

/** Reads each workbook whole, one at a time: the largest published one has 22,000 rows. */
export async function readWorkbooks(files: DownloadFile[]): Promise<Sheet[]> {
  const sheets: Sheet[] = [];
  for (const { path, readChunks } of files.filter(file =>
    /\.xlsx$/i.test(file.path),
  )) {
    const rows = await readSheet(await buffer(readChunks())).catch(
      (error: Error) => {
        throw createReadError(
          path,
          `it is truncated or not an xlsx workbook (${error.message})`,
        );
      },
    );
    sheets.push({
      path,
      rows: rows.map(row =>
        row.map(cell => String(cell ?? '').replace(/\s+/g, ' ')),
      ),
    });
  }
  return sheets;
}

/**
 * Returns the rows of the first sheet whose header has `keyColumn`, with the cells
 * whose headers match `columnPatterns`, or `undefined` when there is no such sheet.
 * Case is ignored.
 */
export function findTable<Column extends string>(
  sheets: Sheet[],
  keyColumn: string,
  columnPatterns: Record<Column, RegExp>,
): Record<Column, string>[] | undefined {
  for (const { path, rows } of sheets) {
    const header = rows
      .slice(0, MAX_HEADER_ROW_COUNT)
      .find(row =>
        row.some(cell => cell.toLowerCase() === keyColumn.toLowerCase()),
      );
    if (header) {
      const indexes = mapValues(columnPatterns, (pattern, column) => {
        const index = header.findIndex(cell =>
          new RegExp(pattern, 'i').test(cell),
        );
        if (index === -1) {
          throw createReadError(
            path,
            `the ${column} column is missing, expected a header matching ${pattern}`,
          );
        }
        return index;
      });
      return rows
        .slice(rows.indexOf(header) + 1)
        .filter(row => row.some(cell => cell !== ''))
        .map(row => mapValues(indexes, index => row[index] ?? ''));
    }
  }
  return undefined;
}
