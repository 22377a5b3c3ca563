import { Injectable } from '@nestjs/common';
import { groupBy } from 'es-toolkit';
import {
  DRY_SPELL_DAY_COUNT,
  summariseWeather,
  type WeatherSummary,
} from '../alerts/weather-summary.js';
import { Clock } from '../clock/clock.js';
import type { Executor } from '../database/database.js';
import { HeatmapsService } from '../heatmaps/heatmaps.service.js';
import { WeatherService } from '../weather/weather.service.js';
import { addDays, getLocalDate } from '../clock/calendar-dates.js';
import { buildCareContext, type CareContext } from './care-context.js';
import { CareContextRepository, type PlantRecord } from './care-context.repository.js';

const FORECAST_DAY_COUNT = 7;

/** Gathers the rules' inputs for plants of one user, with a constant number of queries. */
@Injectable()
export class CareContextLoader {
  constructor(
    private readonly repository: CareContextRepository,
    private readonly heatmapsService: HeatmapsService,
    private readonly weatherService: WeatherService,
    private readonly clock: Clock,
  ) {}

  async loadContexts(transaction: Executor, plantIds: string[]): Promise<CareContext[]> {
    const now = this.clock.now();
    const records = await this.repository.listPlantRecords(transaction, plantIds);
    if (records.length === 0) return [];

    const today = getLocalDate(now, records[0].timeZone);
    const scores = await this.repository.listNewestScores(transaction, plantIds);
    const scoresByPlantId = groupBy(scores, (score) => score.plantId);
    const lightByPlantId = await this.heatmapsService.getPlantLightCategories(
      transaction,
      plantIds,
      new Date(today),
    );

    const recordsByZoneId = groupBy(records, ({ zone }) => zone.id);
    return Object.values(recordsByZoneId).flatMap((zoneRecords) => {
      const zoneWeather = this.findWeather(zoneRecords[0].zone, today);
      return zoneRecords.map((record) =>
        buildCareContext({
          record,
          scores: scoresByPlantId[record.plant.id] ?? [],
          light: lightByPlantId.get(record.plant.id) ?? null,
          zoneWeather,
          today,
          now,
        }),
      );
    });
  }

  private findWeather({ lat, lon }: PlantRecord['zone'], today: string): WeatherSummary | null {
    if (lat === null || lon === null) return null;
    const days = this.weatherService.getTypicalDays(
      { lat, lon },
      addDays(today, -DRY_SPELL_DAY_COUNT),
      DRY_SPELL_DAY_COUNT + FORECAST_DAY_COUNT,
    );
    return days && summariseWeather(days);
  }
}
