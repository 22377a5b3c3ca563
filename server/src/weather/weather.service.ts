import { HttpStatus, Injectable } from '@nestjs/common';
import { DateTime } from 'luxon';
import { Clock } from '../clock/clock.js';
import { ApiError } from '../http/api-error.js';
import type { Coordinates } from './climate-grid.js';
import { ClimateModel } from './climate-model.js';
import { computeTypicalDays } from './typical-days.js';
import type { Weather, WeatherDay } from './weather.dto.js';

const RECENT_DAY_COUNT = 7;
const FORECAST_DAY_COUNT = 7;

@Injectable()
export class WeatherService {
  constructor(
    private readonly climateModel: ClimateModel,
    private readonly clock: Clock,
  ) {}

  /** Returns `dayCount` days from `firstDate` (YYYY-MM-DD), or null at sea. Does no I/O. */
  getTypicalDays(location: Coordinates, firstDate: string, dayCount: number): WeatherDay[] | null {
    const normals = this.climateModel.findNormals(location);
    return normals && computeTypicalDays(normals, firstDate, dayCount);
  }

  getWeather(location: Coordinates, timeZone: string): Weather {
    const firstDate = DateTime.fromJSDate(this.clock.now(), { zone: timeZone })
      .minus({ days: RECENT_DAY_COUNT })
      .toFormat('yyyy-MM-dd');
    const days = this.getTypicalDays(location, firstDate, RECENT_DAY_COUNT + FORECAST_DAY_COUNT);
    if (!days) {
      throw new ApiError(
        HttpStatus.UNPROCESSABLE_ENTITY,
        'location_at_sea',
        `lat ${location.lat}, lon ${location.lon} is at sea; the climate model covers land only`,
      );
    }
    return {
      recentDays: days.slice(0, RECENT_DAY_COUNT),
      forecastDays: days.slice(RECENT_DAY_COUNT),
    };
  }
}
