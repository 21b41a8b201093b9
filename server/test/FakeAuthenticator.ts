import { generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';
import { hashText } from '../src/database/hashText.ts';

/** The origin of the all-zero certificate fingerprint in the dev configuration. */
const DEV_ANDROID_ORIGIN = `android:apk-key-hash:${'A'.repeat(43)}`;
const GOOGLE_PASSWORD_MANAGER_AAGUID = 'ea9b8d664d011d213ce4b6b48cb575d4';
const FLAGS = {
  userPresent: 0x01,
  userVerified: 0x04,
  credentialIncluded: 0x40,
};

function encodeBase64Url(value) {
  return Buffer.from(value).toString('base64url');
}

/** The labels are key type (EC2), algorithm (ES256), curve (P-256), x and y. */
function encodeCoseKey(publicKey) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  return isoCBOR.encode(
    new Map([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Buffer.from(x, 'base64url')],
      [-3, Buffer.from(y, 'base64url')],
    ]),
  );
}

/** Holds one passkey and answers WebAuthn requests with real signatures. */
export class FakeAuthenticator {
  credentialId = randomBytes(16);
  keyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  isUserVerified = true;
  attestationFormat = 'none';

  constructor(origin = DEV_ANDROID_ORIGIN) {
    this.origin = origin;
  }

  createCredential({ challenge, rp }) {
    const authenticatorData = Buffer.concat([
      this.buildAuthenticatorData(rp.id, FLAGS.credentialIncluded),
      Buffer.from(GOOGLE_PASSWORD_MANAGER_AAGUID, 'hex'),
      Buffer.from([0, this.credentialId.length]),
      this.credentialId,
      encodeCoseKey(this.keyPair.publicKey),
    ]);
    const attestation = new Map([
      ['fmt', this.attestationFormat],
      ['attStmt', new Map()],
      ['authData', authenticatorData],
    ]);
    return this.buildCredential({
      clientDataJSON: encodeBase64Url(
        this.buildClientData('webauthn.create', challenge),
      ),
      attestationObject: encodeBase64Url(isoCBOR.encode(attestation)),
    });
  }

  getAssertion({ challenge, rpId }) {
    const authenticatorData = this.buildAuthenticatorData(rpId);
    const clientData = this.buildClientData('webauthn.get', challenge);
    const signedData = Buffer.concat([authenticatorData, hashText(clientData)]);
    return this.buildCredential({
      clientDataJSON: encodeBase64Url(clientData),
      authenticatorData: encodeBase64Url(authenticatorData),
      signature: encodeBase64Url(
        sign('sha256', signedData, this.keyPair.privateKey),
      ),
    });
  }

  buildClientData(type, challenge) {
    return JSON.stringify({ type, challenge, origin: this.origin });
  }

  /** The signature count is always 0, as it is for synced passkeys. */
  buildAuthenticatorData(rpId, extraFlags = 0) {
    const flags =
      FLAGS.userPresent |
      (this.isUserVerified ? FLAGS.userVerified : 0) |
      extraFlags;
    return Buffer.concat([hashText(rpId), Buffer.from([flags, 0, 0, 0, 0])]);
  }

  buildCredential(response) {
    const id = encodeBase64Url(this.credentialId);
    return { id, rawId: id, type: 'public-key', response };
  }
}

export async function registerPasskey(
  user,
  authenticator = new FakeAuthenticator(),
) {
  const { body: options } = await user.api.post(
    '/passkeys/registration-options',
  );
  return user.api
    .post('/passkeys')
    .send(authenticator.createCredential(options));
}
