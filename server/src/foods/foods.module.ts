import { Module } from '@nestjs/common';
import { FoodsController } from './foods.controller.ts';
import { FoodsRepository } from './foods.repository.ts';
import { FoodsService } from './foods.service.ts';
import { FoodSearchRepository } from './search/foodSearch.repository.ts';
import { FoodSearchService } from './search/foodSearch.service.ts';
import { FoodWordsRepository } from './search/foodWords.repository.ts';

@Module({
  controllers: [FoodsController],
  providers: [
    FoodsService,
    FoodsRepository,
    FoodSearchService,
    FoodSearchRepository,
    FoodWordsRepository,
  ],
  exports: [FoodsService],
})
export class FoodsModule {}
