import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import {
  type SyncRequest,
  syncRequestSchema,
  type SyncResponse,
  syncResponseSchema,
} from '@sorrel/domain';
import { UserId } from '../auth/auth.decorators.ts';
import { SyncService } from './sync.service.ts';

@Controller('sync')
export class SyncController {
  constructor(private readonly syncService: SyncService) {}

  @Post()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: syncResponseSchema })
  syncRecords(
    @UserId() userId: string,
    @Body({ schema: syncRequestSchema }) body: SyncRequest,
  ): Promise<SyncResponse> {
    return this.syncService.syncRecords(userId, body);
  }
}
