import type { INestApplication } from '@nestjs/common';
import { and, eq, isNotNull } from 'drizzle-orm';
import { setTimeout } from 'node:timers/promises';
import { getLocalDate } from '../../src/clock/calendar-dates.js';
import { CapturesService } from '../../src/camera/capture/captures.service.js';
import { CameraLinksRepository } from '../../src/camera/links/camera-links.repository.js';
import { Clock } from '../../src/clock/clock.js';
import { Database } from '../../src/database/database.js';
import { cameraAccounts, cameraLinks } from '../../src/database/schema/camera.js';
import { captureSnapshotJob } from '../../src/jobs/definitions/camera.jobs.js';

const POLL_INTERVAL_MS = 50;

/** Makes a Ring account's scheduled links due, and waits until the job workers have run them. */
export async function runCapturesNow(app: INestApplication, ringAccountId: string): Promise<void> {
  const database = app.get(Database);
  const now = app.get(Clock).now();
  const rows = await database
    .select({ link: cameraLinks })
    .from(cameraLinks)
    .innerJoin(cameraAccounts, eq(cameraAccounts.id, cameraLinks.accountId))
    .where(
      and(
        eq(cameraAccounts.ringAccountId, ringAccountId),
        isNotNull(cameraAccounts.encryptedTokens),
        isNotNull(cameraLinks.zoneId),
      ),
    );
  for (const { link } of rows) {
    const attempt = { captureDate: getLocalDate(now, link.timeZone), nextAttemptAt: now };
    await app.get(CameraLinksRepository).updateLink(database, link, attempt);
  }
  await app.get(CapturesService).enqueueDueCaptures();

  const signal = AbortSignal.timeout(captureSnapshotJob.timeoutMs);
  while (await database.$count(cameraLinks, eq(cameraLinks.nextAttemptAt, now))) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
  }
}
