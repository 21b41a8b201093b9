import type { DestinationStream } from 'pino';
import { createGooglePlayClient } from './billing/googlePlayClient.ts';
import type { PlayClient } from './billing/playClient.ts';
import { Clock } from './clock/clock.ts';
import type { CoachModel } from './coach/coachModel.ts';
import { createInferenceCoachModel } from './coach/inferenceCoachModel.ts';
import type { Config } from './config/config.ts';
import { InferenceClient } from './inference/inferenceClient.ts';
import { createInferenceMealRecognizer } from './scans/inferenceMealRecognizer.ts';
import type { MealRecognizer } from './scans/mealRecognizer.ts';

/** What an entry point hands to the server. */
export type ServerDependencies = {
  config: Config;
  clock: Clock;
  logDestination: DestinationStream;
  mealRecognizer: MealRecognizer;
  coachModel: CoachModel;
  playClient: PlayClient;
  /** Web origins that may use passkeys besides the Android app. Production has none. */
  passkeyWebOrigins: string[];
};

export function createProductionDependencies(
  config: Config,
): ServerDependencies {
  const inferenceClient = new InferenceClient(config);
  return {
    config,
    clock: new Clock(),
    logDestination: process.stdout,
    mealRecognizer: createInferenceMealRecognizer(inferenceClient),
    coachModel: createInferenceCoachModel(inferenceClient),
    playClient: createGooglePlayClient(config),
    passkeyWebOrigins: [],
  };
}
