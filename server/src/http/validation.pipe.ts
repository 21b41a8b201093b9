import { HttpStatus, StandardSchemaValidationPipe } from '@nestjs/common';
import { ApiException } from './apiException.ts';

const MAX_REPORTED_ISSUE_COUNT = 10;

export class RequestValidationPipe extends StandardSchemaValidationPipe {
  constructor() {
    super({
      exceptionFactory: issues =>
        new ApiException(
          HttpStatus.BAD_REQUEST,
          'invalid_request',
          this.formatIssueMessages(
            issues.slice(0, MAX_REPORTED_ISSUE_COUNT),
          ).join('; '),
        ),
    });
  }
}
