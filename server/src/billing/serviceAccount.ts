import { createPrivateKey, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { SignJWT } from 'jose';
import { z } from 'zod';

export const GOOGLE_TIMEOUT_MS = 8000;
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const RENEWAL_MARGIN_S = 60;

const keyFileSchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});
const tokenResponseSchema = z.object({
  access_token: z.string(),
  expires_in: z.number(),
});

type ServiceAccountKey = {
  email: string;
  privateKey: KeyObject;
  tokenUrl: string;
};

function readKeyFile(path: string): ServiceAccountKey {
  try {
    const keyFile = keyFileSchema.parse(JSON.parse(readFileSync(path, 'utf8')));
    return {
      email: keyFile.client_email,
      privateKey: createPrivateKey(keyFile.private_key),
      tokenUrl: keyFile.token_uri,
    };
  } catch (cause) {
    throw new Error(
      `PLAY_SERVICE_ACCOUNT_FILE must be a readable service account JSON key, received ${path}`,
      { cause },
    );
  }
}

/** Exchanges a Google service account's key for access tokens, and caches them. */
export class ServiceAccount {
  private readonly key: ServiceAccountKey;
  private accessToken = '';
  private renewAtMs = 0;

  constructor(keyFilePath: string) {
    this.key = readKeyFile(keyFilePath);
  }

  async getAccessToken(): Promise<string> {
    if (Date.now() >= this.renewAtMs) {
      await this.renewAccessToken();
    }
    return this.accessToken;
  }

  private async renewAccessToken(): Promise<void> {
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(this.key.email)
      .setAudience(this.key.tokenUrl)
      .setIssuedAt()
      .setExpirationTime('10m')
      .sign(this.key.privateKey);
    const response = await fetch(this.key.tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
      signal: AbortSignal.timeout(GOOGLE_TIMEOUT_MS),
    });
    if (!response.ok) {
      throw new Error(`token_uri responded with status ${response.status}`);
    }
    const token = tokenResponseSchema.parse(await response.json());
    this.accessToken = token.access_token;
    this.renewAtMs = Date.now() + (token.expires_in - RENEWAL_MARGIN_S) * 1000;
  }
}
