import { createParamDecorator } from '@nestjs/common';
import type { Response } from 'express';

/** An `AbortSignal` that aborts when the client disconnects or the response ends. */
export const DisconnectSignal = createParamDecorator((_data, context) => {
  const controller = new AbortController();
  context
    .switchToHttp()
    .getResponse<Response>()
    .once('close', () => controller.abort());
  return controller.signal;
});
