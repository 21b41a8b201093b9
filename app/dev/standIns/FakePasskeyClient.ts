import type {
  AuthenticationResponse,
  RegistrationResponse,
} from '@sorrel/domain';
import { PasskeyError } from '../../src/helpers/passkeyError.helper';
import type {
  PasskeyClient,
  PasskeyErrorCode,
} from '../../src/types/passkeys.type';

const CREDENTIAL: RegistrationResponse & AuthenticationResponse = {
  id: 'credential',
  rawId: 'credential',
  type: 'public-key',
  clientExtensionResults: {},
  response: {
    clientDataJSON: 'AA',
    attestationObject: 'AA',
    authenticatorData: 'AA',
    signature: 'AA',
  },
};

/** Returns an unsigned credential, or fails with `errorCode` when that is set. */
export class FakePasskeyClient implements PasskeyClient {
  errorCode: PasskeyErrorCode | null = null;

  async isSupported(): Promise<boolean> {
    return this.errorCode !== 'unsupported';
  }

  createCredential(): Promise<RegistrationResponse> {
    return this.getCredential();
  }

  async getCredential(): Promise<typeof CREDENTIAL> {
    if (this.errorCode) {
      throw new PasskeyError(this.errorCode);
    }
    return CREDENTIAL;
  }
}
