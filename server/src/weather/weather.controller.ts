import { Controller, Get, Query } from '@nestjs/common';
import type { User } from '../database/schema/users.js';
import { JsonResponse } from '../http/route.decorators.js';
import { CurrentUser } from '../http/session.decorators.js';
import type { Coordinates } from './climate-grid.js';
import { weatherQuerySchema, weatherSchema, type Weather } from './weather.dto.js';
import { WeatherService } from './weather.service.js';

@Controller('weather')
export class WeatherController {
  constructor(private readonly weatherService: WeatherService) {}

  @Get()
  @JsonResponse(weatherSchema)
  getWeather(
    @CurrentUser() user: User,
    @Query({ schema: weatherQuerySchema }) location: Coordinates,
  ): Weather {
    return this.weatherService.getWeather(location, user.timeZone);
  }
}
