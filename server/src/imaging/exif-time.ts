import readExif from 'exif-reader';

const UTC_OFFSET_PATTERN = /^[+-](0\d|1[0-4]):[0-5]\d$/;

/** The capture time as ISO 8601, with an offset only where the file has one. */
export function readExifTime(exif: Buffer | undefined): string | null {
  const tags = exif && parseExif(exif)?.Photo;
  // exif-reader labels the local time as UTC, and gives a non-date for a blank field.
  const localTime: unknown = tags?.DateTimeOriginal;
  if (!(localTime instanceof Date) || Number.isNaN(localTime.getTime())) return null;
  const offset = tags?.OffsetTimeOriginal ?? '';
  return localTime.toISOString().replace('Z', UTC_OFFSET_PATTERN.test(offset) ? offset : '');
}

function parseExif(exif: Buffer): ReturnType<typeof readExif> | null {
  try {
    return readExif(exif);
  } catch {
    // Damaged metadata is no reason to refuse intact pixels.
    return null;
  }
}
