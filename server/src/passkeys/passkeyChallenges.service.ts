import { HttpStatus, Injectable, type OnModuleInit } from '@nestjs/common';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
} from '@simplewebauthn/server';
import {
  type AuthenticationOptions,
  authenticationOptionsSchema,
  type AuthenticationResponse,
  type RegistrationOptions,
  registrationOptionsSchema,
  type RegistrationResponse,
} from '@sorrel/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { millisecondsInMinute } from 'date-fns/constants';
import { Clock } from '../clock/clock.ts';
import { ApiException } from '../http/apiException.ts';
import { JobsService } from '../jobs/jobs.service.ts';
import type { User } from '../users/users.repository.ts';
import { PasskeyChallengesRepository } from './passkeyChallenges.repository.ts';
import { RelyingPartyService } from './relyingParty.service.ts';
import { type Expectations, readChallenge } from './verifyResponse.ts';

const CHALLENGE_LIFETIME_MS = 5 * millisecondsInMinute;

@Injectable()
export class PasskeyChallengesService implements OnModuleInit {
  constructor(
    private readonly challengesRepository: PasskeyChallengesRepository,
    private readonly relyingPartyService: RelyingPartyService,
    private readonly jobsService: JobsService,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobsService.registerJob({
      name: 'delete_expired_passkey_challenges',
      intervalMin: 60,
      run: () =>
        this.challengesRepository.deleteExpiredChallenges(this.clock.getNow()),
    });
  }

  async issueRegistrationOptions(
    user: User,
    registeredCredentialIds: string[],
  ): Promise<RegistrationOptions> {
    const userName = user.email ?? user.authSubject;
    const options = await generateRegistrationOptions({
      rpName: 'Sorrel',
      rpID: this.relyingPartyService.getRelyingParty().id,
      userID: Buffer.from(user.authSubject),
      userName,
      userDisplayName: userName,
      excludeCredentials: registeredCredentialIds.map(id => ({ id })),
      // A resident key lets the user sign in without typing an address.
      authenticatorSelection: {
        residentKey: 'required',
        userVerification: 'required',
      },
      timeout: CHALLENGE_LIFETIME_MS,
    });
    await this.storeChallenge(options.challenge, user.id);
    return registrationOptionsSchema.parse(options);
  }

  async issueAuthenticationOptions(): Promise<AuthenticationOptions> {
    const options = await generateAuthenticationOptions({
      rpID: this.relyingPartyService.getRelyingParty().id,
      userVerification: 'required',
      timeout: CHALLENGE_LIFETIME_MS,
    });
    await this.storeChallenge(options.challenge, null);
    return authenticationOptionsSchema.parse(options);
  }

  /** Invalidates the challenge that `response` answers, and returns what the response must match. */
  async consumeChallenge(
    response: RegistrationResponse | AuthenticationResponse,
    userId: string | null,
  ): Promise<Expectations> {
    const { id, origins } = this.relyingPartyService.getRelyingParty();
    const challenge = await readChallenge(response);
    const wasActive = await this.challengesRepository.deleteActiveChallenge(
      challenge,
      userId,
      this.clock.getNow(),
    );
    if (!wasActive) {
      throw new ApiException(
        HttpStatus.BAD_REQUEST,
        'expired_challenge',
        'challenge is unknown, expired or already used',
      );
    }
    return {
      expectedChallenge: challenge,
      expectedOrigin: origins,
      expectedRPID: id,
    };
  }

  private storeChallenge(
    challenge: string,
    userId: string | null,
  ): Promise<void> {
    const expiresAt = addMilliseconds(
      this.clock.getNow(),
      CHALLENGE_LIFETIME_MS,
    );
    return this.challengesRepository.insertChallenge(
      challenge,
      userId,
      expiresAt,
    );
  }
}
