import { HttpStatus, Injectable, type OnModuleInit } from '@nestjs/common';
import { isEqual } from 'es-toolkit';
import { addDays } from '../clock/calendar-dates.js';
import { CareRefreshService } from '../care-tasks/care-refresh.service.js';
import { Clock } from '../clock/clock.js';
import { Database, type Executor } from '../database/database.js';
import type { HealthScore } from '../database/schema/health-scores.js';
import { ApiError } from '../http/api-error.js';
import { reconcileScoresJob } from '../jobs/definitions/health.jobs.js';
import { JobRegistry } from '../jobs/job-registry.js';
import { PlantsService } from '../plants/plants.service.js';
import { WeatherService } from '../weather/weather.service.js';
import { computeGrowth, type GreenAreaSample } from './growth.js';
import { computeHealthScore } from './health-score-formula.js';
import type { ScoreRequest } from './health-scores.dto.js';
import {
  HealthScoresRepository,
  type ScoredTag,
  type ScoringTag,
} from './health-scores.repository.js';
import type { ImageFactors } from './image-analyser.js';
import { computeWeatherStress, WEATHER_DAY_COUNT } from './weather-stress.js';

type WeatherFactor = Pick<HealthScore, 'weatherStress' | 'weatherDate'>;

/** Writes a plant's scores, keeping each one's growth consistent with the score before it. */
@Injectable()
export class ScoreHistoryService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly repository: HealthScoresRepository,
    private readonly plantsService: PlantsService,
    private readonly weatherService: WeatherService,
    private readonly careRefresh: CareRefreshService,
    private readonly jobRegistry: JobRegistry,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobRegistry.registerHandler(reconcileScoresJob, ({ userId, plantId }) =>
      this.database.transaction((transaction) =>
        this.reconcileScores(transaction, userId, plantId),
      ),
    );
  }

  /** The caller holds the plant's lock. */
  async addScore(
    transaction: Executor,
    request: ScoreRequest,
    tag: ScoringTag,
    imageFactors: ImageFactors,
  ): Promise<HealthScore> {
    const { plantId } = request;
    const previous = await this.repository.findAdjacentTag(
      transaction,
      plantId,
      tag.photo,
      'previous',
    );
    const sample = { ...tag, greenFraction: imageFactors.greenFraction };
    const factors = {
      ...imageFactors,
      ...computeGrowth(sample, previous && toGreenAreaSample(previous)),
      ...this.computeWeatherFactor(tag),
    };
    const score = await this.repository.insertScore(transaction, {
      ...request,
      ...factors,
      score: computeHealthScore(factors),
      takenAt: tag.photo.takenAt,
      computedAt: this.clock.now(),
    });
    if (!score) {
      throw new ApiError(
        HttpStatus.CONFLICT,
        'score_id_in_use',
        `id ${request.id} belongs to the score of another plant or photo`,
      );
    }
    const next = await this.repository.findAdjacentTag(transaction, plantId, tag.photo, 'next');
    if (next)
      await this.reviseScore(
        transaction,
        next.score,
        computeGrowth(toGreenAreaSample(next), sample),
      );
    await this.careRefresh.applyNewScore(transaction, score);
    return score;
  }

  private async reconcileScores(
    transaction: Executor,
    userId: string,
    plantId: string,
  ): Promise<void> {
    if (!(await this.plantsService.lockPlant(transaction, userId, plantId))) return;

    let previousSample: GreenAreaSample | undefined;
    for (const tag of await this.repository.listScoredTags(transaction, plantId)) {
      const sample = toGreenAreaSample(tag);
      await this.reviseScore(transaction, tag.score, {
        ...computeGrowth(sample, previousSample),
        ...(await this.recomputeWeatherIfRedated(transaction, userId, tag)),
      });
      previousSample = sample;
    }
    await this.careRefresh.refreshPlant(transaction, plantId);
  }

  /** Other scores keep their weather, so that a later edit of the plant does not rewrite its history. */
  private async recomputeWeatherIfRedated(
    transaction: Executor,
    userId: string,
    { score, photo }: ScoredTag,
  ): Promise<WeatherFactor | undefined> {
    if (score.weatherDate === null || score.weatherDate === photo.localDate) return undefined;
    const tag = await this.repository.findTag(transaction, {
      userId,
      plantId: score.plantId,
      photoId: photo.id,
    });
    return tag && this.computeWeatherFactor(tag);
  }

  private async reviseScore(
    transaction: Executor,
    storedScore: HealthScore,
    changes: Partial<HealthScore>,
  ): Promise<void> {
    const revisedScore = { ...storedScore, ...changes };
    if (isEqual(revisedScore, storedScore)) return;
    await this.repository.updateScore(transaction, storedScore.id, {
      ...changes,
      score: computeHealthScore(revisedScore),
    });
  }

  private computeWeatherFactor({ photo, location, needs, species }: ScoringTag): WeatherFactor {
    const firstDate = addDays(photo.localDate, -WEATHER_DAY_COUNT);
    const days =
      location && this.weatherService.getTypicalDays(location, firstDate, WEATHER_DAY_COUNT);
    if (!days) return { weatherStress: 0, weatherDate: null };
    const tolerances = { ...needs, heatTolerance: species?.heatTolerance ?? null };
    return { weatherStress: computeWeatherStress(days, tolerances), weatherDate: photo.localDate };
  }
}

function toGreenAreaSample(tag: ScoredTag): GreenAreaSample {
  return { ...tag, greenFraction: tag.score.greenFraction };
}
