import { z } from 'zod';
import { ringIdentifierSchema } from '../ring/ring-responses.js';

/** The operator registers these in Ring's developer portal. */
export const RING_CALLBACK_PATHS = {
  tokenExchange: '/camera/ring/token',
  accountLink: '/camera/ring/link',
  webhook: '/camera/ring/webhook',
};

export const tokenExchangeSchema = z
  .object({ code: z.string().min(1).max(4096) })
  .meta({ id: 'RingTokenExchange' });

export const acknowledgementSchema = z
  .object({ status: z.enum(['ok']) })
  .meta({ id: 'RingAcknowledgement' });

export const webhookEventSchema = z
  .object({
    meta: z.object({ request_id: ringIdentifierSchema.max(512), account_id: ringIdentifierSchema }),
    data: z.object({
      type: z.string(),
      attributes: z.object({ source: ringIdentifierSchema.nullish() }).nullish(),
    }),
  })
  .meta({ id: 'RingWebhookEvent' });

export type TokenExchange = z.infer<typeof tokenExchangeSchema>;
export type Acknowledgement = z.infer<typeof acknowledgementSchema>;
export type WebhookEvent = z.infer<typeof webhookEventSchema>;
