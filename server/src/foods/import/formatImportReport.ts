import { sum } from 'es-toolkit';
import type { ImportReport } from './importCatalog.ts';

export function formatImportReport({
  rowCount,
  addedCount,
  updatedCount,
  unchangedCount,
  skippedCounts,
}: ImportReport): string {
  const reasonLines = Object.entries(skippedCounts)
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([reason, count]) => `  ${reason}: ${count}`);
  return [
    `${rowCount} rows: ${addedCount} added, ${updatedCount} updated, ${unchangedCount} unchanged, ${sum(Object.values(skippedCounts))} skipped`,
    ...reasonLines,
  ].join('\n');
}
