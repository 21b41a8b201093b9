import { normalizeSearchText, splitSearchWords } from '../foods/searchText.ts';
import { parseDecimal } from '../units/parseDecimal.ts';
import { convertToMetric } from '../units/units.ts';

/** One food of a typed meal, such as "2 slices of bread". */
export type TypedItem = {
  text: string;
  name: string;
  /** `null` when no amount was typed. */
  count: number | null;
  /** Set when the count is of a mass or volume unit: its size in g or ml. */
  unitSize: number | null;
  /** Set when the count is of a named portion: the normalized names that it may have. */
  portionWords: string[] | null;
};

const UNIT_SIZES: [pattern: RegExp, size: number][] = [
  [/^(g|gr|gram(me?)?s?|ml|millilit(re|er)s?)$/, 1],
  [/^cl$/, 10],
  [/^dl$/, 100],
  [/^(kg|kilos?|l|lit(re|er)s?)$/, 1000],
  [/^(oz|ounces?)$/, convertToMetric(1000 / 16, 'lb')],
  [/^(lbs?|pounds?)$/, convertToMetric(1000, 'lb')],
  [/^floz$/, convertToMetric(1, 'fl_oz')],
];

/** The names within one string are synonyms. */
const PORTION_WORDS = [
  'tbsp tablespoon',
  'tsp teaspoon',
  'large big',
  'can tin',
  'serving portion',
  'cup',
  'mug',
  'pot tub',
  'small',
  'medium',
  'slice',
  'piece',
  'glass',
  'bowl',
  'plate',
  'handful',
  'bottle',
  'pint',
  'scoop',
  'square',
  'rasher',
  'bag',
].map(splitSearchWords);

const NUMBER_WORDS: [pattern: RegExp, digits: string][] = [
  [/^(a )?half( of)?( an?)? /, '1/2 '],
  [/^(an?|one|eine?|une?) /, '1 '],
  [/^(two|zwei|deux) /, '2 '],
  [/^(three|drei|trois) /, '3 '],
  [/^(four|vier|quatre) /, '4 '],
  [/^(five|fünf|cinq) /, '5 '],
  [/^(six|sechs) /, '6 '],
];

const NUMBER = String.raw`(?:\d+ )?\d+/\d+|(?:\d+ ?)?[¼-¾⅐-⅞]|\d*[.,]?\d+`;
const LEADING_AMOUNT_PATTERN = new RegExp(
  String.raw`^(${NUMBER})(?: ?[x×] | ?)([^\d\s%.,/-].*)$`,
);
const TRAILING_AMOUNT_PATTERN = new RegExp(`^(.+?) (${NUMBER}) ?([a-z]+)$`);
const TRAILING_COUNT_PATTERN = /^(.+) [x×] ?(\d+)$/;
const PREPOSITION_PATTERN = /^(of |de |d['’])/;

function findUnitSize(word: string): number | null {
  return UNIT_SIZES.find(([pattern]) => pattern.test(word))?.[1] ?? null;
}

/** Rewrites "rice 150g", "eggs x2" and "two eggs" to start with digits. */
function moveAmountFirst(text: string): string {
  const [, name, number, unit = ''] = TRAILING_AMOUNT_PATTERN.exec(text) ?? [];
  if (findUnitSize(unit) !== null) {
    return `${number} ${unit} ${name}`;
  }
  return NUMBER_WORDS.reduce(
    (result, [pattern, digits]) => result.replace(pattern, digits),
    text.replace(TRAILING_COUNT_PATTERN, '$2 $1'),
  );
}

export function parseTypedItem(text: string, locale: string): TypedItem {
  const normalizedText = text
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/fl\.? oz/, 'floz');
  const [, number = '', remainder = ''] =
    LEADING_AMOUNT_PATTERN.exec(moveAmountFirst(normalizedText)) ?? [];
  const count = parseDecimal(number, locale);
  if (count === null) {
    return {
      text,
      name: normalizedText,
      count,
      unitSize: null,
      portionWords: null,
    };
  }

  const [firstWord = '', ...otherWords] = remainder.split(' ');
  const unitSize = findUnitSize(firstWord);
  const portionWords =
    PORTION_WORDS.find(words =>
      words.includes(normalizeSearchText(firstWord)),
    ) ?? null;
  const name =
    unitSize === null && portionWords === null
      ? remainder
      : otherWords.join(' ');
  return {
    text,
    name: name.replace(PREPOSITION_PATTERN, ''),
    count,
    unitSize,
    portionWords,
  };
}
