import {
  type Session,
  type SessionRequest,
  sessionSchema,
} from '@sorrel/domain';
import type { ApiClient } from './apiClient';

export async function requestEmailCode(
  api: ApiClient,
  email: string,
  signal?: AbortSignal,
): Promise<void> {
  await api.post('/auth/email-codes', { email }, { signal });
}

export async function createSession(
  api: ApiClient,
  request: SessionRequest,
  signal?: AbortSignal,
): Promise<Session> {
  const response = await api.post('/auth/sessions', request, { signal });
  return sessionSchema.parse(response.data);
}

export async function revokeSession(
  api: ApiClient,
  signal?: AbortSignal,
): Promise<void> {
  await api.delete('/auth/sessions/current', { signal });
}

export async function revokeOtherSessions(
  api: ApiClient,
  signal?: AbortSignal,
): Promise<void> {
  await api.delete('/auth/sessions/others', { signal });
}
