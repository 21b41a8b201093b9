import {
  Body,
  Controller,
  Delete,
  HttpCode,
  HttpStatus,
  Patch,
  Put,
} from '@nestjs/common';
import {
  type MembershipRequest,
  membershipRequestSchema,
} from '@sorrel/domain';
import { UserId } from '../../auth/auth.decorators.ts';
import { UuidParam } from '../groups.decorators.ts';
import { MembersService } from './members.service.ts';

@Controller('groups/:groupId')
export class MembersController {
  constructor(private readonly membersService: MembersService) {}

  @Patch('membership')
  @HttpCode(HttpStatus.NO_CONTENT)
  updateShareFlags(
    @UserId() userId: string,
    @UuidParam('groupId') groupId: string,
    @Body({ schema: membershipRequestSchema }) body: MembershipRequest,
  ): Promise<void> {
    return this.membersService.updateShareFlags(
      userId,
      groupId,
      body.shareFlags,
    );
  }

  @Delete('membership')
  @HttpCode(HttpStatus.NO_CONTENT)
  leaveGroup(
    @UserId() userId: string,
    @UuidParam('groupId') groupId: string,
  ): Promise<void> {
    return this.membersService.leaveGroup(userId, groupId);
  }

  @Delete('members/:memberId')
  @HttpCode(HttpStatus.NO_CONTENT)
  removeMember(
    @UserId() userId: string,
    @UuidParam('groupId') groupId: string,
    @UuidParam('memberId') memberId: string,
  ): Promise<void> {
    return this.membersService.removeMember(userId, groupId, memberId);
  }

  @Put('members/:memberId/block')
  @HttpCode(HttpStatus.NO_CONTENT)
  blockMember(
    @UserId() userId: string,
    @UuidParam('groupId') groupId: string,
    @UuidParam('memberId') memberId: string,
  ): Promise<void> {
    return this.membersService.blockMember(userId, groupId, memberId);
  }

  @Delete('members/:memberId/block')
  @HttpCode(HttpStatus.NO_CONTENT)
  unblockMember(
    @UserId() userId: string,
    @UuidParam('groupId') groupId: string,
    @UuidParam('memberId') memberId: string,
  ): Promise<void> {
    return this.membersService.unblockMember(userId, groupId, memberId);
  }
}
