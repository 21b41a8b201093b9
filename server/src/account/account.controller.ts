import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { type Account, accountSchema } from '@sorrel/domain';
import { UserId } from '../auth/auth.decorators.ts';
import { AccountService } from './account.service.ts';

@Controller('me')
export class AccountController {
  constructor(private readonly accountService: AccountService) {}

  @Get()
  @ApiOkResponse({ standardSchema: accountSchema })
  getAccount(@UserId() userId: string): Promise<Account> {
    return this.accountService.getAccount(userId);
  }
}
