import { type Account, accountSchema } from '@sorrel/domain';
import type { ApiClient } from './apiClient';

export async function getAccount(
  api: ApiClient,
  signal?: AbortSignal,
): Promise<Account> {
  const response = await api.get('/me', { signal });
  return accountSchema.parse(response.data);
}

export async function deleteAccount(
  api: ApiClient,
  signal?: AbortSignal,
): Promise<void> {
  await api.delete('/me', { signal });
}
