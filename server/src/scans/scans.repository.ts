import { Injectable } from '@nestjs/common';
import type { PhotoScan } from '@sorrel/domain';
import { Database } from '../database/database.ts';

export type ScanResult = Pick<PhotoScan, 'state' | 'items'>;

@Injectable()
export class ScansRepository {
  constructor(private readonly database: Database) {}

  async insertScan(scanId: string, userId: string, now: Date): Promise<void> {
    await this.database.query(
      `INSERT INTO photo_scans (id, user_id, state, started_at) VALUES ($1, $2, 'uploading', $3)`,
      [scanId, userId, now],
    );
  }

  /** Locks the scan until the current transaction ends. */
  lockScan(scanId: string, userId: string): Promise<PhotoScan | undefined> {
    return this.database.queryOptional(
      `SELECT id, state, items, started_at, finished_at FROM photo_scans
       WHERE id = $1 AND user_id = $2 FOR UPDATE`,
      [scanId, userId],
    );
  }

  async changeState(
    scanId: string,
    currentState: PhotoScan['state'],
    nextState: PhotoScan['state'],
  ): Promise<void> {
    await this.database.query(
      'UPDATE photo_scans SET state = $3 WHERE id = $1 AND state = $2',
      [scanId, currentState, nextState],
    );
  }

  storeResult(
    scanId: string,
    { state, items }: ScanResult,
    now: Date,
  ): Promise<PhotoScan> {
    return this.database.queryOne(
      `UPDATE photo_scans SET state = $2, items = $3, finished_at = $4 WHERE id = $1
       RETURNING id, state, items, started_at, finished_at`,
      [scanId, state, JSON.stringify(items), now],
    );
  }

  async deleteScan(scanId: string): Promise<void> {
    await this.database.query('DELETE FROM photo_scans WHERE id = $1', [
      scanId,
    ]);
  }

  async deleteScansStartedBefore(cutoff: Date): Promise<void> {
    await this.database.query('DELETE FROM photo_scans WHERE started_at < $1', [
      cutoff,
    ]);
  }
}
