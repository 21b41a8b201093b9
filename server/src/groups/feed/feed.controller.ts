import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import {
  type FeedPage,
  feedPageSchema,
  type FeedQuery,
  feedQuerySchema,
  idSchema,
  type PostRequest,
  postRequestSchema,
  type ReactionType,
  reactionTypeSchema,
  type ReportRequest,
  reportRequestSchema,
} from '@sorrel/domain';
import { UserId } from '../../auth/auth.decorators.ts';
import { UuidParam } from '../groups.decorators.ts';
import { FeedService } from './feed.service.ts';
import { FeedActionsService } from './feedActions.service.ts';

@Controller('groups/:groupId/feed')
export class FeedController {
  constructor(
    private readonly feedService: FeedService,
    private readonly actionsService: FeedActionsService,
  ) {}

  @Get()
  @ApiOkResponse({ standardSchema: feedPageSchema })
  getFeedPage(
    @UserId() userId: string,
    @UuidParam('groupId') groupId: string,
    @Query({ schema: feedQuerySchema }) query: FeedQuery,
  ): Promise<FeedPage> {
    return this.feedService.getFeedPage(userId, groupId, query.cursor);
  }

  @Post()
  @HttpCode(HttpStatus.NO_CONTENT)
  createPost(
    @UserId() userId: string,
    @UuidParam('groupId') groupId: string,
    @Body({ schema: postRequestSchema }) body: PostRequest,
  ): Promise<void> {
    return this.actionsService.createPost(userId, groupId, body);
  }

  @Delete(':itemId')
  @HttpCode(HttpStatus.NO_CONTENT)
  deletePost(
    @UserId() userId: string,
    @UuidParam('groupId') groupId: string,
    @Param('itemId', { schema: idSchema }) itemId: string,
  ): Promise<void> {
    return this.actionsService.deletePost(userId, groupId, itemId);
  }

  @Put(':itemId/reactions/:type')
  @HttpCode(HttpStatus.NO_CONTENT)
  addReaction(
    @UserId() userId: string,
    @UuidParam('groupId') groupId: string,
    @Param('itemId', { schema: idSchema }) itemId: string,
    @Param('type', { schema: reactionTypeSchema }) type: ReactionType,
  ): Promise<void> {
    return this.actionsService.addReaction(userId, groupId, itemId, type);
  }

  @Delete(':itemId/reactions/:type')
  @HttpCode(HttpStatus.NO_CONTENT)
  removeReaction(
    @UserId() userId: string,
    @UuidParam('groupId') groupId: string,
    @Param('itemId', { schema: idSchema }) itemId: string,
    @Param('type', { schema: reactionTypeSchema }) type: ReactionType,
  ): Promise<void> {
    return this.actionsService.removeReaction(userId, groupId, itemId, type);
  }

  @Post(':itemId/reports')
  @HttpCode(HttpStatus.NO_CONTENT)
  reportItem(
    @UserId() userId: string,
    @UuidParam('groupId') groupId: string,
    @Param('itemId', { schema: idSchema }) itemId: string,
    @Body({ schema: reportRequestSchema }) body: ReportRequest,
  ): Promise<void> {
    return this.actionsService.reportItem(userId, groupId, itemId, body.reason);
  }
}
