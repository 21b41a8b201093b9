import { attempt, isPlainObject } from 'es-toolkit';
import split from 'split2';
import {
  createReadError,
  type DownloadFile,
  transformChunks,
} from '../files/downloadFiles.ts';
import type { ParsedRow } from '../parsedFood.ts';
import { parseProduct } from './openFoodFactsProduct.ts';

const MAX_LINE_LENGTH = 16_000_000;

function parseLine(line: string): ParsedRow {
  const [, fields] = attempt((): unknown => JSON.parse(line));
  return isPlainObject(fields) && 'code' in fields
    ? parseProduct(fields)
    : 'malformed row';
}

/** One malformed line among millions is skipped. As the first or last line, it means a wrong or truncated file. */
async function* parseFile(file: DownloadFile): AsyncGenerator<ParsedRow> {
  const lines: AsyncIterable<string> = transformChunks(
    file.readChunks(),
    split(line => line.trim() || undefined, { maxLength: MAX_LINE_LENGTH }),
  );
  let lastRow: ParsedRow | undefined;
  for await (const line of lines) {
    const row = parseLine(line);
    if (row === 'malformed row' && lastRow === undefined) {
      throw new Error(
        'line 1 is not a JSON product with a code; expected the JSONL export or a delta',
      );
    }
    lastRow = row;
    yield row;
  }
  if (lastRow === 'malformed row') {
    throw new Error(
      'it is truncated: the last line is not a complete JSON product',
    );
  }
}

/** Reads the JSONL export and daily deltas, in the given order. */
export async function* parseOpenFoodFacts(
  files: DownloadFile[],
): AsyncGenerator<ParsedRow> {
  for (const file of files) {
    try {
      yield* parseFile(file);
    } catch (error) {
      throw createReadError(file.path, error);
    }
  }
}
