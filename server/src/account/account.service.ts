import { Injectable } from '@nestjs/common';
import type { Account } from '@sorrel/domain';
import { Clock } from '../clock/clock.ts';
import { QuotasService } from '../quotas/quotas.service.ts';
import { UsersRepository } from '../users/users.repository.ts';

@Injectable()
export class AccountService {
  constructor(
    private readonly usersRepository: UsersRepository,
    private readonly quotasService: QuotasService,
    private readonly clock: Clock,
  ) {}

  async getAccount(userId: string): Promise<Account> {
    const user = await this.usersRepository.getUser(
      userId,
      this.clock.getNow(),
    );
    const { id, email, createdAt, premium, premiumUntil } = user;
    return {
      id,
      email,
      createdAt,
      premium,
      premiumUntil,
      remainingQuotas: await this.quotasService.getRemainingQuotas(user),
    };
  }
}
