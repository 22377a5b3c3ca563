import { applyDecorators, Header } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { z } from 'zod';

export const mediaSizeQuerySchema = z.object({
  size: z.enum(['thumbnail', 'full']).default('full'),
});

export type MediaSizeQuery = z.infer<typeof mediaSizeQuerySchema>;

/** The content under an ID never changes, so a private cache may keep it. */
export function MediaResponse(...contentTypes: string[]): MethodDecorator {
  const binaryContent = { schema: { type: 'string', format: 'binary' } };
  return applyDecorators(
    Header('Cache-Control', 'private, max-age=31536000, immutable'),
    Header('Vary', 'Authorization'),
    ApiOkResponse({
      description: 'The file',
      content: Object.fromEntries(contentTypes.map((type) => [type, binaryContent])),
    }),
  );
}
