import { HttpStatus, Injectable, StandardSchemaValidationPipe } from '@nestjs/common';
import { ApiError } from './api-error.js';

@Injectable()
export class ValidationPipe extends StandardSchemaValidationPipe {
  constructor() {
    super();
    this.exceptionFactory = (issues) =>
      new ApiError(
        HttpStatus.BAD_REQUEST,
        'validation_failed',
        this.formatIssueMessages(issues).join('; '),
      );
  }
}
