import type { Artefact, NewTimelapse } from '@/types/api.generated';
import { waitForDuration } from '@/utils/waitForDuration';
import { createTimelapse, getArtefact, getTimelapse } from '../api/artefacts.service';
import type { HttpClient } from '../api/HttpClient';
import { AppError, isTransientError } from '../AppError';

const POLL_INTERVAL_MS = 500;

/** Starts the server's export job and follows it to its end, through any loss of connection. */
export async function exportTimelapse(
  http: HttpClient,
  request: NewTimelapse,
  onProgress: (fraction: number) => void,
): Promise<Artefact> {
  let timelapse = await createTimelapse(http, request);
  while (timelapse.artefactId === null) {
    if (timelapse.state === 'failed')
      throw new AppError('export_failed', `timelapse ${timelapse.id} failed`);
    onProgress(timelapse.progress);
    await waitForDuration(POLL_INTERVAL_MS);
    try {
      timelapse = await getTimelapse(http, timelapse.id);
    } catch (error) {
      if (!isTransientError(error)) throw error;
    }
  }
  onProgress(1);
  return getArtefact(http, timelapse.artefactId);
}
