import { parseDecimal } from '../units/parseDecimal.ts';
import {
  AMOUNT_REWRITES,
  PORTION_NAMES,
  SIZE_NAMES,
  UNIT_SIZES,
} from './amountWords.data.ts';

/** One food of a typed meal, such as "2 slices of bread". */
export type TypedItem = {
  text: string;
  name: string;
  /** `null` when no amount was typed. */
  count: number | null;
  /** Set when the count is of a mass or volume unit: its size in g or ml. */
  unitSize?: number;
  /** Set when the count is of a named portion: the names that it may have, closest first. */
  portionNames?: string[];
};

type WordTable<Value> = [pattern: string, value: Value][];

function joinPatterns(table: WordTable<unknown>): string {
  return table.map(([pattern]) => pattern).join('|');
}

const NUMBER = String.raw`(?:\d+ )?\d+/\d+|(?:\d+ ?)?[¼-¾⅐-⅞]|\d*[.,]?\d+`;
const PREPOSITION = "(?:of |de |d')";
const LEADING_AMOUNT_PATTERN = new RegExp(
  String.raw`^(?:(\d+) ?[x×] ?)?(${NUMBER})(?: ?[x×] | ?)([^\d\s%.,/-].*)$`,
);
const LEADING_PORTION_PATTERN = new RegExp(
  `^(?:${joinPatterns(PORTION_NAMES)}) ${PREPOSITION}`,
);
const LEADING_PREPOSITION_PATTERN = new RegExp(`^${PREPOSITION}`);
/** In "2 eggs 110 g", the weight replaces the count. */
const TRAILING_AMOUNT_PATTERN = new RegExp(
  String.raw`^(?:\d+ )?(.+?) ((?:${NUMBER}) ?(?:${joinPatterns(UNIT_SIZES)}))$`,
);
const TRAILING_COUNT_PATTERN = /^(.+) [x×] ?(\d+)$/;

/** Rewrites "two eggs", "slice of bread", "rice 150g" and "eggs x2" to start with digits. */
function moveAmountFirst(text: string): string {
  return AMOUNT_REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  )
    .replace(LEADING_PORTION_PATTERN, '1 $&')
    .replace(TRAILING_AMOUNT_PATTERN, '$2 $1')
    .replace(TRAILING_COUNT_PATTERN, '$2 $1');
}

/** Returns the value of the word of `table` that `text` starts with, and the text after it. */
function readWord<Value>(
  text: string,
  table: WordTable<Value>,
): [value: Value | undefined, remainder: string] {
  for (const [pattern, value] of table) {
    const match = new RegExp(`^(?:${pattern})\\.?(?: |$)`).exec(text);
    if (match) {
      return [value, text.slice(match[0].length)];
    }
  }
  return [undefined, text];
}

/** Parses what follows the count, such as "g rice" or "large slices of bread". */
function parseMeasure(
  text: string,
): Pick<TypedItem, 'name' | 'unitSize' | 'portionNames'> {
  const [unitSize, textAfterUnit] = readWord(text, UNIT_SIZES);
  if (unitSize) {
    return { name: textAfterUnit, unitSize };
  }
  const [sizeName, textAfterSize] = readWord(text, SIZE_NAMES);
  const [portionNames, name] = readWord(textAfterSize, PORTION_NAMES);
  if (!sizeName) {
    return { name, portionNames };
  }
  return {
    name,
    portionNames: portionNames?.map(
      portionName => `${sizeName} ${portionName}`,
    ) ?? [sizeName],
  };
}

export function parseTypedItem(text: string, locale: string): TypedItem {
  const normalizedText = moveAmountFirst(
    text
      .toLowerCase()
      .replace(/’/g, "'")
      .replace(/[\s():]+|\.$/g, ' ')
      .trim(),
  );
  const [, multiplier = '1', number = '', remainder = ''] =
    LEADING_AMOUNT_PATTERN.exec(normalizedText) ?? [];
  const count = parseDecimal(number, locale);
  if (count === null) {
    return { text, name: normalizedText, count };
  }
  const measure = parseMeasure(remainder);
  return {
    ...measure,
    text,
    name: measure.name.replace(LEADING_PREPOSITION_PATTERN, ''),
    count: count * Number(multiplier),
  };
}
