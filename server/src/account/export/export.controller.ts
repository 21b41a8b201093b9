import type { Writable } from 'node:stream';
import { Controller, Get, Param, Res } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import { CSV_EXPORT_NAMES, type CsvExportName } from '@sorrel/domain';
import type { Response } from 'express';
import { z } from 'zod';
import { UserId } from '../../auth/auth.decorators.ts';
import { ExportService } from './export.service.ts';

const IDLE_TIMEOUT_MS = 30_000;

function startDownload(response: Response, fileName: string): Writable {
  // A client that stops reading would otherwise hold a database connection indefinitely.
  return response.attachment(fileName).setTimeout(IDLE_TIMEOUT_MS);
}

@Controller('me/export')
export class ExportController {
  constructor(private readonly exportService: ExportService) {}

  @Get()
  exportJson(
    @UserId() userId: string,
    @Res() response: Response,
  ): Promise<void> {
    return this.exportService.writeJson(userId, () =>
      startDownload(response, 'sorrel.json'),
    );
  }

  @Get(':name.csv')
  @ApiProduces('text/csv')
  exportCsv(
    @UserId() userId: string,
    @Param('name', { schema: z.enum(CSV_EXPORT_NAMES) }) name: CsvExportName,
    @Res() response: Response,
  ): Promise<void> {
    return this.exportService.writeCsv(userId, name, () =>
      startDownload(response, `sorrel-${name}.csv`),
    );
  }
}
