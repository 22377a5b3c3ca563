import { Module } from '@nestjs/common';
import { ClimateModel, readClimateModel } from './climate-model.js';
import { WeatherController } from './weather.controller.js';
import { WeatherService } from './weather.service.js';

@Module({
  controllers: [WeatherController],
  providers: [WeatherService, { provide: ClimateModel, useFactory: readClimateModel }],
  exports: [WeatherService],
})
export class WeatherModule {}
