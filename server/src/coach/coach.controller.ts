import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import {
  type CoachDraft,
  coachDraftSchema,
  type CoachRequest,
  coachRequestSchema,
} from '@sorrel/domain';
import { UserId } from '../auth/auth.decorators.ts';
import { CoachService } from './coach.service.ts';
import { DisconnectSignal } from './disconnectSignal.decorator.ts';

@Controller('coach')
export class CoachController {
  constructor(private readonly coachService: CoachService) {}

  @Post()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: coachDraftSchema })
  createDraft(
    @UserId() userId: string,
    @Body({ schema: coachRequestSchema }) body: CoachRequest,
    @DisconnectSignal() disconnectSignal: AbortSignal,
  ): Promise<CoachDraft> {
    return this.coachService.createDraft(userId, body, disconnectSignal);
  }
}
