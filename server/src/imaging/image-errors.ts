import { HttpStatus } from '@nestjs/common';
import { ApiError } from '../http/api-error.js';

export class UnsupportedImageTypeError extends ApiError {
  constructor(mimeType = 'an unknown type') {
    super(
      HttpStatus.UNSUPPORTED_MEDIA_TYPE,
      'unsupported_image_type',
      `file must be JPEG or HEIC, received ${mimeType}`,
    );
  }
}

export class CorruptImageError extends ApiError {
  constructor(message: string, cause?: unknown) {
    super(HttpStatus.UNPROCESSABLE_ENTITY, 'corrupt_image', message, cause);
  }
}

export class TooManyPixelsError extends ApiError {
  constructor(pixelCount: number, maxPixelCount: number) {
    super(
      HttpStatus.PAYLOAD_TOO_LARGE,
      'too_many_pixels',
      `image must have at most ${maxPixelCount} pixels, received ${pixelCount}`,
    );
  }
}
