import path from 'node:path';

/** A path inside `SAMPLE_DATA_DIRECTORY`, which holds data that the repository does not. */
export function getSamplePath(...segments: string[]): string {
  const directory = process.env.SAMPLE_DATA_DIRECTORY;
  if (!directory) throw new Error('SAMPLE_DATA_DIRECTORY must be set; see docs/testing.md');
  return path.resolve(directory, ...segments);
}
