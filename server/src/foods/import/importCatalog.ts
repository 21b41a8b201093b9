import { Readable } from 'node:stream';
import type { FoodPublisher } from '@sorrel/domain';
import { Database } from '../../database/database.ts';
import type { CatalogFood } from '../catalogFood.ts';
import { COMMON_FOODS, resolveCommonFood } from '../common/commonFoods.ts';
import { FoodsRepository } from '../foods.repository.ts';
import { type DownloadFile, listDownloadFiles } from './files/downloadFiles.ts';
import type { FoodParser, ParsedRow, SkipReason } from './parsedFood.ts';
import { parseCiqual } from './parsers/ciqual.ts';
import { parseFineli } from './parsers/fineli.ts';
import { parseFndds } from './parsers/fndds.ts';
import { parseOpenFoodFacts } from './parsers/openFoodFacts.ts';
import { parseUsda } from './parsers/usda.ts';
import { validateFood } from './validateFood.ts';

const BATCH_SIZE = 1000;
/** Of the complete official downloads, USDA Foundation has the most foods without values: 12%. */
const MAX_ROWS_WITHOUT_VALUES = { count: 100, ratio: 0.25 };

const PARSERS: Record<FoodPublisher, FoodParser> = {
  ciqual: parseCiqual,
  fineli: parseFineli,
  usda: parseUsda,
  fndds: parseFndds,
  openfoodfacts: parseOpenFoodFacts,
};

export type ImportReport = {
  rowCount: number;
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
  skippedCounts: Partial<Record<SkipReason, number>>;
};

type ImportOptions = {
  databaseUrl: string;
  publisher: FoodPublisher;
  paths: string[];
  onProgress?: (message: string) => void;
};

function reportBytesRead(
  file: DownloadFile,
  onProgress: ImportOptions['onProgress'],
): DownloadFile {
  async function* readChunks(): AsyncGenerator<Buffer> {
    let byteCount = 0;
    for await (const chunk of file.readChunks()) {
      byteCount += chunk.length;
      onProgress?.(`Reading ${file.path}: ${Math.round(byteCount / 1e6)} MB`);
      yield chunk;
    }
  }
  return { ...file, readChunks };
}

/** Yields batches of valid foods with distinct ids, and counts the other rows in `report`. Of two rows with one id, the later wins. */
async function* createBatches(
  publisher: FoodPublisher,
  rows: AsyncIterable<ParsedRow>,
  report: ImportReport,
): AsyncGenerator<CatalogFood[]> {
  const batch = new Map<string, CatalogFood>();
  const countSkippedRow = (reason: SkipReason): void => {
    report.skippedCounts[reason] = (report.skippedCounts[reason] ?? 0) + 1;
  };

  for await (const row of rows) {
    report.rowCount += 1;
    const result = typeof row === 'string' ? row : validateFood(publisher, row);
    if (typeof result === 'string') {
      countSkippedRow(result);
      continue;
    }
    if (batch.has(result.id)) {
      countSkippedRow('duplicate or older revision');
    } else if (batch.size === BATCH_SIZE) {
      yield [...batch.values()];
      batch.clear();
    }
    batch.set(result.id, result);
  }
  yield [...batch.values()];
}

/** A plain CSV file that is cut between two values still parses, but leaves many foods without values. */
function assertValuesComplete({ rowCount, skippedCounts }: ImportReport): void {
  const { count, ratio } = MAX_ROWS_WITHOUT_VALUES;
  const incompleteCount =
    (skippedCounts['no energy'] ?? 0) +
    (skippedCounts['missing macronutrient'] ?? 0);
  if (incompleteCount > Math.max(count, ratio * rowCount)) {
    throw new Error(
      `${incompleteCount} of ${rowCount} foods lack energy or a macronutrient: the nutrient file is truncated or from another release`,
    );
  }
}

async function updateCommonFoods(
  foodsRepository: FoodsRepository,
): Promise<void> {
  const sourceFoods = await foodsRepository.listFoods(
    COMMON_FOODS.map(food => food.sourceFoodId),
  );
  await foodsRepository.upsertFoods(
    COMMON_FOODS.flatMap(commonFood => {
      const sourceFood = sourceFoods.find(
        food => food.id === commonFood.sourceFoodId,
      );
      return sourceFood ? [resolveCommonFood(commonFood, sourceFood)] : [];
    }),
  );
}

/** Imports in one transaction, so a failure leaves the catalog as it was. */
export async function importCatalog({
  databaseUrl,
  publisher,
  paths,
  onProgress,
}: ImportOptions): Promise<ImportReport> {
  const report: ImportReport = {
    rowCount: 0,
    addedCount: 0,
    updatedCount: 0,
    unchangedCount: 0,
    skippedCounts: {},
  };
  const files = await listDownloadFiles(paths);
  const rows = PARSERS[publisher](
    files.map(file => reportBytesRead(file, onProgress)),
    databaseUrl,
  );
  const database = new Database(databaseUrl);
  const foodsRepository = new FoodsRepository(database);
  try {
    await database.runInTransaction(async () => {
      // The stream parses the next batch while PostgreSQL writes the current one.
      const batches: AsyncIterable<CatalogFood[]> = Readable.from(
        createBatches(publisher, rows, report),
      );
      for await (const batch of batches) {
        const { addedCount, updatedCount } =
          await foodsRepository.upsertFoods(batch);
        report.addedCount += addedCount;
        report.updatedCount += updatedCount;
        report.unchangedCount += batch.length - addedCount - updatedCount;
        onProgress?.(`Processed ${report.rowCount} rows`);
      }
      if (report.rowCount === 0) {
        throw new Error(
          `expected ${publisher} foods, found no rows in ${paths.join(', ')}`,
        );
      }
      if (publisher === 'fineli' || publisher === 'usda') {
        assertValuesComplete(report);
      }
      await updateCommonFoods(foodsRepository);
      await foodsRepository.refreshWords();
    });
    await foodsRepository.vacuumFoods();
    return report;
  } finally {
    await database.close();
  }
}
