import { partition, sumBy } from 'es-toolkit';
import { isCooked, type NameWord, type WordRole } from './parseName.ts';

const ROLE_WEIGHTS: Record<WordRole, number> = {
  head: 1,
  addition: 1,
  concentrated: 1,
  qualifier: 0.5,
  cooking: 0.5,
  option: 0.3,
  negated: 0.2,
  ordinary: 0.05,
};
/** A food that is more specific than the query differs less than one that lacks part of it. */
const SURPLUS_WORD_FACTOR = 0.6;
/** Two cooking methods differ less than cooked and raw do. */
const OTHER_METHOD_FACTOR = 0.3;

function haveSameMeaning(first: NameWord, second: NameWord): boolean {
  return (
    first.word === second.word &&
    (first.role === 'negated') === (second.role === 'negated') &&
    !(first.role === 'addition' && second.isMainNoun) &&
    !(second.role === 'addition' && first.isMainNoun)
  );
}

function containsWord(name: NameWord[], word: NameWord): boolean {
  return name.some(other => haveSameMeaning(word, other));
}

/** The Tversky index of the two names' weighted words: 1 for the same words, 0 for none in common. */
export function calculateNameSimilarity(
  query: NameWord[],
  foodName: NameWord[],
): number {
  const areBothCooked = isCooked(query) && isCooked(foodName);
  const getDifferenceWeight = ({ role }: NameWord): number =>
    ROLE_WEIGHTS[role] *
    (role === 'cooking' && areBothCooked ? OTHER_METHOD_FACTOR : 1);

  const [sharedWords, missingWords] = partition(query, word =>
    containsWord(foodName, word),
  );
  const surplusWords = foodName.filter(word => !containsWord(query, word));
  const sharedWeight = sumBy(sharedWords, ({ role }) => ROLE_WEIGHTS[role]);
  const differenceWeight =
    sumBy(missingWords, getDifferenceWeight) +
    SURPLUS_WORD_FACTOR * sumBy(surplusWords, getDifferenceWeight);
  return sharedWeight / (sharedWeight + differenceWeight);
}
