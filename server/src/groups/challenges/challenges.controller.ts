import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Post,
  Put,
} from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import {
  type Challenge,
  type ChallengeRequest,
  challengeRequestSchema,
  challengeSchema,
} from '@sorrel/domain';
import { UserId } from '../../auth/auth.decorators.ts';
import { UuidParam } from '../groups.decorators.ts';
import { ChallengesService } from './challenges.service.ts';

@Controller('groups/:groupId/challenges')
export class ChallengesController {
  constructor(private readonly challengesService: ChallengesService) {}

  @Get()
  @ApiOkResponse({ standardSchema: challengeSchema.array() })
  listChallenges(
    @UserId() userId: string,
    @UuidParam('groupId') groupId: string,
  ): Promise<Challenge[]> {
    return this.challengesService.listChallenges(userId, groupId);
  }

  @Post()
  @ApiCreatedResponse({ standardSchema: challengeSchema.pick({ id: true }) })
  createChallenge(
    @UserId() userId: string,
    @UuidParam('groupId') groupId: string,
    @Body({ schema: challengeRequestSchema }) body: ChallengeRequest,
  ): Promise<Pick<Challenge, 'id'>> {
    return this.challengesService.createChallenge(userId, groupId, body);
  }

  @Delete(':challengeId')
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteChallenge(
    @UserId() userId: string,
    @UuidParam('groupId') groupId: string,
    @UuidParam('challengeId') challengeId: string,
  ): Promise<void> {
    return this.challengesService.deleteChallenge(userId, groupId, challengeId);
  }

  @Put(':challengeId/participation')
  @HttpCode(HttpStatus.NO_CONTENT)
  joinChallenge(
    @UserId() userId: string,
    @UuidParam('groupId') groupId: string,
    @UuidParam('challengeId') challengeId: string,
  ): Promise<void> {
    return this.challengesService.joinChallenge(userId, groupId, challengeId);
  }

  @Delete(':challengeId/participation')
  @HttpCode(HttpStatus.NO_CONTENT)
  leaveChallenge(
    @UserId() userId: string,
    @UuidParam('groupId') groupId: string,
    @UuidParam('challengeId') challengeId: string,
  ): Promise<void> {
    return this.challengesService.leaveChallenge(userId, groupId, challengeId);
  }
}
