import { HttpStatus } from '@nestjs/common';
import type { CaptureFailure } from '../database/schema/camera.js';
import { ApiError } from '../http/api-error.js';
import {
  CorruptImageError,
  TooManyPixelsError,
  UnsupportedImageTypeError,
} from '../imaging/image-errors.js';

const IMAGE_ERROR_TYPES = [CorruptImageError, TooManyPixelsError, UnsupportedImageTypeError];

/** Never a 401, which would sign the user out of the app. */
export class CameraError extends ApiError {
  constructor(
    readonly failure: CaptureFailure,
    message: string,
    cause?: unknown,
  ) {
    const status = failure === 'unavailable' ? HttpStatus.BAD_GATEWAY : HttpStatus.CONFLICT;
    super(status, `camera_${failure}`, message, cause);
  }
}

export class CameraNotConnectedError extends ApiError {
  constructor() {
    super(HttpStatus.CONFLICT, 'camera_not_connected', 'user has no Ring account connected');
  }
}

export class InvalidNonceError extends ApiError {
  constructor() {
    super(HttpStatus.BAD_REQUEST, 'invalid_nonce', 'nonce is incorrect, expired or already used');
  }
}

/** An error that does not come from the camera, such as a storage outage, is `unavailable`. */
export function getFailure(error: unknown): CaptureFailure {
  if (error instanceof CameraError) return error.failure;
  return IMAGE_ERROR_TYPES.some((type) => error instanceof type) ? 'invalid_image' : 'unavailable';
}
