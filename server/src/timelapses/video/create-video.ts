import type { Size } from '../../alignment/similarity-transform.js';
import { createThumbnail } from '../../imaging/renditions.js';
import { chooseCanvasSize } from '../canvas-size.js';
import type { Frame, FramePlan } from '../frames.service.js';
import { isDarkFrame, MIN_FRAME_COUNT } from '../select-frames.js';
import { TooFewFramesError } from '../too-few-frames.error.js';
import { drawDateStamp } from './date-stamp.js';
import { encodeMp4 } from './encode-mp4.js';
import { renderFrame } from './render-frame.js';
import { createRgbImage } from './rgb-image.js';

export interface LoadedFrame extends Frame {
  jpeg: Buffer;
}

export interface VideoRequest {
  plan: FramePlan;
  /** The planned frames with their files, one at a time. Omits photos deleted since planning. */
  loadedFrames: AsyncIterable<LoadedFrame>;
  fps: number;
  showDate: boolean;
  signal: AbortSignal;
}

export interface Video extends Size {
  content: Buffer;
  thumbnail: Buffer;
  fromDate: string;
  toDate: string;
  durationSeconds: number;
}

export async function createVideo(request: VideoRequest): Promise<Video> {
  const { plan, loadedFrames, fps, showDate, signal } = request;
  const size = chooseCanvasSize(plan.frames, plan.aspectRatio);
  // FFmpeg scales a JPEG without converting it to RGB and back, which takes far less CPU time.
  const canUseJpegs =
    !showDate && plan.frames.every((frame) => isWholePhoto(frame, plan.aspectRatio));
  const dates: string[] = [];
  let posterFrame: LoadedFrame | undefined;

  async function* generateInput(): AsyncGenerator<Buffer> {
    for await (const frame of loadedFrames) {
      dates.push(frame.date);
      if (!posterFrame || !isDarkFrame(frame.brightness)) posterFrame = frame;
      yield canUseJpegs ? frame.jpeg : await renderPixels(frame, size, showDate);
    }
  }

  const inputFormat = canUseJpegs ? 'jpeg' : 'rgb';
  const content = await encodeMp4(generateInput(), { inputFormat, size, fps }, signal);
  if (!posterFrame || dates.length < MIN_FRAME_COUNT) throw new TooFewFramesError(dates.length);
  dates.sort();
  return {
    ...size,
    content,
    thumbnail: await renderThumbnail(posterFrame, size),
    fromDate: dates[0],
    toDate: dates[dates.length - 1],
    durationSeconds: dates.length / fps,
  };
}

/** True when the frame shows all of its photo, unchanged apart from scaling. */
function isWholePhoto(
  { width, height, placement, brightnessGain }: Frame,
  aspectRatio: number,
): boolean {
  // A placement covers the canvas, so one of the canvas's size is neither shifted nor rotated.
  return width / height === aspectRatio && placement.width === 1 && brightnessGain === 1;
}

async function renderPixels(frame: LoadedFrame, size: Size, showDate: boolean): Promise<Buffer> {
  const pixels = await renderFrame(frame, size);
  if (showDate) await drawDateStamp(pixels, size, frame.date);
  return pixels;
}

async function renderThumbnail(frame: LoadedFrame, size: Size): Promise<Buffer> {
  const image = createRgbImage(await renderFrame(frame, size), size);
  return createThumbnail(await image.jpeg().toBuffer());
}
