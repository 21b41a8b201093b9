import { HttpStatus, Injectable } from '@nestjs/common';
import {
  DELETION_KEYWORD,
  EMAIL_CODE_LIFETIME_MIN,
  emailSchema,
  isDeletionKeyword,
} from '@sorrel/domain';
import { z } from 'zod';
import { EmailCodesService } from '../../auth/emailCodes.service.ts';
import { ApiException } from '../../http/apiException.ts';
import { AccountDeletionService } from '../accountDeletion.service.ts';
import { renderPage } from './renderPage.ts';

/** The first step sends only `email`. Typed values are checked later, so that the page can show the error. */
export const deletionFormSchema = z.object({
  email: z.string(),
  code: z.string().optional(),
  keyword: z.string().optional(),
});

export type DeletionForm = z.infer<typeof deletionFormSchema>;
type Page = { statusCode: number; html: string };
type FormError = {
  statusCode: number;
  field: keyof DeletionForm;
  text: string;
};

const ERROR_TEXTS_BY_CODE: Record<string, string> = {
  invalid_code: 'That code isn’t right. Check the latest e-mail from us.',
  expired_code: 'That code has expired. Send yourself a new one.',
  too_many_attempts:
    'That was too many tries for one code. Send yourself a new one.',
  too_many_requests: 'You’ve asked for too many codes. Try again in an hour.',
  mail_unavailable:
    'We couldn’t send the e-mail. Check the address, or try again in a few minutes.',
};

/** Rethrows an error that the form has no text for. */
function convertToFormError(
  error: unknown,
  field: FormError['field'],
): FormError {
  const text = error instanceof ApiException && ERROR_TEXTS_BY_CODE[error.code];
  if (!text) {
    throw error;
  }
  return { statusCode: error.getStatus(), field, text };
}

function renderEmailStep(email: string, error: FormError): Page {
  return {
    statusCode: error.statusCode,
    html: renderPage('deletionEmail', { email, error }),
  };
}

function renderCodeStep(form: Required<DeletionForm>, error?: FormError): Page {
  return {
    statusCode: error?.statusCode ?? HttpStatus.OK,
    html: renderPage('deletionCode', {
      ...form,
      error,
      expectedKeyword: DELETION_KEYWORD,
      lifetimeMin: EMAIL_CODE_LIFETIME_MIN,
    }),
  };
}

@Injectable()
export class DeletionPageService {
  constructor(
    private readonly emailCodesService: EmailCodesService,
    private readonly deletionService: AccountDeletionService,
  ) {}

  async submitForm(
    { email: typedEmail, code, keyword = '' }: DeletionForm,
    ipAddress: string,
  ): Promise<Page> {
    const { data: email } = emailSchema.safeParse(typedEmail);
    if (email === undefined) {
      return renderEmailStep(typedEmail, {
        statusCode: HttpStatus.BAD_REQUEST,
        field: 'email',
        text: 'Enter an address like you@example.com',
      });
    }
    return code === undefined
      ? this.sendCode(email, ipAddress)
      : this.confirmDeletion({ email, code: code.replace(/\s/g, ''), keyword });
  }

  private async sendCode(email: string, ipAddress: string): Promise<Page> {
    try {
      await this.emailCodesService.sendCode(email, ipAddress);
      return renderCodeStep({ email, code: '', keyword: '' });
    } catch (error) {
      return renderEmailStep(email, convertToFormError(error, 'email'));
    }
  }

  private async confirmDeletion(form: Required<DeletionForm>): Promise<Page> {
    if (!isDeletionKeyword(form.keyword)) {
      return renderCodeStep(form, {
        statusCode: HttpStatus.BAD_REQUEST,
        field: 'keyword',
        text: `Enter the word ${DELETION_KEYWORD}`,
      });
    }
    try {
      const isDeleted = await this.deletionService.deleteAccountWithCode(form);
      return {
        statusCode: HttpStatus.OK,
        html: renderPage('deletionResult', { email: form.email, isDeleted }),
      };
    } catch (error) {
      return renderCodeStep(form, convertToFormError(error, 'code'));
    }
  }
}
