import { Controller, Delete, Get, HttpCode, HttpStatus } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { type Account, accountSchema } from '@sorrel/domain';
import { UserId } from '../auth/auth.decorators.ts';
import { AccountService } from './account.service.ts';
import { AccountDeletionService } from './accountDeletion.service.ts';

@Controller('me')
export class AccountController {
  constructor(
    private readonly accountService: AccountService,
    private readonly deletionService: AccountDeletionService,
  ) {}

  @Get()
  @ApiOkResponse({ standardSchema: accountSchema })
  getAccount(@UserId() userId: string): Promise<Account> {
    return this.accountService.getAccount(userId);
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteAccount(@UserId() userId: string): Promise<void> {
    return this.deletionService.deleteAccount(userId);
  }
}
