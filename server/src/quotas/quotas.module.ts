import { Module } from '@nestjs/common';
import { JobsModule } from '../jobs/jobs.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { QuotasRepository } from './quotas.repository.ts';
import { QuotasService } from './quotas.service.ts';

@Module({
  imports: [JobsModule, UsersModule],
  providers: [QuotasService, QuotasRepository],
  exports: [QuotasService],
})
export class QuotasModule {}
