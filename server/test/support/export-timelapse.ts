import { runDueJobs } from './run-jobs.js';
import type { TestClient } from './test-client.js';
import type { TestServer } from './test-server.js';
import {
  downloadTimelapse,
  requestTimelapse,
  type TimelapseResult,
  type TimelapseSettings,
} from './test-timelapses.js';

/** Requests a timelapse, runs its job and downloads the video. */
export async function exportTimelapse(
  server: TestServer,
  client: TestClient,
  settings: TimelapseSettings,
): Promise<TimelapseResult> {
  const { id } = await requestTimelapse(client, settings);
  await runDueJobs(server);
  return downloadTimelapse(client, id);
}
