import { isScanRunning, type PhotoScan, SCAN_TIMEOUT_MS } from '@sorrel/domain';
import { delay } from 'es-toolkit';
import { type ApiClient, getErrorCode } from '../services/apiClient';
import { cancelScan, getScan, startScan } from '../services/scan.service';
import type { Clock } from '../types/device.type';
import type { Photo } from '../types/photoPicker.type';

export type ScanProblem =
  'noFood' | 'timedOut' | 'failed' | 'busy' | 'offline' | 'quotaExceeded';

type ScanContext = { api: ApiClient; clock: Clock; signal: AbortSignal };

const POLL_INTERVAL_MS = 400;
const MIN_POLL_TIMEOUT_MS = 1500;

const PROBLEMS_BY_ERROR_CODE: Record<string, ScanProblem> = {
  offline: 'offline',
  quota_exceeded: 'quotaExceeded',
  recognition_busy: 'busy',
  too_many_requests: 'busy',
};

function ignoreLostConnection(error: unknown): null {
  if (getErrorCode(error) !== 'offline') {
    throw error;
  }
  return null;
}

/** Checks the deadline after each poll, so that a result that arrived while the app was suspended is read. */
async function pollScan(
  { api, clock, signal }: ScanContext,
  scanId: string,
  deadlineMs: number,
): Promise<PhotoScan | null> {
  do {
    await delay(POLL_INTERVAL_MS, { signal });
    const timeoutMs = Math.max(
      MIN_POLL_TIMEOUT_MS,
      deadlineMs - clock.getNowMs(),
    );
    const scan = await getScan(api, scanId, timeoutMs, signal).catch(
      ignoreLostConnection,
    );
    if (scan && !isScanRunning(scan)) {
      return scan;
    }
  } while (clock.getNowMs() < deadlineMs);
  return null;
}

function interpretScan(scan: PhotoScan | null): PhotoScan | ScanProblem {
  if (!scan || scan.state === 'timed_out') {
    return 'timedOut';
  }
  if (scan.state === 'failed') {
    return 'failed';
  }
  return scan.items.length > 0 ? scan : 'noFood';
}

/** Resolves to a scan with items, or to the reason why there is none. Cancels a scan that it abandons. */
export async function runScan(
  context: ScanContext,
  photo: Photo,
  hint: string,
): Promise<PhotoScan | ScanProblem> {
  const { api, clock } = context;
  const deadlineMs = clock.getNowMs() + SCAN_TIMEOUT_MS;
  let scanId: string | null = null;
  let scan: PhotoScan | null = null;
  try {
    // The upload takes no signal: canceling the scan requires the id in its reply.
    scanId = await startScan(api, photo, hint);
    scan = await pollScan(context, scanId, deadlineMs);
    return interpretScan(scan);
  } catch (error) {
    if (clock.getNowMs() >= deadlineMs) {
      return 'timedOut';
    }
    return PROBLEMS_BY_ERROR_CODE[getErrorCode(error) ?? ''] ?? 'failed';
  } finally {
    if (scanId && !scan) {
      cancelScan(api, scanId).catch(error =>
        console.warn('cancelScan failed', error),
      );
    }
  }
}
