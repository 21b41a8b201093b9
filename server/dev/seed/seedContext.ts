import type { INestApplication } from '@nestjs/common';
import type { LocalDate } from '@sorrel/domain';

export const HISTORY_DAY_COUNT = 42;

/** What each part of the demo seed receives. */
export type SeedContext = {
  app: INestApplication;
  /** The name given to `signInDemoAccount`, unique per demo account. */
  account: string;
  userId: string;
  timeZone: string;
  today: LocalDate;
  /** Six weeks, ending today. */
  dates: LocalDate[];
};

/** A repeatable pseudorandom number in [0, 1) for each `seed`. */
export function getPseudorandom(seed: number): number {
  return Math.abs(Math.sin(seed + 1) * 10_000) % 1;
}
