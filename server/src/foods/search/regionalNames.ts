import { REGIONAL_TERMS } from './vocabulary.data.ts';

type Translator = (name: string) => string;

function createTranslator(
  pairs: [term: string, translation: string][],
): Translator {
  // Publishers also invert two-word terms: "Beef, ground" and "Sugars, powdered".
  const translations = new Map(
    pairs.flatMap(([term, translation]) => [
      [term, translation],
      [term.split(' ').reverse().join(', '), translation],
      [term.split(' ').reverse().join('s, '), translation],
    ]),
  );
  const pattern = new RegExp(
    `\\b(?:${[...translations.keys()].join('|')})(?=s?\\b)`,
    'gi',
  );
  return name =>
    name.replace(pattern, term => translations.get(term.toLowerCase()) ?? term);
}

const TRANSLATORS = [
  createTranslator(REGIONAL_TERMS),
  createTranslator(
    REGIONAL_TERMS.map(([british, american]) => [american, british]),
  ),
];

/** The American and British forms of `name` that differ from it. */
export function listRegionalNames(name: string): string[] {
  return TRANSLATORS.map(translate => translate(name)).filter(
    regionalName => regionalName !== name,
  );
}
