import { Controller, Get, Param, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import {
  type Food,
  foodSchema,
  type FoodSearch,
  foodSearchSchema,
} from '@sorrel/domain';
import { UserId } from '../auth/auth.decorators.ts';
import { FoodsService } from './foods.service.ts';
import { Language } from './language.decorator.ts';

@Controller('foods')
export class FoodsController {
  constructor(private readonly foodsService: FoodsService) {}

  @Get()
  @ApiOkResponse({ standardSchema: foodSchema.array() })
  searchFoods(
    @UserId() userId: string,
    @Query({ schema: foodSearchSchema }) { q }: FoodSearch,
    @Language() language: string,
  ): Promise<Food[]> {
    return this.foodsService.searchFoods(userId, q, language);
  }

  @Get('common')
  @ApiOkResponse({ standardSchema: foodSchema.array() })
  listCommonFoods(@Language() language: string): Promise<Food[]> {
    return this.foodsService.listCommonFoods(language);
  }

  @Get('barcode/:code')
  @ApiOkResponse({ standardSchema: foodSchema })
  getFoodByBarcode(
    @UserId() userId: string,
    @Param('code') code: string,
    @Language() language: string,
  ): Promise<Food> {
    return this.foodsService.getFoodByBarcode(userId, code, language);
  }
}
