import { Body, Controller, Get, Inject, Ip, Post, Res } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { PRIVACY_NOTICE } from '@sorrel/domain';
import type { Response } from 'express';
import { Public } from '../../auth/auth.decorators.ts';
import { CONFIG, type Config } from '../../config/config.ts';
import {
  type DeletionForm,
  deletionFormSchema,
  DeletionPageService,
} from './deletionPage.service.ts';
import { renderPage } from './renderPage.ts';

@ApiExcludeController()
@Controller()
export class PagesController {
  constructor(
    private readonly deletionPageService: DeletionPageService,
    @Inject(CONFIG) private readonly config: Config,
  ) {}

  @Public()
  @Get('privacy')
  getPrivacyPage(): string {
    return renderPage('privacy', {
      ...PRIVACY_NOTICE,
      operator: this.config.OPERATOR,
      contact: this.config.MAIL_FROM,
    });
  }

  @Public()
  @Get('delete-account')
  getDeletionPage(): string {
    return renderPage('deletionEmail', { email: '' });
  }

  @Public()
  @Post('delete-account')
  async submitDeletionForm(
    @Body({ schema: deletionFormSchema }) form: DeletionForm,
    @Ip() ipAddress: string,
    @Res() response: Response,
  ): Promise<void> {
    const { statusCode, html } = await this.deletionPageService.submitForm(
      form,
      ipAddress,
    );
    response.status(statusCode).send(html);
  }
}
