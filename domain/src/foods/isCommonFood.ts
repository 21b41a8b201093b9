import type { Food } from './food.ts';

/** The everyday foods that every phone caches have ids of the form `common:<slug>`. */
export function isCommonFood({ id }: Food): boolean {
  return id.startsWith('common:');
}
