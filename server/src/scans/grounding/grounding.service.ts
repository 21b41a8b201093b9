import { Injectable } from '@nestjs/common';
import {
  calculateNutrients,
  type NutrientsPer100,
  nutrientsPer100Schema,
  roundTo,
  type ScanCandidate,
  type ScanItem,
} from '@sorrel/domain';
import { compact, memoize, pick, uniqBy } from 'es-toolkit';
import { DEFAULT_LANGUAGE, localizeFood } from '../../foods/catalogFood.ts';
import type { RecognizedItem } from '../mealRecognizer.ts';
import { getNutrientsPer100G } from './getNutrientsPer100G.ts';
import { GroundingRepository } from './grounding.repository.ts';
import { calculateNameSimilarity } from './nameSimilarity.ts';
import { parseName } from './parseName.ts';
import {
  findTypicalValues,
  MIN_SIMILARITY,
  type NameMatch,
  selectMatch,
} from './selectMatch.ts';

/** Makes a high confidence medium or low, and a medium one low. */
const UNMATCHED_CONFIDENCE_FACTOR = 0.6;

/** The cache is bounded by the number of generic foods. */
const parseCatalogName = memoize(parseName);

/** Replaces a model's nutrient estimates with official values. */
@Injectable()
export class GroundingService {
  constructor(private readonly groundingRepository: GroundingRepository) {}

  groundItems(recognizedItems: RecognizedItem[]): Promise<ScanItem[]> {
    return Promise.all(recognizedItems.map(item => this.groundItem(item)));
  }

  /** Without `estimate`, the name alone decides. */
  async findCandidate(
    name: string,
    estimate?: NutrientsPer100,
  ): Promise<ScanCandidate | undefined> {
    const matches = await this.listMatches(name);
    const expectedValues = estimate ?? findTypicalValues(matches);
    const match = expectedValues && selectMatch(matches, expectedValues);
    if (!match) {
      return undefined;
    }
    const food = localizeFood(match.food, DEFAULT_LANGUAGE);
    return {
      name,
      per100: match.per100,
      food: pick(food, ['id', 'name', 'source', 'picture']),
    };
  }

  private async listMatches(name: string): Promise<NameMatch[]> {
    const query = parseName(name);
    const foods = await this.groundingRepository.listOverlappingFoods(
      query.filter(({ role }) => role === 'head').map(({ word }) => word),
      query.filter(({ role }) => role !== 'ordinary').map(({ word }) => word),
    );
    return foods
      .map(food => ({
        food,
        per100: getNutrientsPer100G(food),
        similarity: Math.max(
          ...[food.name, ...food.synonyms].map(foodName =>
            calculateNameSimilarity(query, parseCatalogName(foodName)),
          ),
        ),
      }))
      .filter(({ similarity }) => similarity >= MIN_SIMILARITY);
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
