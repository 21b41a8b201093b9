import {
  type SyncRequest,
  type SyncResponse,
  syncResponseSchema,
} from '@sorrel/domain';
import type { ApiClient } from './apiClient';

export async function postSync(
  api: ApiClient,
  request: SyncRequest,
  signal?: AbortSignal,
): Promise<SyncResponse> {
  const response = await api.post('/sync', request, { signal });
  return syncResponseSchema.parse(response.data);
}
