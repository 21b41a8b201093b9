import { Injectable } from '@nestjs/common';
import {
  calculateNutrients,
  type Food,
  type NutrientsPer100,
  nutrientsPer100Schema,
  roundTo,
  type ScanCandidate,
  type ScanItem,
} from '@sorrel/domain';
import { compact, pick, uniqBy } from 'es-toolkit';
import { FoodsService } from '../../foods/foods.service.ts';
import type { RecognizedItem } from '../mealRecognizer.ts';
import { getNutrientsPer100G } from './getNutrientsPer100G.ts';
import { listSearchQueries } from './listSearchQueries.ts';
import { selectCandidate } from './selectCandidate.ts';

/** A food found by part of the name needs closer agreement with the model's estimate. */
const MAX_ENERGY_RATIOS = { completeName: 1.5, partialName: 1.2 };
/** Makes a high confidence medium or low, and a medium one low. */
const UNMATCHED_CONFIDENCE_FACTOR = 0.6;

/** Replaces a model's nutrient estimates with official values. */
@Injectable()
export class GroundingService {
  constructor(private readonly foodsService: FoodsService) {}

  groundItems(recognizedItems: RecognizedItem[]): Promise<ScanItem[]> {
    return Promise.all(recognizedItems.map(item => this.groundItem(item)));
  }

  /** Without `estimate`, the name alone decides. */
  async findCandidate(
    name: string,
    estimate?: NutrientsPer100,
  ): Promise<ScanCandidate | undefined> {
    for (const query of listSearchQueries(name)) {
      const foods = await this.foodsService.searchGenericFoods(query);
      const candidates = foods.map(food => buildCandidate(name, food));
      const candidate = estimate
        ? selectCandidate(
            candidates,
            estimate,
            MAX_ENERGY_RATIOS[query === name ? 'completeName' : 'partialName'],
          )
        : candidates[0];
      if (candidate) {
        return candidate;
      }
    }
    return undefined;
  }

  private async groundItem(item: RecognizedItem): Promise<ScanItem> {
    const estimate = nutrientsPer100Schema.parse(item);
    const [, ...alternativeNames] = uniqBy(
      [item.name, ...item.alternatives],
      name => name.toLowerCase(),
    );
    const [match, ...alternatives] = await Promise.all([
      this.findCandidate(item.name, estimate),
      ...alternativeNames.map(name => this.findCandidate(name)),
    ]);
    const candidate = match ?? {
      name: item.name,
      per100: estimate,
      food: null,
    };
    return {
      ...candidate,
      grams: item.grams,
      ...calculateNutrients(candidate.per100, item.grams),
      confidence: roundTo(
        (item.confidencePercent / 100) *
          (match ? 1 : UNMATCHED_CONFIDENCE_FACTOR),
        2,
      ),
      alternatives: compact(alternatives),
    };
  }
}

function buildCandidate(name: string, food: Food): ScanCandidate {
  return {
    name,
    per100: getNutrientsPer100G(food),
    food: pick(food, ['id', 'name', 'source', 'picture']),
  };
}
