import { createParamDecorator } from '@nestjs/common';
import type { Request } from 'express';
import { DEFAULT_LANGUAGE } from './catalogFood.ts';

/** The ISO 639-1 code of the request's preferred language: `de` for `de-AT`. */
export const Language = createParamDecorator((_data, context): string => {
  const [languageTag = ''] = context
    .switchToHttp()
    .getRequest<Request>()
    .acceptsLanguages();
  return /^[a-z]{2}\b/.exec(languageTag.toLowerCase())?.[0] ?? DEFAULT_LANGUAGE;
});
