import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Ip,
  Param,
  Post,
} from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import {
  type AuthenticationOptions,
  authenticationOptionsSchema,
  type AuthenticationResponse,
  authenticationResponseSchema,
  type Passkey,
  passkeyListSchema,
  passkeySchema,
  type RegistrationOptions,
  registrationOptionsSchema,
  type RegistrationResponse,
  registrationResponseSchema,
  type Session,
  sessionSchema,
} from '@sorrel/domain';
import { z } from 'zod';
import { Public, UserId } from '../auth/auth.decorators.ts';
import { PasskeysService } from './passkeys.service.ts';

@Controller('passkeys')
export class PasskeysController {
  constructor(private readonly passkeysService: PasskeysService) {}

  @Get()
  @ApiOkResponse({ standardSchema: passkeyListSchema })
  listPasskeys(@UserId() userId: string): Promise<Passkey[]> {
    return this.passkeysService.listPasskeys(userId);
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  removePasskey(
    @UserId() userId: string,
    @Param('id', { schema: z.uuid() }) passkeyId: string,
  ): Promise<void> {
    return this.passkeysService.removePasskey(userId, passkeyId);
  }

  @Post('registration-options')
  @ApiCreatedResponse({ standardSchema: registrationOptionsSchema })
  startRegistration(@UserId() userId: string): Promise<RegistrationOptions> {
    return this.passkeysService.startRegistration(userId);
  }

  @Post()
  @ApiCreatedResponse({ standardSchema: passkeySchema })
  finishRegistration(
    @UserId() userId: string,
    @Body({ schema: registrationResponseSchema }) body: RegistrationResponse,
  ): Promise<Passkey> {
    return this.passkeysService.finishRegistration(userId, body);
  }

  @Public()
  @Post('authentication-options')
  @ApiCreatedResponse({ standardSchema: authenticationOptionsSchema })
  startSignIn(@Ip() ipAddress: string): Promise<AuthenticationOptions> {
    return this.passkeysService.startSignIn(ipAddress);
  }

  @Public()
  @Post('sessions')
  @ApiCreatedResponse({ standardSchema: sessionSchema })
  finishSignIn(
    @Body({ schema: authenticationResponseSchema })
    body: AuthenticationResponse,
  ): Promise<Session> {
    return this.passkeysService.finishSignIn(body);
  }
}
