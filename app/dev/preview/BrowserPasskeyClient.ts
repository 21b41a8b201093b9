import {
  type AuthenticationOptions,
  type AuthenticationResponse,
  authenticationResponseSchema,
  type RegistrationOptions,
  type RegistrationResponse,
  registrationResponseSchema,
} from '@sorrel/domain';
import { PasskeyError } from '../../src/helpers/passkeyError.helper';
import type {
  PasskeyClient,
  PasskeyErrorCode,
} from '../../src/types/passkeys.type';

const ERROR_CODES: Record<string, PasskeyErrorCode> = {
  NotAllowedError: 'canceled',
  NotSupportedError: 'unsupported',
  InvalidStateError: 'duplicate_passkey',
};

async function readCredentialJson(
  request: Promise<Credential | null>,
): Promise<unknown> {
  const credential = await request.catch(({ name, message }: DOMException) => {
    throw new PasskeyError(ERROR_CODES[name] ?? 'failed', message);
  });
  return credential instanceof PublicKeyCredential ? credential.toJSON() : null;
}

/** The browser's WebAuthn API, which the server verifies as it does a phone's. */
export class BrowserPasskeyClient implements PasskeyClient {
  isSupported(): Promise<boolean> {
    return PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable();
  }

  async createCredential(
    options: RegistrationOptions,
  ): Promise<RegistrationResponse> {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(options);
    return registrationResponseSchema.parse(
      await readCredentialJson(navigator.credentials.create({ publicKey })),
    );
  }

  async getCredential(
    options: AuthenticationOptions,
  ): Promise<AuthenticationResponse> {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(options);
    return authenticationResponseSchema.parse(
      await readCredentialJson(navigator.credentials.get({ publicKey })),
    );
  }
}
