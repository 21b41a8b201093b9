import { Injectable } from '@nestjs/common';
import { uniqBy } from 'es-toolkit';
import type { CatalogFood } from '../catalogFood.ts';
import { FoodSearchRepository } from './foodSearch.repository.ts';
import { rankCatalogFoods } from './rankFoods.ts';
import {
  getMaxEditCount,
  type SearchTerm,
  splitQueryWords,
} from './searchTerms.ts';

@Injectable()
export class FoodSearchService {
  constructor(private readonly foodSearchRepository: FoodSearchRepository) {}

  /** Only a word that no generic food has gets corrections: "batter" never finds butter. */
  async parseQuery(query: string): Promise<SearchTerm[]> {
    const words = splitQueryWords(query);
    const unknownWords = await this.foodSearchRepository.listUnknownWords(
      words.filter(word => getMaxEditCount(word) > 0),
    );
    const terms: SearchTerm[] = [];
    for (const word of words) {
      const corrections = unknownWords.includes(word)
        ? await this.foodSearchRepository.listCorrections(
            word,
            getMaxEditCount(word),
          )
        : [];
      terms.push({ word, corrections });
    }
    return terms;
  }

  async searchCatalog(
    userId: string,
    terms: SearchTerm[],
    language: string,
  ): Promise<CatalogFood[]> {
    const [loggedFoods, genericFoods, products] = await Promise.all([
      this.foodSearchRepository.listLoggedFoods(userId, terms),
      this.foodSearchRepository.listGenericFoods(terms),
      this.foodSearchRepository.listProducts(terms),
    ]);
    return rankCatalogFoods(
      uniqBy([...loggedFoods, ...genericFoods, ...products], food => food.id),
      {
        terms,
        language,
        loggedFoodIds: new Set(loggedFoods.map(food => food.id)),
      },
    );
  }

  async searchGenericFoods(
    terms: SearchTerm[],
    language: string,
  ): Promise<CatalogFood[]> {
    return rankCatalogFoods(
      await this.foodSearchRepository.listGenericFoods(terms),
      { terms, language },
    );
  }
}
