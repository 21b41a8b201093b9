import { type Food, splitSearchWords } from '@sorrel/domain';
import { compact, uniq } from 'es-toolkit';
import Fuse from 'fuse.js';

/** How the query's words occur in one of a food's names. `compound` is "saft" in "Orangensaft". */
export const MATCH_LEVELS = {
  fuzzy: 0,
  compound: 1,
  prefixes: 2,
  words: 3,
  name: 4,
};

export type FoodMatch = {
  food: Food;
  /** The best of `MATCH_LEVELS` over the food's name and search terms. */
  level: number;
  /** The level for the displayed name alone. */
  nameLevel: number;
  /** From fuse.js; lower is better. */
  score: number;
  /** Whether the query names the kind of food: "milk" does for oat milk, not for milk chocolate. */
  isHeadNoun: boolean;
  /** Whether each query word starts like a word of the displayed name, as it does after most typos. */
  hasSameInitials: boolean;
  /** The food's position in the index. */
  index: number;
};

type IndexedFood = {
  food: Food;
  /** The normalized words of the displayed name, then of each alternative. */
  names: string[][];
  text: string;
  headNoun?: string;
};

/** Shorter endings match by chance: "ice" in "rice". */
const MIN_COMPOUND_PART_LENGTH = 4;

function indexFood(food: Food): IndexedFood {
  const names = compact([
    food.name,
    food.brand && `${food.brand} ${food.name}`,
    ...food.searchTerms,
  ]).map(splitSearchWords);
  const headNoun = splitSearchWords(
    food.name.replace(/(,| with | in ).*/, ''),
  ).at(-1);
  return { food, names, headNoun, text: uniq(names.flat()).join(' ') };
}

function getMatchLevel(queryWords: string[], nameWords: string[]): number {
  if (queryWords.every(word => nameWords.includes(word))) {
    return queryWords.length === nameWords.length
      ? MATCH_LEVELS.name
      : MATCH_LEVELS.words;
  }
  const isPrefix = (part: string): boolean =>
    nameWords.some(word => word.startsWith(part));
  const isSuffix = (part: string): boolean =>
    part.length >= MIN_COMPOUND_PART_LENGTH &&
    nameWords.some(word => word.endsWith(part));
  if (queryWords.every(isPrefix)) {
    return MATCH_LEVELS.prefixes;
  }
  return queryWords.every(part => isPrefix(part) || isSuffix(part))
    ? MATCH_LEVELS.compound
    : MATCH_LEVELS.fuzzy;
}

/** A fuse.js index that tolerates about one typo in four letters. */
export class FoodIndex {
  private readonly fuse: Fuse<IndexedFood>;

  constructor(foods: readonly Food[]) {
    this.fuse = new Fuse(foods.map(indexFood), {
      keys: ['text'],
      useTokenSearch: true,
      tokenMatch: 'all',
      threshold: 0.25,
      ignoreLocation: true,
      ignoreFieldNorm: true,
      includeScore: true,
    });
  }

  addFoods(foods: readonly Food[]): void {
    foods.forEach(food => this.fuse.add(indexFood(food)));
  }

  removeFoods(ids: readonly string[]): void {
    const idSet = new Set(ids);
    this.fuse.remove(({ food }) => idSet.has(food.id));
  }

  findMatches(query: string): FoodMatch[] {
    const queryWords = splitSearchWords(query);
    if (queryWords.length === 0) {
      return [];
    }
    return this.fuse
      .search(queryWords.join(' '))
      .map(({ item, refIndex, score = 1 }) => {
        const levels = item.names.map(nameWords =>
          getMatchLevel(queryWords, nameWords),
        );
        return {
          food: item.food,
          level: Math.max(...levels),
          nameLevel: levels[0] ?? MATCH_LEVELS.fuzzy,
          score,
          isHeadNoun: item.headNoun === queryWords.at(-1),
          hasSameInitials: queryWords.every(queryWord =>
            item.names[0]?.some(word => word[0] === queryWord[0]),
          ),
          index: refIndex,
        };
      });
  }
}
