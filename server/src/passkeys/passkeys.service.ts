import { HttpStatus, Injectable } from '@nestjs/common';
import {
  type AuthenticationOptions,
  type AuthenticationResponse,
  MAX_PASSKEY_COUNT,
  type Passkey,
  type RegistrationOptions,
  type RegistrationResponse,
  type Session,
} from '@sorrel/domain';
import { SessionsService } from '../auth/sessions.service.ts';
import { Clock } from '../clock/clock.ts';
import { ApiException } from '../http/apiException.ts';
import {
  type RateLimit,
  RateLimitsService,
} from '../rateLimits/rateLimits.service.ts';
import { UsersRepository } from '../users/users.repository.ts';
import { PasskeyChallengesService } from './passkeyChallenges.service.ts';
import {
  PasskeysRepository,
  type StoredPasskey,
} from './passkeys.repository.ts';
import { PROVIDER_NAMES_BY_AAGUID } from './providerNames.data.ts';
import { RelyingPartyService } from './relyingParty.service.ts';
import { verifyAuthentication, verifyRegistration } from './verifyResponse.ts';

const REGISTRATION_LIMIT: RateLimit = {
  name: 'passkey_registrations_per_user',
  maxPerHour: 30,
};
const SIGN_IN_LIMIT: RateLimit = {
  name: 'passkey_sign_ins_per_ip',
  maxPerHour: 300,
};

function convertToPasskey({
  id,
  aaguid,
  createdAt,
  lastUsedAt,
}: StoredPasskey): Passkey {
  return {
    id,
    providerName: PROVIDER_NAMES_BY_AAGUID[aaguid] ?? null,
    createdAt,
    lastUsedAt,
  };
}

@Injectable()
export class PasskeysService {
  constructor(
    private readonly passkeysRepository: PasskeysRepository,
    private readonly challengesService: PasskeyChallengesService,
    private readonly relyingPartyService: RelyingPartyService,
    private readonly rateLimitsService: RateLimitsService,
    private readonly sessionsService: SessionsService,
    private readonly usersRepository: UsersRepository,
    private readonly clock: Clock,
  ) {}

  /** Answers 503 while passkeys are not configured, so that the app does not offer one. */
  async listPasskeys(userId: string): Promise<Passkey[]> {
    this.relyingPartyService.requireFingerprints();
    const passkeys = await this.passkeysRepository.listPasskeys(userId);
    return passkeys.map(convertToPasskey);
  }

  removePasskey(userId: string, passkeyId: string): Promise<void> {
    return this.passkeysRepository.deletePasskey(userId, passkeyId);
  }

  async startRegistration(userId: string): Promise<RegistrationOptions> {
    await this.rateLimitsService.enforceLimit(REGISTRATION_LIMIT, userId);
    const passkeys = await this.passkeysRepository.listPasskeys(userId);
    if (passkeys.length >= MAX_PASSKEY_COUNT) {
      throw new ApiException(
        HttpStatus.CONFLICT,
        'too_many_passkeys',
        `an account has at most ${MAX_PASSKEY_COUNT} passkeys`,
      );
    }
    return this.challengesService.issueRegistrationOptions(
      await this.usersRepository.getUser(userId, this.clock.getNow()),
      passkeys.map(passkey => passkey.credentialId),
    );
  }

  async finishRegistration(
    userId: string,
    response: RegistrationResponse,
  ): Promise<Passkey> {
    const expectations = await this.challengesService.consumeChallenge(
      response,
      userId,
    );
    const credential = await verifyRegistration(response, expectations);
    const passkey = await this.passkeysRepository.insertPasskey(
      userId,
      credential,
      this.clock.getNow(),
    );
    if (!passkey) {
      throw new ApiException(
        HttpStatus.CONFLICT,
        'duplicate_passkey',
        'credential id is already registered',
      );
    }
    return convertToPasskey(passkey);
  }

  async startSignIn(ipAddress: string): Promise<AuthenticationOptions> {
    await this.rateLimitsService.enforceLimit(SIGN_IN_LIMIT, ipAddress);
    return this.challengesService.issueAuthenticationOptions();
  }

  async finishSignIn(response: AuthenticationResponse): Promise<Session> {
    const expectations = await this.challengesService.consumeChallenge(
      response,
      null,
    );
    const passkey = await this.passkeysRepository.findPasskey(response.id);
    if (!passkey) {
      throw new ApiException(
        HttpStatus.UNAUTHORIZED,
        'unknown_passkey',
        'credential id belongs to no account',
      );
    }
    const signatureCount = await verifyAuthentication(
      response,
      passkey,
      expectations,
    );
    await this.passkeysRepository.recordUse(
      passkey.id,
      signatureCount,
      this.clock.getNow(),
    );
    const { userId, email } = passkey;
    return {
      token: await this.sessionsService.issueToken(userId),
      userId,
      email,
    };
  }
}
