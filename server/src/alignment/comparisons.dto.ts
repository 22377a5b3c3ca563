import { z } from 'zod';
import { idSchema } from '../http/field-schemas.js';

export const comparisonQuerySchema = z.object({ beforePhotoId: idSchema, afterPhotoId: idSchema });

export const photoPlacementSchema = z
  .object({
    centerX: z.number().describe("The photo's centre, as a fraction of the canvas width."),
    centerY: z.number().describe("The photo's centre, as a fraction of the canvas height."),
    width: z.number().describe("The photo's width, as a fraction of the canvas width."),
    rotationDeg: z.number().describe("Clockwise, about the photo's centre."),
  })
  .meta({ id: 'PhotoPlacement' });

export const comparisonAlignmentSchema = z
  .object({
    isAligned: z.boolean(),
    aspectRatio: z.number().describe("The canvas's width divided by its height."),
    before: photoPlacementSchema,
    after: photoPlacementSchema,
  })
  .meta({ id: 'ComparisonAlignment' });

export type ComparisonQuery = z.infer<typeof comparisonQuerySchema>;
export type ComparisonAlignment = z.infer<typeof comparisonAlignmentSchema>;
