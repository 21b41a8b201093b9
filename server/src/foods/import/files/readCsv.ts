import { type Options, parse } from 'csv-parse';
import {
  createReadError,
  type DownloadFile,
  transformChunks,
} from './downloadFiles.ts';

export type CsvFormat = Pick<Options, 'encoding' | 'relax_quotes'> & {
  delimiter: string;
};

/** Returns a cell of the current row by column name, or `''` when the file has no such column. */
export type CellReader = (column: string) => string;

export type CsvTable<Row> = {
  requiredColumns: string[];
  /** Returns `undefined` to drop the row. */
  parseRow: (getCell: CellReader) => Row | undefined;
};

function indexHeader(
  header: string[],
  requiredColumns: string[],
  delimiter: string,
): Map<string, number> {
  const indexes = new Map(
    header.map((column, index) => [column.trim().toLowerCase(), index]),
  );
  if (!requiredColumns.every(column => indexes.has(column))) {
    throw new Error(
      `line 1 must be a header separated by "${delimiter}" with the columns ${requiredColumns.join(', ')}`,
    );
  }
  return indexes;
}

/** Streams the rows of a CSV file. Column names are in lower case. */
export async function* readCsv<Row>(
  file: DownloadFile,
  format: CsvFormat,
  { requiredColumns, parseRow }: CsvTable<Row>,
): AsyncGenerator<Row> {
  const records: AsyncIterable<string[]> = transformChunks(
    file.readChunks(),
    parse({
      ...format,
      bom: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      skip_empty_lines: true,
    }),
  );
  let indexes: Map<string, number> | undefined;
  try {
    for await (const cells of records) {
      if (!indexes) {
        indexes = indexHeader(cells, requiredColumns, format.delimiter);
      } else if (cells.some(cell => cell !== '')) {
        const row = parseRow(
          column => cells[indexes?.get(column) ?? cells.length]?.trim() ?? '',
        );
        if (row !== undefined) {
          yield row;
        }
      }
    }
    if (!indexes) {
      throw new Error('the file is empty');
    }
  } catch (error) {
    throw createReadError(file.path, error);
  }
}
