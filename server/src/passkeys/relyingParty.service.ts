import { HttpStatus, Inject, Injectable } from '@nestjs/common';
import { CONFIG, type Config } from '../config/config.ts';
import { ApiException } from '../http/apiException.ts';
import { PASSKEY_WEB_ORIGINS } from './passkeyOrigins.ts';

type RelyingParty = { id: string; origins: string[] };

export type AssetLink = {
  relation: string[];
  target: {
    namespace: string;
    package_name: string;
    sha256_cert_fingerprints: string[];
  };
};

/** Android reports the app's signing certificate where a browser reports its page's origin. */
function getAndroidOrigin(fingerprint: string): string {
  const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${hash.toString('base64url')}`;
}

/** Every method answers 503 until a signing certificate is configured. */
@Injectable()
export class RelyingPartyService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    @Inject(PASSKEY_WEB_ORIGINS) private readonly webOrigins: string[],
  ) {}

  getRelyingParty(): RelyingParty {
    return {
      id: new URL(this.config.PUBLIC_URL).hostname,
      origins: [
        ...this.requireFingerprints().map(getAndroidOrigin),
        ...this.webOrigins,
      ],
    };
  }

  listAssetLinks(): AssetLink[] {
    return [
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: this.config.ANDROID_PACKAGE,
          sha256_cert_fingerprints: this.requireFingerprints(),
        },
      },
    ];
  }

  requireFingerprints(): string[] {
    if (!this.config.ANDROID_CERTIFICATE_SHA256) {
      throw new ApiException(
        HttpStatus.SERVICE_UNAVAILABLE,
        'passkeys_unavailable',
        'passkeys require ANDROID_CERTIFICATE_SHA256, which is not set',
      );
    }
    return this.config.ANDROID_CERTIFICATE_SHA256;
  }
}
