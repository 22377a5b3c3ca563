import { z } from 'zod';
import { photoPlacementSchema } from '../alignment/comparisons.dto.js';
import { orderedDatesCheck } from '../artefacts/artefacts.dto.js';
import { timelapseStateEnum } from '../database/schema/timelapses.js';
import {
  booleanStringSchema,
  calendarDateSchema,
  fractionSchema,
  idSchema,
} from '../http/field-schemas.js';

const MIN_FPS = 2;
const MAX_FPS = 15;

const frameSourceSchema = z.object({
  zoneId: idSchema,
  plantId: idSchema.optional().describe("Uses this plant's photos, from every zone."),
  fromDate: calendarDateSchema.optional(),
  toDate: calendarDateSchema.optional(),
});

export const frameQuerySchema = frameSourceSchema
  .extend({
    excludeDarkFrames: booleanStringSchema.default(true),
    stabilize: booleanStringSchema.default(true),
  })
  .check(orderedDatesCheck);

export const newTimelapseSchema = frameSourceSchema
  .extend({
    id: idSchema.optional(),
    fps: z.int().min(MIN_FPS).max(MAX_FPS),
    excludeDarkFrames: z.boolean().default(true),
    stabilize: z.boolean().default(true),
    showDate: z.boolean().default(false),
  })
  .check(orderedDatesCheck)
  .meta({ id: 'NewTimelapse' });

export const timelapseSchema = z
  .object({
    id: idSchema,
    state: z.enum(timelapseStateEnum.enumValues),
    progress: fractionSchema,
    artefactId: idSchema.nullable().describe('Set when the state is done.'),
  })
  .meta({ id: 'Timelapse' });

const timelapseFrameSchema = z
  .object({
    photoId: idSchema,
    date: calendarDateSchema,
    width: z.int().describe("The photo's width in pixels."),
    height: z.int(),
    placement: photoPlacementSchema,
    brightnessGain: z.number().describe('Multiplies the sRGB values to even out flicker.'),
  })
  .meta({ id: 'TimelapseFrame' });

export const timelapseFramesSchema = z
  .object({
    items: z.array(timelapseFrameSchema),
    nextCursor: z.string().nullable().describe('Always null: one page holds every frame.'),
    aspectRatio: z.number().describe("The canvas's width divided by its height."),
    darkFrameCount: z.int().describe('Dark photos in the date range, excluded or not.'),
    firstPhotoDate: calendarDateSchema.nullable().describe('Ignores the date range.'),
    lastPhotoDate: calendarDateSchema.nullable().describe('Ignores the date range.'),
    isAligning: z.boolean().describe('True while pending alignment can still change placements.'),
  })
  .meta({ id: 'TimelapseFrames' });

export type FrameQuery = z.infer<typeof frameQuerySchema>;
export type NewTimelapse = z.infer<typeof newTimelapseSchema>;
export type TimelapseDto = z.infer<typeof timelapseSchema>;
export type TimelapseFramesDto = z.infer<typeof timelapseFramesSchema>;
