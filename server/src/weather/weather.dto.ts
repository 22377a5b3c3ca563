import { z } from 'zod';
import { fromNumericString, latitudeSchema, longitudeSchema } from '../http/field-schemas.js';

export const weatherQuerySchema = z.object({
  lat: fromNumericString(latitudeSchema),
  lon: fromNumericString(longitudeSchema),
});

const weatherDaySchema = z
  .object({
    date: z.iso.date(),
    minimumC: z.number(),
    maximumC: z.number(),
    lowBoundC: z.number().describe('The minimum of a cold night at this time of year.'),
    highBoundC: z.number().describe('The maximum of a hot day at this time of year.'),
    rainfallMm: z.number().describe("The month's normal rainfall divided by its days."),
  })
  .meta({ id: 'WeatherDay' });

export const weatherSchema = z
  .object({
    recentDays: z.array(weatherDaySchema).describe("The 7 days before the user's today."),
    forecastDays: z.array(weatherDaySchema).describe("7 days from the user's today."),
  })
  .meta({ id: 'Weather', description: 'Typical weather from climate normals, not observations.' });

export type WeatherDay = z.infer<typeof weatherDaySchema>;
export type Weather = z.infer<typeof weatherSchema>;
