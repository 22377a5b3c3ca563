import { Global, Module, StandardSchemaSerializerInterceptor } from '@nestjs/common';
import { APP_FILTER, APP_INTERCEPTOR, APP_PIPE } from '@nestjs/core';
import { ApiErrorFilter } from './api-error.filter.js';
import { DrainTimeout } from './drain-timeout.js';
import { UploadSlots } from './upload-slots.js';
import { ValidationPipe } from './validation.pipe.js';

@Global()
@Module({
  providers: [
    { provide: APP_PIPE, useValue: new ValidationPipe() },
    { provide: APP_INTERCEPTOR, useClass: StandardSchemaSerializerInterceptor },
    { provide: APP_FILTER, useClass: ApiErrorFilter },
    DrainTimeout,
    UploadSlots,
  ],
  exports: [UploadSlots],
})
export class HttpModule {}
