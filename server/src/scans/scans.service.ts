import { HttpStatus, Injectable, type OnModuleInit } from '@nestjs/common';
import { isScanRunning, type PhotoScan, SCAN_TIMEOUT_MS } from '@sorrel/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { subHours } from 'date-fns/subHours';
import { Clock } from '../clock/clock.ts';
import { Database } from '../database/database.ts';
import { ApiException } from '../http/apiException.ts';
import { JobsService } from '../jobs/jobs.service.ts';
import { QuotasService } from '../quotas/quotas.service.ts';
import { type ScanResult, ScansRepository } from './scans.repository.ts';

const UNREAD_RESULT_TIMEOUT_MS = 5 * millisecondsInMinute;
const RETENTION_HOURS = 24;

/** Changes a scan's state and its quota reservation together. */
@Injectable()
export class ScansService implements OnModuleInit {
  constructor(
    private readonly scansRepository: ScansRepository,
    private readonly quotasService: QuotasService,
    private readonly jobsService: JobsService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobsService.registerJob({
      name: 'delete_old_photo_scans',
      intervalMin: 60,
      run: () =>
        this.scansRepository.deleteScansStartedBefore(
          subHours(this.clock.getNow(), RETENTION_HOURS),
        ),
    });
  }

  /** Returns the id of the new scan, or throws 402. */
  createScan(userId: string): Promise<string> {
    return this.database.runInTransaction(async () => {
      const scanId = await this.quotasService.reserveQuota(
        userId,
        'photoScans',
        SCAN_TIMEOUT_MS,
      );
      await this.scansRepository.insertScan(
        scanId,
        userId,
        this.clock.getNow(),
      );
      return scanId;
    });
  }

  markRecognizing(scanId: string): Promise<void> {
    return this.scansRepository.changeState(scanId, 'uploading', 'recognising');
  }

  /** Discards `result` when the scan has been canceled or has timed out. */
  finishScan(
    userId: string,
    scanId: string,
    result: ScanResult,
  ): Promise<void> {
    return this.database.runInTransaction(async () => {
      const scan = await this.scansRepository.lockScan(scanId, userId);
      if (scan && isScanRunning(scan) && !this.isOverdue(scan)) {
        await this.storeResult(scanId, result);
      }
    });
  }

  /** The first read of a result with items commits the quota. */
  readScan(userId: string, scanId: string): Promise<PhotoScan> {
    return this.database.runInTransaction(async () => {
      const scan = await this.lockOwnScan(userId, scanId);
      const hasTimedOut =
        scan.items.length > 0
          ? !(await this.quotasService.commitQuota(scanId))
          : this.isOverdue(scan);
      return hasTimedOut
        ? this.storeResult(scanId, { state: 'timed_out', items: [] })
        : scan;
    });
  }

  async confirmScan(userId: string, scanId: string): Promise<void> {
    const { state } = await this.readScan(userId, scanId);
    if (state !== 'ready' && state !== 'confirmed') {
      throw new ApiException(
        HttpStatus.CONFLICT,
        'scan_not_ready',
        `scan state must be ready, received ${state}`,
      );
    }
    await this.scansRepository.changeState(scanId, 'ready', 'confirmed');
  }

  deleteScan(userId: string, scanId: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      await this.lockOwnScan(userId, scanId);
      await this.scansRepository.deleteScan(scanId);
      await this.quotasService.releaseQuota(scanId);
    });
  }

  private isOverdue(scan: PhotoScan): boolean {
    return (
      isScanRunning(scan) &&
      differenceInMilliseconds(this.clock.getNow(), scan.startedAt) >=
        SCAN_TIMEOUT_MS
    );
  }

  private async storeResult(
    scanId: string,
    result: ScanResult,
  ): Promise<PhotoScan> {
    if (result.items.length > 0) {
      await this.quotasService.extendReservation(
        scanId,
        UNREAD_RESULT_TIMEOUT_MS,
      );
    } else {
      await this.quotasService.releaseQuota(scanId);
    }
    return this.scansRepository.storeResult(
      scanId,
      result,
      this.clock.getNow(),
    );
  }

  private async lockOwnScan(
    userId: string,
    scanId: string,
  ): Promise<PhotoScan> {
    const scan = await this.scansRepository.lockScan(scanId, userId);
    if (!scan) {
      throw new ApiException(
        HttpStatus.NOT_FOUND,
        'scan_not_found',
        `the user has no scan with id ${scanId}`,
      );
    }
    return scan;
  }
}
