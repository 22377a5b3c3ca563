import { applyDecorators, HttpStatus, UploadedFile, UseInterceptors } from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiConsumes } from '@nestjs/swagger';
import { z } from 'zod';
import { ApiError } from './api-error.js';
import { MAX_UPLOAD_BYTES, UploadAdmissionInterceptor } from './upload-admission.interceptor.js';

/** Documents the `file` part, which multer removes from the body before validation. */
export const filePartSchema = z.string().meta({ format: 'binary' }).optional();

/** Accepts a multipart body with one part named `file`. */
export function FileUpload(): MethodDecorator {
  return applyDecorators(
    ApiConsumes('multipart/form-data'),
    UseInterceptors(
      UploadAdmissionInterceptor,
      FileInterceptor('file', {
        limits: { fileSize: MAX_UPLOAD_BYTES, fields: 16, fieldSize: 1024 },
      }),
    ),
  );
}

/** The content of the `file` part, as a `Buffer`. */
export function UploadedBytes(): ParameterDecorator {
  return UploadedFile({
    transform(file: Express.Multer.File | undefined): Buffer {
      if (file) return file.buffer;
      throw new ApiError(HttpStatus.BAD_REQUEST, 'validation_failed', 'file is required');
    },
  });
}
