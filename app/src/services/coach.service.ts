import {
  type CoachDraft,
  coachDraftSchema,
  type CoachRequest,
} from '@sorrel/domain';
import type { ApiClient } from './apiClient';

export async function createCoachDraft(
  api: ApiClient,
  request: CoachRequest,
  signal?: AbortSignal,
): Promise<CoachDraft> {
  const response = await api.post('/coach', request, { signal });
  return coachDraftSchema.parse(response.data);
}
