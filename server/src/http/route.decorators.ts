import { applyDecorators, HttpCode, HttpStatus, Param, SerializeOptions } from '@nestjs/common';
import { ApiNoContentResponse, ApiResponse } from '@nestjs/swagger';
import { z } from 'zod';
import { idSchema } from './field-schemas.js';

/** Documents the response, and removes every property that `schema` does not declare. */
export function JsonResponse(schema: z.ZodType, status = HttpStatus.OK): MethodDecorator {
  return applyDecorators(
    HttpCode(status),
    // Nest serializes an array item by item.
    SerializeOptions({ schema: schema instanceof z.ZodArray ? schema.element : schema }),
    ApiResponse({ status, description: 'Success', standardSchema: schema }),
  );
}

export function EmptyResponse(): MethodDecorator {
  return applyDecorators(
    HttpCode(HttpStatus.NO_CONTENT),
    ApiNoContentResponse({ description: 'Success' }),
  );
}

export function IdParam(name = 'id'): ParameterDecorator {
  return Param(name, { schema: idSchema });
}
