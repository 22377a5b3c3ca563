import type {
  CallHandler,
  ExecutionContext,
  INestApplication,
  NestInterceptor,
} from '@nestjs/common';
import { json, Router, urlencoded, type Request, type RequestHandler } from 'express';
import { hash } from 'node:crypto';
import { map, type Observable } from 'rxjs';
import { z } from 'zod';
import { emailSchema } from '../../src/auth/auth.dto.js';
import { RING_CALLBACK_PATHS } from '../../src/camera/callbacks/ring-callbacks.dto.js';
import { CameraController } from '../../src/camera/camera.controller.js';
import { PAGE_HEADERS } from '../../src/camera/link-page/page-layout.js';
import type { MockRingAccount } from './mock-ring-account.js';
import { renderMockRingPage } from './mock-ring-page.js';
import type { MockRingServer } from './mock-ring-server.js';
import { runCapturesNow } from './run-captures-now.js';

const PAGE_PATH = '/mock-ring';

const formSchema = z.object({ email: emailSchema.default('gardener@example.com') }).prefault({});

/** Points `connectUrl` at the host that the client used, so that a phone on the LAN can open it. */
class ConnectUrlInterceptor implements NestInterceptor {
  intercept(context: ExecutionContext, next: CallHandler<object>): Observable<object> {
    if (context.getHandler() !== CameraController.prototype.linkCameraAccount) return next.handle();
    const { protocol, host } = context.switchToHttp().getRequest<Request>();
    const connectUrl = `${protocol}://${host}${PAGE_PATH}`;
    return next.handle().pipe(map((connection) => ({ ...connection, connectUrl })));
  }
}

/** Serves the mock's consent page and controls on the API's port. Call it before `app.listen`. */
export function mountMockRingPage(app: INestApplication, ring: MockRingServer): void {
  /** Each email address has its own Ring account. */
  function getAccount(request: Request): MockRingAccount {
    return ring.findOrCreateAccount(hash('sha1', formSchema.parse(request.body).email));
  }

  function createConsentHandler(redirectStatus: number): RequestHandler {
    return async (request, response) => {
      const { nonce, time } = await ring.enableIntegration(
        getServerUrl(request),
        getAccount(request),
      );
      response.redirect(
        redirectStatus,
        `${RING_CALLBACK_PATHS.accountLink}?nonce=${nonce}&time=${time}`,
      );
    };
  }

  const router = Router().use(json(), urlencoded(), (_request, response, next) => {
    response.set(PAGE_HEADERS);
    next();
  });
  router.get('/', (request, response) => response.send(renderPage(request)));
  router.post('/allow', createConsentHandler(303));
  // 307 posts the same form to the link page, where the test login accepts it without a code.
  router.post('/allow-and-sign-in', createConsentHandler(307));
  router.post('/capture', async (request, response) => {
    await runCapturesNow(app, getAccount(request).id);
    response.send(renderPage(request, 'The capture has run. Each camera keeps one photo a day.'));
  });
  router.post('/revoke', (request, response) => {
    getAccount(request).revokeTokens();
    response.send(renderPage(request, 'Revoked. Yardlapse finds out at its next request.'));
  });
  router.post('/remove', async (request, response) => {
    const account = getAccount(request);
    account.revokeTokens();
    await ring.sendWebhook(getServerUrl(request), account, { type: 'app_integration_removed' });
    response.send(renderPage(request, 'Removed. Yardlapse has received the webhook.'));
  });

  app.use(PAGE_PATH, router);
  app.useGlobalInterceptors(new ConnectUrlInterceptor());
}

function renderPage(request: Request, message?: string): string {
  return renderMockRingPage({ ...formSchema.parse(request.body), message });
}

function getServerUrl(request: Request): string {
  return `http://127.0.0.1:${request.socket.localPort}`;
}
