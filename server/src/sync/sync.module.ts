import { Module } from '@nestjs/common';
import { LedgerRepository } from './ledger.repository.ts';
import { RecordDataRepository } from './recordData.repository.ts';
import { SyncController } from './sync.controller.ts';
import { SyncService } from './sync.service.ts';

@Module({
  controllers: [SyncController],
  providers: [SyncService, LedgerRepository, RecordDataRepository],
  exports: [SyncService],
})
export class SyncModule {}
