import { type Food, isCommonFood } from '@sorrel/domain';
import { orderBy, uniqBy } from 'es-toolkit';
import { FoodIndex, type FoodMatch, MATCH_LEVELS } from './FoodIndex';
import { FoodLibrary } from './FoodLibrary';

type SortKey = (match: FoodMatch) => number | boolean;

/** Equally good matches keep the order of the common foods, which lists the plainest first. */
const TIE_BREAKERS: SortKey[] = [
  ({ food }) => isCommonFood(food),
  ({ nameLevel }) => nameLevel,
  ({ level, score }) => (level === MATCH_LEVELS.fuzzy ? -score : 0),
  ({ isHeadNoun }) => isHeadNoun,
  ({ food }) => -food.name.split(' ').length,
  ({ index }) => -index,
];

/** Searches the user's own, logged and cached foods without a network. */
export class LocalFoodSearch {
  private readonly personalIndex: FoodIndex;
  private readonly loggedIds: Set<string>;

  constructor(
    private readonly library: FoodLibrary,
    loggedFoods: readonly Food[],
  ) {
    this.loggedIds = new Set(loggedFoods.map(food => food.id));
    this.personalIndex = new FoodIndex(
      uniqBy(
        [...library.customFoods, ...library.recipeFoods, ...loggedFoods],
        food => food.id,
      ),
    );
  }

  /** `foods` contain every word of `query` as typed; `similarFoods` match only when allowing for typos. */
  searchFoods(query: string): { foods: Food[]; similarFoods: Food[] } {
    const matches = this.listMatches(query, [
      ({ food }) => this.getFamiliarity(food),
      ({ food }) => food.source !== 'product',
      ({ level }) => level,
    ]);
    const listFoods = (isFuzzy: boolean): Food[] =>
      matches
        .filter(({ level }) => (level === MATCH_LEVELS.fuzzy) === isFuzzy)
        .map(({ food }) => food);
    return { foods: listFoods(false), similarFoods: listFoods(true) };
  }

  /** The food that a typed meal means by `name`: "banana" is not the user's banana bread. */
  findNamedFood(name: string): Food | null {
    const [best] = this.listMatches(name, [
      ({ level }) => level,
      ({ food }) => this.getFamiliarity(food),
    ]);
    return best && best.level >= MATCH_LEVELS.words ? best.food : null;
  }

  private getFamiliarity({ id }: Food): number {
    return this.library.findOwnFood(id) ? 2 : Number(this.loggedIds.has(id));
  }

  private listMatches(query: string, sortKeys: SortKey[]): FoodMatch[] {
    const matches = [
      ...this.personalIndex.findMatches(query),
      ...this.library.cache.findMatches(query),
    ].map(match => ({
      ...match,
      food: this.library.findOwnFood(match.food.id) ?? match.food,
    }));
    return uniqBy(
      orderBy(matches, [...sortKeys, ...TIE_BREAKERS], ['desc']),
      ({ food }) => food.id,
    );
  }
}
