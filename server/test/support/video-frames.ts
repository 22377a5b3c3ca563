import { range } from 'es-toolkit';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import type { Box, Size } from '../../src/alignment/similarity-transform.js';

const WHITE_LUMA_THRESHOLD = 192;

export interface VideoStream extends Size {
  codec_name: string;
  pix_fmt: string;
  sample_aspect_ratio: string;
  duration: string;
  nb_frames: string;
}

/** One luma byte a pixel, 0-255. */
export interface GreyFrame extends Size {
  pixels: Buffer;
}

function runOnVideo(command: 'ffmpeg' | 'ffprobe', video: Buffer, options: string[]): Buffer {
  const directory = mkdtempSync(path.join(tmpdir(), 'yardlapse-video-'));
  const videoPath = path.join(directory, 'video.mp4');
  try {
    writeFileSync(videoPath, video);
    return execFileSync(command, ['-v', 'error', '-i', videoPath, ...options], {
      maxBuffer: Infinity,
    });
  } finally {
    rmSync(directory, { recursive: true });
  }
}

export function probeVideo(video: Buffer): VideoStream {
  const output = runOnVideo('ffprobe', video, ['-show_streams', '-of', 'json']);
  return (JSON.parse(output.toString()) as { streams: VideoStream[] }).streams[0];
}

export function decodeGreyFrames(video: Buffer): GreyFrame[] {
  const { width, height } = probeVideo(video);
  const output = runOnVideo('ffmpeg', video, ['-f', 'rawvideo', '-pix_fmt', 'gray', '-']);
  return range(0, output.length, width * height).map((start) => ({
    width,
    height,
    pixels: output.subarray(start, start + width * height),
  }));
}

/** Returns the red, green and blue values of the first frame's top left pixel. */
export function decodeFirstPixel(video: Buffer): number[] {
  const options = ['-frames:v', '1', '-f', 'rawvideo', '-pix_fmt', 'rgb24', '-'];
  return [...runOnVideo('ffmpeg', video, options).subarray(0, 3)];
}

export function measureMeanLuma({ pixels }: GreyFrame): number {
  return pixels.reduce((sum, luma) => sum + luma, 0) / pixels.length;
}

/** A grey photo with a white rectangle at `marker`, which is in pixels. */
export function createMarkerJpeg(size: Size, marker: Box): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}">
    <rect width="100%" height="100%" fill="#808080"/>
    <rect x="${marker.x}" y="${marker.y}" width="${marker.width}" height="${marker.height}" fill="#fff"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
}

/** Returns the bounding box of the white pixels, in pixels. */
export function findWhiteBounds({ pixels, width }: GreyFrame): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  pixels.forEach((luma, index) => {
    if (luma < WHITE_LUMA_THRESHOLD) return;
    const [x, y] = [index % width, Math.floor(index / width)];
    [left, right] = [Math.min(left, x), Math.max(right, x + 1)];
    [top, bottom] = [Math.min(top, y), Math.max(bottom, y + 1)];
  });
  return { x: left, y: top, width: right - left, height: bottom - top };
}
