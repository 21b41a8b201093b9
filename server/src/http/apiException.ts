import { HttpException, type HttpStatus } from '@nestjs/common';

/** An expected failure. The app maps `code` to a text; `message` is for developers. */
export class ApiException extends HttpException {
  constructor(
    status: HttpStatus,
    readonly code: string,
    message: string,
  ) {
    super(message, status);
  }
}
