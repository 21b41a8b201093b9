import { HttpStatus, Injectable } from '@nestjs/common';
import { convertCustomFood, type Food, normalizeBarcode } from '@sorrel/domain';
import { orderBy, uniqBy } from 'es-toolkit';
import { ApiException } from '../http/apiException.ts';
import { type CatalogFood, localizeFood } from './catalogFood.ts';
import { COMMON_FOODS } from './common/commonFoods.ts';
import { type CustomFoodRow, FoodsRepository } from './foods.repository.ts';
import { FoodSearchService } from './search/foodSearch.service.ts';
import { rankCustomFoods } from './search/rankFoods.ts';
import { type ParsedQuery, relaxQuery } from './search/searchTerms.ts';

const MAX_RESULT_COUNT = 30;

function applyCorrection(
  food: CatalogFood,
  customFoods: CustomFoodRow[],
  language: string,
): Food {
  const correction = customFoods.find(
    customFood => customFood.correctedFoodId === food.id,
  );
  return correction
    ? convertCustomFood(correction.id, correction)
    : localizeFood(food, language);
}

@Injectable()
export class FoodsService {
  constructor(
    private readonly foodsRepository: FoodsRepository,
    private readonly foodSearchService: FoodSearchService,
  ) {}

  async searchFoods(
    userId: string,
    text: string,
    language: string,
  ): Promise<Food[]> {
    const query = await this.foodSearchService.parseQuery(text);
    const foods = await this.listMatchingFoods(userId, query, language);
    return foods.length > 0
      ? foods
      : this.listMatchingFoods(userId, relaxQuery(query), language);
  }

  /** Staples come first, so the app can break ties by this order. */
  async listCommonFoods(language: string): Promise<Food[]> {
    const foods = await this.foodsRepository.listFoods(
      COMMON_FOODS.map(food => food.details.id),
    );
    return orderBy(foods, ['popularity'], ['desc']).map(food =>
      localizeFood(food, language),
    );
  }

  async getFoodByBarcode(
    userId: string,
    code: string,
    language: string,
  ): Promise<Food> {
    const barcode = normalizeBarcode(code);
    if (!barcode) {
      throw new ApiException(
        HttpStatus.BAD_REQUEST,
        'invalid_barcode',
        'code must be a GTIN of 8, 12, 13 or 14 digits with a valid check digit',
      );
    }
    const customFoods = await this.foodsRepository.listCustomFoods(userId);
    const customFood = customFoods.find(food => food.barcode === barcode);
    if (customFood) {
      return convertCustomFood(customFood.id, customFood);
    }
    const product = await this.foodsRepository.findProduct(barcode);
    if (!product) {
      throw new ApiException(
        HttpStatus.NOT_FOUND,
        'food_not_found',
        `no food has barcode ${barcode}`,
      );
    }
    return applyCorrection(product, customFoods, language);
  }

  /** The user's custom foods, then the catalog. A correction replaces the food that it corrects. */
  private async listMatchingFoods(
    userId: string,
    query: ParsedQuery,
    language: string,
  ): Promise<Food[]> {
    const customFoods = await this.foodsRepository.listCustomFoods(userId);
    const catalogFoods = await this.foodSearchService.searchCatalog(
      userId,
      query,
      language,
    );
    const foods = [
      ...rankCustomFoods(
        customFoods.map(food => convertCustomFood(food.id, food)),
        query,
      ),
      ...catalogFoods
        .slice(0, MAX_RESULT_COUNT)
        .map(food => applyCorrection(food, customFoods, language)),
    ];
    return uniqBy(foods, food => food.id).slice(0, MAX_RESULT_COUNT);
  }
}
