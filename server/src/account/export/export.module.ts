import { Module } from '@nestjs/common';
import { GroupsModule } from '../../groups/groups.module.ts';
import { RateLimitsModule } from '../../rateLimits/rateLimits.module.ts';
import { UsersModule } from '../../users/users.module.ts';
import { ExportController } from './export.controller.ts';
import { ExportRepository } from './export.repository.ts';
import { ExportService } from './export.service.ts';

@Module({
  imports: [GroupsModule, RateLimitsModule, UsersModule],
  controllers: [ExportController],
  providers: [ExportService, ExportRepository],
})
export class ExportModule {}
