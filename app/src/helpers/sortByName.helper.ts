import { normalizeSearchText } from '@sorrel/domain';
import { sortBy } from 'es-toolkit';

export function sortByName<Item extends { name: string }>(
  items: readonly Item[],
): Item[] {
  return sortBy(items, [item => normalizeSearchText(item.name)]);
}
