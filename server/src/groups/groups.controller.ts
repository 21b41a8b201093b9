import {
  Body,
  Controller,
  Get,
  HttpCode,
  HttpStatus,
  Ip,
  Patch,
  Post,
} from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import {
  type CreateGroupRequest,
  createGroupRequestSchema,
  type Group,
  groupSchema,
  type JoinGroupRequest,
  joinGroupRequestSchema,
  type RenameGroupRequest,
  renameGroupRequestSchema,
} from '@sorrel/domain';
import { UserId } from '../auth/auth.decorators.ts';
import { UuidParam } from './groups.decorators.ts';
import { GroupsService } from './groups.service.ts';

@Controller('groups')
export class GroupsController {
  constructor(private readonly groupsService: GroupsService) {}

  @Get()
  @ApiOkResponse({ standardSchema: groupSchema.array() })
  listGroups(@UserId() userId: string): Promise<Group[]> {
    return this.groupsService.listGroups(userId);
  }

  @Post()
  @ApiCreatedResponse({ standardSchema: groupSchema })
  createGroup(
    @UserId() userId: string,
    @Body({ schema: createGroupRequestSchema }) body: CreateGroupRequest,
  ): Promise<Group> {
    return this.groupsService.createGroup(userId, body);
  }

  @Post('join')
  @ApiCreatedResponse({ standardSchema: groupSchema })
  joinGroup(
    @UserId() userId: string,
    @Body({ schema: joinGroupRequestSchema }) body: JoinGroupRequest,
    @Ip() ipAddress: string,
  ): Promise<Group> {
    return this.groupsService.joinGroup(userId, body, ipAddress);
  }

  @Get(':groupId')
  @ApiOkResponse({ standardSchema: groupSchema })
  getGroup(
    @UserId() userId: string,
    @UuidParam('groupId') groupId: string,
  ): Promise<Group> {
    return this.groupsService.getGroup(userId, groupId);
  }

  @Patch(':groupId')
  @HttpCode(HttpStatus.NO_CONTENT)
  renameGroup(
    @UserId() userId: string,
    @UuidParam('groupId') groupId: string,
    @Body({ schema: renameGroupRequestSchema }) body: RenameGroupRequest,
  ): Promise<void> {
    return this.groupsService.renameGroup(userId, groupId, body.name);
  }

  @Post(':groupId/invite-code')
  @HttpCode(HttpStatus.NO_CONTENT)
  replaceInviteCode(
    @UserId() userId: string,
    @UuidParam('groupId') groupId: string,
  ): Promise<void> {
    return this.groupsService.replaceInviteCode(userId, groupId);
  }
}
