import {
  authenticationResponseSchema,
  registrationResponseSchema,
} from '@sorrel/domain';
import {
  Passkey,
  type PasskeyError as LibraryError,
} from 'react-native-passkey';
import { PasskeyError } from '../helpers/passkeyError.helper';
import type { PasskeyClient, PasskeyErrorCode } from '../types/passkeys.type';

const ERROR_CODES: Record<string, PasskeyErrorCode> = {
  UserCancelled: 'canceled',
  NotSupported: 'unsupported',
  NoCreateOption: 'unsupported',
  NoCredentials: 'no_passkey',
  CredentialAlreadyExists: 'duplicate_passkey',
};

function throwPasskeyError({ error, message }: LibraryError): never {
  throw new PasskeyError(ERROR_CODES[error] ?? 'failed', message);
}

export function createPasskeyClient(): PasskeyClient {
  return {
    isSupported: async () => Passkey.isSupported(),
    createCredential: async options =>
      registrationResponseSchema.parse(
        await Passkey.create(options).catch(throwPasskeyError),
      ),
    getCredential: async options =>
      authenticationResponseSchema.parse(
        await Passkey.get(options).catch(throwPasskeyError),
      ),
  };
}
