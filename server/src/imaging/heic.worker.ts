import decodeHeic from 'heic-decode';
import sharp from 'sharp';
import { embedIccProfile } from './icc-profile.js';
import { FULL_SIZE_PX, limitLongEdge } from './renditions.js';

export interface HeicConversion {
  bytes: Uint8Array;
  /** The photo's index among the file's images; a burst has several. */
  primaryIndex: number;
  iccProfile: Uint8Array | undefined;
}

/** The decoder applies the container's rotation, so the result is upright and has no EXIF. */
export default async function convertHeicToJpeg({
  bytes,
  primaryIndex,
  iccProfile,
}: HeicConversion): Promise<Uint8Array> {
  const images = await decodeHeic.all({ buffer: bytes });
  const { data, width, height } = await images[primaryIndex]
    .decode()
    .finally(() => images.dispose());
  const image = sharp(data, { raw: { width, height, channels: 4 } }).removeAlpha();
  const jpeg = await limitLongEdge(image, FULL_SIZE_PX)
    .jpeg({ quality: 98, chromaSubsampling: '4:4:4' })
    .toBuffer();
  return iccProfile ? embedIccProfile(jpeg, iccProfile) : jpeg;
}
