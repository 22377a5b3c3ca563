import type { WeatherSummary } from '../../src/alerts/weather-summary.js';
import type { CareContext } from '../../src/care-tasks/care-context.js';
import type { ScoreRecord } from '../../src/care-tasks/care-context.repository.js';

export const TEST_TIME = new Date('2027-07-15T12:00:00Z');

/** By default a temperate summer week, which raises no alert. */
export function createWeather(fields: Partial<WeatherSummary> = {}): WeatherSummary {
  return {
    lowBoundC: 9,
    highBoundC: 28,
    meanMinimumC: 14,
    meanMaximumC: 25,
    forecastRainfallMm: 10,
    recentRainfallMm: 14,
    ...fields,
  };
}

/** By default a healthy score from `TEST_TIME`. */
export function createScoreRecord(fields: Partial<ScoreRecord> = {}): ScoreRecord {
  return {
    id: 'score',
    plantId: 'plant',
    takenAt: TEST_TIME,
    source: 'manual',
    score: 83,
    colour: 0.9,
    leafCondition: 0.9,
    growth: 0.5,
    ...fields,
  };
}

/** By default an unscored plant of unknown species, in the ground, in a temperate summer. */
export function createCareContext(fields: Partial<CareContext> = {}): CareContext {
  return {
    userId: 'user',
    plantId: 'plant',
    needsCare: true,
    category: null,
    genus: null,
    family: null,
    frostHardy: null,
    waterNeed: null,
    toleratedLight: null,
    heatTolerance: null,
    lifeCycle: null,
    evergreen: null,
    pruningSeason: null,
    placement: 'ground',
    light: null,
    season: 'summer',
    weather: createWeather(),
    scores: [],
    recentScore: null,
    today: '2027-07-15',
    timeZone: 'UTC',
    ...fields,
  };
}

const HARDY_PERENNIAL = {
  lifeCycle: 'perennial',
  frostHardy: true,
  evergreen: false,
  waterNeed: 'medium',
} as const;
const TENDER_ANNUAL = { lifeCycle: 'annual', frostHardy: false, evergreen: false } as const;

export const TRAITS = {
  tomato: {
    ...TENDER_ANNUAL,
    category: 'vegetable',
    family: 'Solanaceae',
    waterNeed: 'high',
    pruningSeason: 'summer',
    toleratedLight: ['full'],
  },
  marigold: { ...TENDER_ANNUAL, category: 'flower', pruningSeason: 'none' },
  rose: {
    ...HARDY_PERENNIAL,
    category: 'shrub',
    genus: 'Rosa',
    pruningSeason: 'winter',
    toleratedLight: ['full'],
  },
  hosta: {
    ...HARDY_PERENNIAL,
    category: 'foliage',
    heatTolerance: 'low',
    pruningSeason: 'autumn',
    toleratedLight: ['shade', 'part'],
  },
  lavender: {
    ...HARDY_PERENNIAL,
    category: 'shrub',
    evergreen: true,
    waterNeed: 'low',
    pruningSeason: 'summer',
  },
  oak: {
    ...HARDY_PERENNIAL,
    category: 'tree',
    pruningSeason: 'winter',
    toleratedLight: ['full', 'part'],
  },
  monstera: { category: 'houseplant', frostHardy: false, placement: 'indoors', weather: null },
} satisfies Record<string, Partial<CareContext>>;
