import type { PasskeyClient } from '../types/passkeys.type';

export function createPasskeyClient(): PasskeyClient {
  return {};
}
