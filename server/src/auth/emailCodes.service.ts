import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { HttpStatus, Injectable, type OnModuleInit } from '@nestjs/common';
import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MIN } from '@sorrel/domain';
import { addMinutes } from 'date-fns/addMinutes';
import { Clock } from '../clock/clock.ts';
import { ApiException } from '../http/apiException.ts';
import { JobsService } from '../jobs/jobs.service.ts';
import { type Mail, MailService } from '../mail/mail.service.ts';
import {
  type RateLimit,
  RateLimitsService,
} from '../rateLimits/rateLimits.service.ts';
import { EmailCodesRepository } from './emailCodes.repository.ts';

const MAX_ATTEMPT_COUNT = 5;
const ADDRESS_LIMIT: RateLimit = {
  name: 'email_codes_per_address',
  maxPerHour: 5,
};
const IP_LIMIT: RateLimit = { name: 'email_codes_per_ip', maxPerHour: 100 };

// Six digits are few enough to enumerate, so the hash has to be slow.
function hashCode(code: string, salt: Buffer): Promise<Buffer> {
  return promisify<string, Buffer, number, Buffer>(scrypt)(code, salt, 32);
}

function buildCodeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your Sorrel code`,
    text: [
      `Your Sorrel code is ${code}.`,
      `It works once, for ${EMAIL_CODE_LIFETIME_MIN} minutes. Never share it with anyone.`,
      'If you did not ask for it, you can ignore this e-mail.',
    ].join('\n\n'),
  };
}

function createExpiredCodeException(): ApiException {
  return new ApiException(
    HttpStatus.UNAUTHORIZED,
    'expired_code',
    'email has no active code; request a new one',
  );
}

@Injectable()
export class EmailCodesService implements OnModuleInit {
  constructor(
    private readonly emailCodesRepository: EmailCodesRepository,
    private readonly rateLimitsService: RateLimitsService,
    private readonly mailService: MailService,
    private readonly jobsService: JobsService,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobsService.registerJob({
      name: 'delete_expired_email_codes',
      intervalMin: 60,
      run: () =>
        this.emailCodesRepository.deleteExpiredCodes(this.clock.getNow()),
    });
  }

  async sendCode(email: string, ipAddress: string): Promise<void> {
    await this.rateLimitsService.enforceLimit(IP_LIMIT, ipAddress);
    await this.rateLimitsService.enforceLimit(ADDRESS_LIMIT, email);

    const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(
      EMAIL_CODE_LENGTH,
      '0',
    );
    const salt = randomBytes(16);
    const expiresAt = addMinutes(this.clock.getNow(), EMAIL_CODE_LIFETIME_MIN);
    await this.emailCodesRepository.replaceCode(
      email,
      { codeHash: await hashCode(code, salt), salt },
      expiresAt,
    );
    await this.mailService.sendMail(buildCodeMail(email, code));
  }

  /** Throws unless `code` is the active code of `email`, which it then invalidates. */
  async consumeCode(email: string, code: string): Promise<void> {
    const attempt = await this.emailCodesRepository.recordAttempt(
      email,
      this.clock.getNow(),
    );
    if (!attempt || attempt.isExpired) {
      throw createExpiredCodeException();
    }
    if (attempt.attemptCount > MAX_ATTEMPT_COUNT) {
      throw new ApiException(
        HttpStatus.UNAUTHORIZED,
        'too_many_attempts',
        `a code allows ${MAX_ATTEMPT_COUNT} attempts; request a new one`,
      );
    }
    if (
      !timingSafeEqual(await hashCode(code, attempt.salt), attempt.codeHash)
    ) {
      throw new ApiException(
        HttpStatus.UNAUTHORIZED,
        'invalid_code',
        'code does not match the active code of email',
      );
    }
    if (
      !(await this.emailCodesRepository.deleteCode(email, attempt.codeHash))
    ) {
      throw createExpiredCodeException();
    }
  }
}
