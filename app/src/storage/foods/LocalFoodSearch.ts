import { type Food, isCommonFood } from '@sorrel/domain';
import { orderBy, uniqBy } from 'es-toolkit';
import { FoodIndex, type FoodMatch, MATCH_LEVELS } from './FoodIndex';
import { FoodLibrary } from './FoodLibrary';

type SortKey = (match: FoodMatch) => number | boolean;

/** Equally good matches keep the order of the common foods, which lists the most popular first. */
const TIE_BREAKERS: SortKey[] = [
  ({ food }) => isCommonFood(food),
  ({ nameLevel }) => nameLevel,
  ({ hasSameInitials }) => hasSameInitials,
  ({ level, score }) => (level === MATCH_LEVELS.fuzzy ? -score : 0),
  ({ isHeadNoun }) => isHeadNoun,
  ({ food, level }) =>
    level >= MATCH_LEVELS.words ? -food.name.split(' ').length : 0,
  ({ index }) => -index,
];

type LocalResults = {
  /** The matches that may precede the server's: for "ricotta", not a cached ricotta tart. */
  certainFoods: Food[];
  /** Every match, starting with `certainFoods`. Typos are allowed when nothing else matches. */
  foods: Food[];
};

/** Searches the user's own, logged and cached foods without a network. */
export class LocalFoodSearch {
  /** Built at the first search, so that opening a screen does not wait for it. */
  private personalIndex?: FoodIndex;
  private readonly loggedIds: Set<string>;

  constructor(
    private readonly library: FoodLibrary,
    private readonly loggedFoods: readonly Food[],
  ) {
    this.loggedIds = new Set(loggedFoods.map(food => food.id));
  }

  searchFoods(query: string): LocalResults {
    const matches = this.listMatches(query, [
      match => this.isCertain(match),
      ({ food }) => this.getFamiliarity(food),
      ({ food }) => food.source !== 'product',
      ({ level }) => level,
    ]);
    const literalMatches = matches.filter(
      ({ level }) => level > MATCH_LEVELS.fuzzy,
    );
    return {
      certainFoods: matches
        .filter(match => this.isCertain(match))
        .map(({ food }) => food),
      foods: (literalMatches.length > 0 ? literalMatches : matches).map(
        ({ food }) => food,
      ),
    };
  }

  /** The food that a typed meal means by `name`: "banana" is not the user's banana bread. */
  findNamedFood(name: string): Food | null {
    const [best] = this.listMatches(name, [
      ({ level }) => level,
      ({ food }) => this.getFamiliarity(food),
    ]);
    return best && best.level >= MATCH_LEVELS.words ? best.food : null;
  }

  private isCertain({
    food,
    level,
    nameLevel,
    isHeadNoun,
  }: FoodMatch): boolean {
    if (isCommonFood(food) || this.getFamiliarity(food) > 0) {
      // A prefix counts only in the displayed name: "corn" does not mean gherkins, or cornichons.
      return level >= MATCH_LEVELS.words || nameLevel >= MATCH_LEVELS.prefixes;
    }
    return (
      level === MATCH_LEVELS.name || (isHeadNoun && food.source !== 'product')
    );
  }

  private getFamiliarity({ id }: Food): number {
    return this.library.findOwnFood(id) ? 2 : Number(this.loggedIds.has(id));
  }

  private listMatches(query: string, sortKeys: SortKey[]): FoodMatch[] {
    const { customFoods, recipeFoods } = this.library;
    this.personalIndex ??= new FoodIndex(
      uniqBy(
        [...customFoods, ...recipeFoods, ...this.loggedFoods],
        food => food.id,
      ),
    );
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
