import { vi } from 'vitest';
import type { TestClient } from './test-client.js';
import { downloadTimelapse, getTimelapse, type TimelapseResult } from './test-timelapses.js';

const EXPORT_TIMEOUT_MS = 90_000;

/** Downloads a timelapse once job workers have exported it. */
export async function waitForTimelapse(
  client: TestClient,
  timelapseId: string,
): Promise<TimelapseResult> {
  await vi.waitUntil(
    async () => (await getTimelapse(client, timelapseId)).artefactId,
    EXPORT_TIMEOUT_MS,
  );
  return downloadTimelapse(client, timelapseId);
}
