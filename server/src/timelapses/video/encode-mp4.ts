import type { Size } from '../../alignment/similarity-transform.js';
import { runFfmpeg } from './run-ffmpeg.js';

/** The MP4 index of 365 frames takes about 5 KB. */
const RESERVED_INDEX_BYTES = 16_384;

export interface EncodingSettings {
  /** JPEG files of the video's aspect ratio, or RGB pixels of its size. */
  inputFormat: 'jpeg' | 'rgb';
  size: Size;
  fps: number;
}

export function encodeMp4(
  frames: AsyncIterable<Buffer>,
  { inputFormat, size, fps }: EncodingSettings,
  signal: AbortSignal,
): Promise<Buffer> {
  const options = [
    inputFormat === 'jpeg'
      ? ['-f', 'image2pipe', '-codec:v', 'mjpeg']
      : ['-f', 'rawvideo', '-pixel_format', 'rgb24', '-video_size', `${size.width}x${size.height}`],
    ['-framerate', `${fps}`, '-i', 'pipe:0'],
    ['-filter:v', `scale=${size.width}:${size.height}:out_range=tv,setsar=1,format=yuv420p`],
    // This CRF gives `superfast` the quality of x264's defaults, in a somewhat larger file.
    ['-codec:v', 'libx264', '-preset', 'superfast', '-crf', '21'],
    // Each thread holds frames, so fixed counts bound memory on a machine with many cores.
    ['-threads', '2', '-filter_threads', '1'],
    // JPEG's colour matrix is BT.601. Without these tags, players assume BT.709 and shift greens.
    ['-colorspace', 'smpte170m', '-color_primaries', 'bt709', '-color_trc', 'iec61966-2-1'],
    // Puts the index first, as `-movflags faststart` does, without reopening the unlinked output.
    ['-f', 'mp4', '-moov_size', `${RESERVED_INDEX_BYTES}`],
  ];
  return runFfmpeg(options.flat(), frames, signal);
}
