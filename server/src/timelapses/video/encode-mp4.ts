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
    ['-threads', '1', '-framerate', `${fps}`, '-i', 'pipe:0'],
    ['-filter:v', `scale=${size.width}:${size.height}:out_range=tv,setsar=1,format=yuv420p`],
    ['-codec:v', 'libx264', '-preset', 'superfast', '-crf', '22.5'],
    // The preset lacks macroblock-tree rate control; noisy photos then take over twice the bytes.
    // B-frames gain nothing between photos that were taken days apart.
    ['-x264-params', 'mbtree=1:rc-lookahead=5:bframes=0'],
    // One thread uses the least CPU time and memory, and leaves the other cores to requests.
    ['-threads', '1', '-filter_threads', '1'],
    // JPEG's colour matrix is BT.601. Without these tags, players assume BT.709 and shift greens.
    ['-colorspace', 'smpte170m', '-color_primaries', 'bt709', '-color_trc', 'iec61966-2-1'],
    // Puts the index first, as `-movflags faststart` does, without reopening the unlinked output.
    ['-f', 'mp4', '-moov_size', `${RESERVED_INDEX_BYTES}`],
  ];
  return runFfmpeg(options.flat(), frames, signal);
}
