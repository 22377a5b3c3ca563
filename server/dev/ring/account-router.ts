import { Router } from 'express';
import { z } from 'zod';
import type { MockDevice } from './mock-ring-account.js';
import { sendError, type AuthenticatedResponse } from './mock-ring-state.js';

const INTEGRATIONS_PATH = '/accounts/me/app-integrations';

const newIntegrationSchema = z.object({ account_identifier: z.string(), nonce: z.string() });
const completionSchema = z.object({
  account_identifier: z.string(),
  status: z.literal('completed'),
});

interface Resource {
  type: string;
  id: string;
  attributes: object;
  relationships?: object;
}

/** The user, the integration and the device list. */
export function createAccountRouter(): Router {
  const router = Router();

  router.get('/users/me', (_request, response: AuthenticatedResponse) => {
    response.json({ data: { type: 'users', id: response.locals.account.id } });
  });

  router.post(INTEGRATIONS_PATH, (request, response: AuthenticatedResponse) => {
    const { integration } = response.locals.account;
    const { data: body } = newIntegrationSchema.safeParse(request.body);
    if (!body || body.nonce !== integration.nonce) return sendError(response, 400);
    integration.accountIdentifier = body.account_identifier;
    response.json({ data: { type: 'app-integrations' } });
  });

  router.patch(INTEGRATIONS_PATH, (request, response: AuthenticatedResponse) => {
    const { integration } = response.locals.account;
    const { data: body } = completionSchema.safeParse(request.body);
    if (!body || !integration.accountIdentifier) return sendError(response, 400);
    integration.status = body.status;
    response.json({ data: { type: 'app-integrations' } });
  });

  router.get('/devices', (request, response: AuthenticatedResponse) => {
    const { devices } = response.locals.account;
    const includedNames = z.string().catch('').parse(request.query.include).split(',');
    const included = devices
      .flatMap(listRelatedResources)
      .filter(({ type }) => includedNames.some((name) => type === `device-${name}`));
    response.json({ data: devices.map(toDeviceResource), included });
  });

  return router;
}

function toDeviceResource({ id, name }: MockDevice): Resource {
  return {
    type: 'devices',
    id,
    attributes: { name },
    relationships: {
      status: { data: { type: 'device-status', id } },
      capabilities: { data: { type: 'device-capabilities', id } },
      configurations: { data: { type: 'device-configurations', id } },
    },
  };
}

function listRelatedResources(device: MockDevice): Resource[] {
  const { id, layoutName, isOffline, isEncrypted = false, isMultiLens } = device;
  const capabilities = {
    video: layoutName ? { codecs: ['AVC'], max_resolution: 1080 } : undefined,
    components: isMultiLens ? { items: [{ component_id: '0' }, { component_id: '1' }] } : undefined,
  };
  return [
    { type: 'device-status', id, attributes: { online: !isOffline } },
    { type: 'device-capabilities', id, attributes: capabilities },
    { type: 'device-configurations', id, attributes: { e2e_encryption: { enabled: isEncrypted } } },
  ];
}
