import { isValid, parseISO } from 'date-fns';
import { formatIsoWithOffset } from '@/utils/dates';
import { AppError } from '../AppError';
import type { LocalImage, PhotoSource, PickedPhoto } from '../device/types';
import type { UploadRequest } from '../sync/PhotoOutbox';

const MAX_SIZE_PX = 2048;
const MAX_SIZE_BYTES = 20 * 1024 * 1024;
const SUPPORTED_TYPE_NAMES = ['JPEG', 'JPG', 'HEIC', 'HEIF'];
const EXIF_TIME_PATTERN = /^((?:19|20)\d\d):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/;
const UTC_OFFSET_PATTERN = /^[+-](0\d|1[0-4]):[0-5]\d$/;

export type PreparedPhoto = LocalImage & Pick<UploadRequest, 'takenAt' | 'dateSource'>;

/** A name such as "PNG", or null when the type is accepted or only the server can tell. */
export function getUnsupportedTypeName({ mimeType }: PickedPhoto): string | null {
  const typeName = mimeType?.replace(/^\w+\/(x-)?/, '').toUpperCase();
  return typeName && !SUPPORTED_TYPE_NAMES.includes(typeName) ? typeName : null;
}

/** ISO 8601, with an offset only where the photo has one. */
export function readExifTime(exif: PickedPhoto['exif']): string | null {
  const match = EXIF_TIME_PATTERN.exec(String(exif?.DateTimeOriginal));
  if (!match) return null;
  const [, year, month, day, time] = match;
  const offset = String(exif?.OffsetTimeOriginal);
  const isoTime = `${year}-${month}-${day}T${time}${UTC_OFFSET_PATTERN.test(offset) ? offset : ''}`;
  return isValid(parseISO(isoTime)) ? isoTime : null;
}

export async function preparePickedPhoto(
  photo: PickedPhoto,
  photoSource: PhotoSource,
): Promise<PreparedPhoto> {
  const exifTime = readExifTime(photo.exif);
  const isOversized =
    Math.max(photo.width, photo.height) > MAX_SIZE_PX || photo.sizeBytes > MAX_SIZE_BYTES;
  const { uri, width, height } = isOversized ? await downscalePhoto(photo.uri, photoSource) : photo;
  if (!exifTime)
    return { uri, width, height, takenAt: formatIsoWithOffset(new Date()), dateSource: 'none' };
  // Android's picker omits the UTC offset, so an unchanged file is the better source.
  return { uri, width, height, takenAt: exifTime, dateSource: isOversized ? 'request' : 'file' };
}

export async function prepareCapturedPhoto(
  uri: string,
  photoSource: PhotoSource,
): Promise<PreparedPhoto> {
  const takenAt = formatIsoWithOffset(new Date());
  return { ...(await downscalePhoto(uri, photoSource)), takenAt, dateSource: 'request' };
}

function downscalePhoto(uri: string, photoSource: PhotoSource): Promise<LocalImage> {
  return photoSource.convertToJpeg(uri, MAX_SIZE_PX).catch((cause: unknown) => {
    throw new AppError('conversion_failed', 'the photo could not be decoded or written', { cause });
  });
}
