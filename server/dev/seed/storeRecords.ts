import type { INestApplication } from '@nestjs/common';
import type { RecordWrite } from '@sorrel/domain';
import { SyncService } from '../../src/sync/sync.service.ts';

/** Stores records as a phone's sync would, and throws when one is invalid. */
export async function storeRecords(
  app: INestApplication,
  userId: string,
  records: RecordWrite[],
  updatedAt = 1,
): Promise<void> {
  const changes = records.map(record => ({ ...record, updatedAt }));
  const { rejected } = await app
    .get(SyncService)
    .syncRecords(userId, { cursor: Number.MAX_SAFE_INTEGER, changes });
  if (rejected.length > 0) {
    throw new Error(
      `records were rejected: ${JSON.stringify(rejected.slice(0, 3))}`,
    );
  }
}
