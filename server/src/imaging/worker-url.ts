import path from 'node:path';

/** The URL of a worker file beside `moduleUrl`: `.ts` when run from source, `.js` when built. */
export function getWorkerUrl(workerName: string, moduleUrl: string): string {
  return new URL(workerName + path.extname(moduleUrl), moduleUrl).href;
}
