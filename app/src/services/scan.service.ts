import {
  type PhotoScan,
  photoScanSchema,
  SCAN_TIMEOUT_MS,
  startedScanSchema,
} from '@sorrel/domain';
import type { Photo } from '../types/photoPicker.type';
import type { ApiClient } from './apiClient';

/** Returns the scan's id. */
export async function startScan(
  api: ApiClient,
  photo: Photo,
  hint: string,
): Promise<string> {
  const response = await api.postForm(
    '/scans',
    { hint, image: photo.file },
    { timeout: SCAN_TIMEOUT_MS },
  );
  return startedScanSchema.parse(response.data).id;
}

export async function getScan(
  api: ApiClient,
  scanId: string,
  timeoutMs: number,
  signal: AbortSignal,
): Promise<PhotoScan> {
  const response = await api.get(`/scans/${scanId}`, {
    timeout: timeoutMs,
    signal,
  });
  return photoScanSchema.parse(response.data);
}

export async function confirmScan(
  api: ApiClient,
  scanId: string,
): Promise<void> {
  await api.post(`/scans/${scanId}/confirmation`);
}

export async function cancelScan(
  api: ApiClient,
  scanId: string,
): Promise<void> {
  await api.delete(`/scans/${scanId}`);
}
