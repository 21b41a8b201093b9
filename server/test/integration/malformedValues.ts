import { isPlainObject } from 'es-toolkit';
import fc from 'fast-check';

const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const NESTING_DEPTH = 15_000;

export const MALFORMED_TEXTS = [
  '',
  'a\0b',
  'a\ud83e',
  '2027-02-30',
  '0000-01-01',
  '9999-12-31T23:59:59-23:59',
  `'); --%_\\ & | ! :*`,
  'constructor',
  'x'.repeat(5000),
  ...fc.sample(fc.string({ unit: 'binary', minLength: 1 }), {
    seed: SEED,
    numRuns: 2,
  }),
];

/** JSON texts, because `JSON.stringify` cannot produce some of them. */
const MALFORMED_JSON_VALUES = [
  ...MALFORMED_TEXTS.map(text => JSON.stringify(text)),
  'null',
  '-1',
  '5e-324',
  '2147483648',
  '9007199254740991',
  '1e999',
  '{"__proto__":{"length":1},"toString":1}',
  '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`,
  ...fc.sample(fc.json({ stringUnit: 'binary' }), { seed: SEED, numRuns: 2 }),
];

/** Percent-encoded, with a lone surrogate, a truncated escape and a repeated parameter. */
export function listMalformedParameters(name) {
  return [
    ...MALFORMED_TEXTS.map(text => encodeURIComponent(text.toWellFormed())),
    '9'.repeat(400),
    '%ED%A0%BE',
    '%',
    `a&${name}=b`,
  ];
}

/** Returns JSON texts of `value` with the whole or one nested value replaced, for every position and malformed value. */
export function listMalformedBodies(value) {
  if (Array.isArray(value)) {
    return [
      ...MALFORMED_JSON_VALUES,
      ...listMalformedBodies(value[0]).map(item => `[${item}]`),
    ];
  }
  if (!isPlainObject(value)) {
    return MALFORMED_JSON_VALUES;
  }
  // Of two equal keys, `JSON.parse` keeps the last.
  const openObject = JSON.stringify(value).slice(0, -1);
  return [
    ...MALFORMED_JSON_VALUES,
    ...Object.entries(value).flatMap(([key, field]) =>
      listMalformedBodies(field).map(json => `${openObject},"${key}":${json}}`),
    ),
  ];
}
