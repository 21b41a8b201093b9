import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  ParseFilePipe,
  Post,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import {
  ApiBody,
  ApiConsumes,
  ApiCreatedResponse,
  ApiOkResponse,
} from '@nestjs/swagger';
import {
  MAX_SCAN_HINT_LENGTH,
  type PhotoScan,
  photoScanSchema,
  scanHintSchema,
  type StartedScan,
  startedScanSchema,
} from '@sorrel/domain';
import { z } from 'zod';
import { UserId } from '../auth/auth.decorators.ts';
import { RecognitionService } from './recognition.service.ts';
import { ScansService } from './scans.service.ts';

const UPLOAD_LIMITS = { fileSize: 10_000_000, files: 1, fields: 1 };
const SCAN_ID_OPTIONS = { schema: z.uuid().toLowerCase() };

@Controller('scans')
export class ScansController {
  constructor(
    private readonly recognitionService: RecognitionService,
    private readonly scansService: ScansService,
  ) {}

  @Post()
  // Without a `storage` option, multer keeps the file in memory.
  @UseInterceptors(FileInterceptor('image', { limits: UPLOAD_LIMITS }))
  @ApiConsumes('multipart/form-data')
  @ApiBody({
    schema: {
      type: 'object',
      required: ['image'],
      properties: {
        image: { type: 'string', format: 'binary' },
        hint: { type: 'string', maxLength: MAX_SCAN_HINT_LENGTH },
      },
    },
  })
  @ApiCreatedResponse({ standardSchema: startedScanSchema })
  startScan(
    @UserId() userId: string,
    @UploadedFile(ParseFilePipe) image: Express.Multer.File,
    @Body('hint', { schema: scanHintSchema }) hint: string,
  ): Promise<StartedScan> {
    return this.recognitionService.startScan(userId, image.buffer, hint);
  }

  @Get(':id')
  @ApiOkResponse({ standardSchema: photoScanSchema })
  readScan(
    @UserId() userId: string,
    @Param('id', SCAN_ID_OPTIONS) scanId: string,
  ): Promise<PhotoScan> {
    return this.scansService.readScan(userId, scanId);
  }

  @Post(':id/confirmation')
  @HttpCode(HttpStatus.NO_CONTENT)
  confirmScan(
    @UserId() userId: string,
    @Param('id', SCAN_ID_OPTIONS) scanId: string,
  ): Promise<void> {
    return this.scansService.confirmScan(userId, scanId);
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  cancelScan(
    @UserId() userId: string,
    @Param('id', SCAN_ID_OPTIONS) scanId: string,
  ): Promise<void> {
    return this.recognitionService.cancelScan(userId, scanId);
  }
}
