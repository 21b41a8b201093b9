import {
  type AuthenticationOptions,
  authenticationOptionsSchema,
  type AuthenticationResponse,
  type Passkey,
  passkeyListSchema,
  type RegistrationOptions,
  registrationOptionsSchema,
  type RegistrationResponse,
  type Session,
  sessionSchema,
} from '@sorrel/domain';
import type { ApiClient } from './apiClient';

export async function listPasskeys(
  api: ApiClient,
  signal?: AbortSignal,
): Promise<Passkey[]> {
  const response = await api.get('/passkeys', { signal });
  return passkeyListSchema.parse(response.data);
}

export async function removePasskey(
  api: ApiClient,
  passkeyId: string,
  signal?: AbortSignal,
): Promise<void> {
  await api.delete(`/passkeys/${passkeyId}`, { signal });
}

export async function requestRegistrationOptions(
  api: ApiClient,
  signal?: AbortSignal,
): Promise<RegistrationOptions> {
  const response = await api.post(
    '/passkeys/registration-options',
    {},
    { signal },
  );
  return registrationOptionsSchema.parse(response.data);
}

export async function registerPasskey(
  api: ApiClient,
  credential: RegistrationResponse,
  signal?: AbortSignal,
): Promise<void> {
  await api.post('/passkeys', credential, { signal });
}

export async function requestAuthenticationOptions(
  api: ApiClient,
  signal?: AbortSignal,
): Promise<AuthenticationOptions> {
  const response = await api.post(
    '/passkeys/authentication-options',
    {},
    { signal },
  );
  return authenticationOptionsSchema.parse(response.data);
}

export async function createPasskeySession(
  api: ApiClient,
  credential: AuthenticationResponse,
  signal?: AbortSignal,
): Promise<Session> {
  const response = await api.post('/passkeys/sessions', credential, { signal });
  return sessionSchema.parse(response.data);
}
