import { Injectable } from '@nestjs/common';
import { isEqual, sortBy, uniq, uniqBy, uniqWith } from 'es-toolkit';
import type { CatalogFood } from '../catalogFood.ts';
import { FoodSearchRepository } from './foodSearch.repository.ts';
import { FoodWordsRepository } from './foodWords.repository.ts';
import { rankCatalogFoods } from './rankFoods.ts';
import {
  listRewriteCandidates,
  removeAmount,
  rewriteWords,
} from './rewriteQuery.ts';
import {
  type Correction,
  getMaxEditCount,
  type ParsedQuery,
  splitQueryWords,
} from './searchTerms.ts';

const MIN_LENGTH_FOR_PREFIX_TYPO = 5;

@Injectable()
export class FoodSearchService {
  constructor(
    private readonly foodSearchRepository: FoodSearchRepository,
    private readonly foodWordsRepository: FoodWordsRepository,
  ) {}

  /** Returns the text as typed and, where it differs, as the catalog would spell it. */
  async parseQuery(text: string): Promise<ParsedQuery> {
    const typedWords = splitQueryWords(text);
    if (typedWords.length === 0) {
      return [];
    }
    const nameWords = splitQueryWords(removeAmount(text));
    const knownWords = await this.foodWordsRepository.listKnownWords(
      listRewriteCandidates(nameWords),
    );
    const variants = uniqWith(
      [typedWords, rewriteWords(nameWords, new Set(knownWords))],
      isEqual,
    );

    const correctionsByWord = new Map<string, Correction[]>();
    const allWords = uniq(variants.flat());
    const unknownWords =
      await this.foodWordsRepository.listUnknownPrefixes(allWords);
    for (const word of allWords) {
      // A final "i" may be a stemmed "y", so "turki" being the start of "turkish" proves nothing.
      const isKnown = word.endsWith('i')
        ? knownWords.includes(word)
        : !unknownWords.includes(word);
      correctionsByWord.set(word, await this.listCorrections(word, isKnown));
    }
    return variants.map(words =>
      words.map(word => ({
        word,
        corrections: correctionsByWord.get(word) ?? [],
      })),
    );
  }

  async searchCatalog(
    userId: string,
    query: ParsedQuery,
    language: string,
  ): Promise<CatalogFood[]> {
    if (query.length === 0) {
      return [];
    }
    const { loggedFoods, genericFoods, products } =
      await this.foodSearchRepository.listCandidates(userId, query);
    return rankCatalogFoods(
      uniqBy([...loggedFoods, ...genericFoods, ...products], food => food.id),
      {
        query,
        language,
        loggedFoodIds: new Set(loggedFoods.map(food => food.id)),
      },
    );
  }

  private async listCorrections(
    word: string,
    isKnown: boolean,
  ): Promise<Correction[]> {
    const maxEditCount = getMaxEditCount(word);
    if (maxEditCount === 0) {
      return [];
    }
    if (isKnown) {
      // Publishers misspell long words too ("spagetti"), but "batter" is not a misspelled "butter".
      return maxEditCount > 1
        ? this.foodWordsRepository.listCommonSpellings(word)
        : [];
    }
    // Stemming turns "turky" into "turki", which is further from "turkey".
    const spellings = uniq([word, word.replace(/i$/, 'y')]);
    const similarWords = await Promise.all(
      spellings.map(spelling =>
        this.foodWordsRepository.listSimilarWords(spelling, maxEditCount),
      ),
    );
    const corrections = sortBy(similarWords.flat(), ['editCount']);
    return corrections.length > 0 || word.length < MIN_LENGTH_FOR_PREFIX_TYPO
      ? corrections
      : this.foodWordsRepository.listCommonCompletions(word);
  }
}
