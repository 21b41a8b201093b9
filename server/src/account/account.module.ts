import {
  type MiddlewareConsumer,
  Module,
  type NestModule,
} from '@nestjs/common';
import { urlencoded } from 'express';
import { AuthModule } from '../auth/auth.module.ts';
import { GroupsModule } from '../groups/groups.module.ts';
import { JobsModule } from '../jobs/jobs.module.ts';
import { QuotasModule } from '../quotas/quotas.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { AccountController } from './account.controller.ts';
import { AccountService } from './account.service.ts';
import { AccountDeletionService } from './accountDeletion.service.ts';
import { ExportModule } from './export/export.module.ts';
import { DeletionPageService } from './pages/deletionPage.service.ts';
import { PageAssetsController } from './pages/pageAssets.controller.ts';
import { PagesController } from './pages/pages.controller.ts';

@Module({
  imports: [
    AuthModule,
    ExportModule,
    GroupsModule,
    JobsModule,
    QuotasModule,
    UsersModule,
  ],
  controllers: [AccountController, PageAssetsController, PagesController],
  providers: [AccountService, AccountDeletionService, DeletionPageService],
})
export class AccountModule implements NestModule {
  configure(consumer: MiddlewareConsumer): void {
    consumer.apply(urlencoded({ limit: '4kb' })).forRoutes(PagesController);
  }
}
