import {
  type SyncRequest,
  type SyncResponse,
  syncResponseSchema,
} from '@sorrel/domain';
import type { ApiClient } from './apiClient';

// A full page of 1 MB takes 63 s at 128 kbit/s.
const SYNC_TIMEOUT_MS = 90_000;

export async function postSync(
  api: ApiClient,
  request: SyncRequest,
  signal?: AbortSignal,
): Promise<SyncResponse> {
  const response = await api.post('/sync', request, {
    signal,
    timeout: SYNC_TIMEOUT_MS,
  });
  return syncResponseSchema.parse(response.data);
}
