import type {
  AuthenticationOptions,
  AuthenticationResponse,
  RegistrationOptions,
  RegistrationResponse,
} from '@sorrel/domain';

export type PasskeyErrorCode =
  'canceled' | 'unsupported' | 'no_passkey' | 'duplicate_passkey' | 'failed';

/** Android's Credential Manager. Both requests reject with a `PasskeyError`. */
export type PasskeyClient = {
  isSupported: () => Promise<boolean>;
  createCredential: (
    options: RegistrationOptions,
  ) => Promise<RegistrationResponse>;
  getCredential: (
    options: AuthenticationOptions,
  ) => Promise<AuthenticationResponse>;
};
