import { HttpStatus } from '@nestjs/common';
import {
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import {
  decodeAttestationObject,
  decodeClientDataJSON,
  isoBase64URL,
} from '@simplewebauthn/server/helpers';
import type {
  AuthenticationResponse,
  RegistrationResponse,
} from '@sorrel/domain';
import { z } from 'zod';
import { ApiException } from '../http/apiException.ts';
import type { PasskeyCredential } from './passkeys.repository.ts';

export type Expectations = {
  expectedChallenge: string;
  expectedOrigin: string[];
  expectedRPID: string;
};

// Sorrel requests no attestation. To verify the other formats, the library would
// fetch revocation lists from URLs in certificates that the client supplies.
const ATTESTATION_FORMATS = ['none', 'packed'];

/** The library throws a plain `Error` for each malformed or mismatching field. */
async function runVerification<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw new ApiException(
      HttpStatus.BAD_REQUEST,
      'invalid_passkey',
      String(error),
    );
  }
}

export function readChallenge({
  response,
}: RegistrationResponse | AuthenticationResponse): Promise<string> {
  return runVerification(async () =>
    z.string().parse(decodeClientDataJSON(response.clientDataJSON).challenge),
  );
}

export function verifyRegistration(
  response: RegistrationResponse,
  expectations: Expectations,
): Promise<PasskeyCredential> {
  return runVerification(async () => {
    const format = decodeAttestationObject(
      isoBase64URL.toBuffer(response.response.attestationObject),
    ).get('fmt');
    if (!ATTESTATION_FORMATS.includes(format)) {
      throw new Error(
        `attestation format must be one of ${ATTESTATION_FORMATS.join(', ')}, received ${format}`,
      );
    }
    const { registrationInfo } = await verifyRegistrationResponse({
      response,
      ...expectations,
    });
    if (!registrationInfo) {
      throw new Error('attestation signature is invalid');
    }
    const { credential, aaguid } = registrationInfo;
    return {
      credentialId: credential.id,
      publicKey: credential.publicKey,
      signatureCount: credential.counter,
      aaguid,
    };
  });
}

/** Returns the authenticator's new signature count. */
export function verifyAuthentication(
  response: AuthenticationResponse,
  { credentialId, publicKey, signatureCount }: PasskeyCredential,
  expectations: Expectations,
): Promise<number> {
  return runVerification(async () => {
    const { verified, authenticationInfo } = await verifyAuthenticationResponse(
      {
        response,
        credential: { id: credentialId, publicKey, counter: signatureCount },
        ...expectations,
      },
    );
    if (!verified) {
      throw new Error('signature does not match the registered public key');
    }
    return authenticationInfo.newCounter;
  });
}
