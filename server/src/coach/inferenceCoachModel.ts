import type { InferenceClient } from '../inference/inferenceClient.ts';
import type { CoachModel } from './coachModel.ts';

export function createInferenceCoachModel(
  _inferenceClient: InferenceClient,
): CoachModel {
  return {};
}
