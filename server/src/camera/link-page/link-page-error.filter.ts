import {
  Catch,
  HttpStatus,
  Logger,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { Request, Response } from 'express';
import { ApiError } from '../../http/api-error.js';
import { linkFormSchema } from './link-page.dto.js';
import {
  renderConfirmationPage,
  renderEmailPage,
  renderExpiredPage,
  renderNotConfiguredPage,
} from './link-page.templates.js';

/** Answers with the page on which the user can correct the error. */
@Catch()
export class LinkPageErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(LinkPageErrorFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const apiError = error instanceof ApiError ? error : undefined;
    const status = apiError?.getStatus() ?? HttpStatus.INTERNAL_SERVER_ERROR;
    if (status >= 500) this.logger.error(error);
    const http = host.switchToHttp();
    const { email } = linkFormSchema.parse(http.getRequest<Request>().body);
    http.getResponse<Response>().status(status).send(renderErrorPage(apiError?.code, email));
  }
}

function renderErrorPage(errorCode: string | undefined, email: string): string {
  switch (errorCode) {
    case 'camera_not_configured':
      return renderNotConfiguredPage();
    case 'validation_failed':
    case 'invalid_nonce':
    case 'camera_expired':
      return renderExpiredPage();
    case 'invalid_email':
      return renderEmailPage({ email, error: 'Enter an address like name@example.com.' });
    case 'credentials_required':
    case 'code_incorrect':
      return renderConfirmationPage({
        email,
        error: 'That code isn’t right. Check it and try again.',
      });
    case 'code_expired':
      return renderConfirmationPage({ email, error: 'That code has expired. Send a new one.' });
    case 'rate_limited':
      return renderEmailPage({ email, error: 'Too many tries. Please try again in an hour.' });
    default:
      return renderEmailPage({ email, error: 'Something went wrong. Please try again.' });
  }
}
