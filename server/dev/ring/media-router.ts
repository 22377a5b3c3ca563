import { Router } from 'express';
import { randomBytes, randomUUID } from 'node:crypto';
import { z } from 'zod';
import { DAY_MS } from '../../src/clock/durations.js';
import type { SceneLayoutName } from '../scene/index.js';
import type { MockDevice } from './mock-ring-account.js';
import { sendError, type AuthenticatedResponse, type MockRingState } from './mock-ring-state.js';

const MEDIA_RETENTION_MS = 180 * DAY_MS;

const downloadSchema = z
  .object({
    type: z.literal('latest_in_range'),
    start_timestamp: z.int(),
    end_timestamp: z.int(),
    image_options: z.object({ format: z.literal('jpeg') }),
    components: z.tuple([z.object({ component_id: z.string() })]).optional(),
  })
  .refine(({ start_timestamp: start, end_timestamp: end }) => start < end && end - start <= DAY_MS);

interface SignedDownload {
  device: MockDevice;
  layoutName: SceneLayoutName;
  takenAt: Date;
}

/** The image download, and the pre-signed URL to which it redirects. */
export function createMediaRouter({ clock, renderFrame }: MockRingState): Router {
  const router = Router();
  const downloadsBySignature = new Map<string, SignedDownload>();

  router.post(
    '/v1/devices/:deviceId/media/image/download',
    (request, response: AuthenticatedResponse) => {
      const { account } = response.locals;
      account.downloadCount += 1;
      const device = account.devices.find(({ id }) => id === request.params.deviceId);
      if (!device?.layoutName) return sendError(response, 404);

      const nowMs = clock.now().getTime();
      const { data: body } = downloadSchema.safeParse(request.body);
      if (!body || (device.isMultiLens && !body.components)) return sendError(response, 400);
      const { start_timestamp: startMs, end_timestamp: endMs } = body;
      if (endMs > nowMs || startMs < nowMs - MEDIA_RETENTION_MS) return sendError(response, 400);
      if (startMs < account.consentedAt.getTime()) return sendError(response, 403);
      if (device.isOffline) return sendError(response, 503);
      if (device.downloadStatus) return sendError(response, device.downloadStatus);

      const signature = randomUUID();
      const takenAt = device.imageTime ?? new Date(endMs);
      downloadsBySignature.set(signature, { device, layoutName: device.layoutName, takenAt });
      response.redirect(303, `http://${request.host}/media/${signature}`);
    },
  );

  router.get('/media/:signature', async (request, response) => {
    const download = downloadsBySignature.get(request.params.signature);
    if (!download) return sendError(response, 403);
    if (request.get('Authorization')) return sendError(response, 400);
    const { device, layoutName, takenAt } = download;
    if (device.mediaStatus) return sendError(response, device.mediaStatus);

    const image = device.image ?? (await renderFrame(layoutName, takenAt));
    response
      .type('jpeg')
      .set({ 'X-Media-Timestamp': takenAt.getTime(), 'X-Media-Origin': 'snapshot' })
      .send(device.isEncrypted ? randomBytes(image.length) : image);
  });

  return router;
}
