import { HttpStatus } from '@nestjs/common';
import { ApiError } from '../http/api-error.js';
import { MIN_FRAME_COUNT } from './select-frames.js';

export class TooFewFramesError extends ApiError {
  constructor(frameCount: number) {
    super(
      HttpStatus.UNPROCESSABLE_ENTITY,
      'too_few_frames',
      `a timelapse needs at least ${MIN_FRAME_COUNT} frames, found ${frameCount}`,
    );
  }
}
