import { capitalize } from 'es-toolkit';
import { detectFrost } from '../../alerts/weather-alert-rules.js';
import type { Season } from '../../heatmaps/season.js';
import { countDaysToLateSeason } from '../../clock/calendar-dates.js';
import type { CareContext, PlantCategory } from '../care-context.js';
import { isGrowingWeather, ONCE_A_YEAR_INTERVAL_DAYS, type Advice } from './advice.js';

/** Fresh cuts die back when typical nights are colder than this. */
const MIN_PRUNING_MINIMUM_C = -5;
/** Dormant pruning that has waited for spring must be done before the buds open. */
const LATE_DORMANT_LEAD_DAYS = 14;
const SUMMER_TRIM_SCHEDULE = { topic: 'summer_trim', leadDays: 7, intervalDays: 14 } as const;

const EVERGREEN_SHRUB_TEXT = 'Trim it to shape, without cutting into bare wood';
const WOODY_TEXT_BY_CATEGORY: Partial<Record<PlantCategory, string>> = {
  fruit: 'Prune out dead, crossing and worn-out wood',
  shrub: 'Prune out dead and crossing stems, then shape it',
  climber: 'Shorten stray shoots and tie in the rest',
  tree: 'Remove any dead or rubbing branches within reach',
};

const HERBACEOUS_TEXT_BY_SEASON: Record<Season, string> = {
  spring: 'Cut away dead and straggly growth',
  summer: 'Trim it back once the flowers have faded',
  autumn: 'Cut back the stems once they have died down',
  winter: 'Cut away last year’s growth before new shoots appear',
};

/** The yearly pruning of a plant that lives for more than one season. */
export function suggestPruning(plant: CareContext): Advice | undefined {
  if (plant.lifeCycle === 'annual' || !isPruningTime(plant)) return undefined;
  return {
    topic: 'pruning',
    ...describePruning(plant),
    leadDays: getPruningLeadDays(plant),
    intervalDays: ONCE_A_YEAR_INTERVAL_DAYS,
  };
}

function isPruningTime(plant: CareContext): boolean {
  const { pruningSeason, season, weather } = plant;
  if (weather && weather.meanMinimumC < MIN_PRUNING_MINIMUM_C) return false;
  if (season !== 'spring') return pruningSeason === season;
  // Where winters are too cold to prune in, dormant pruning moves to early spring.
  if (pruningSeason === 'winter') return !isGrowingWeather(plant);
  // Old growth shields a tender plant until the last frost.
  return pruningSeason === 'spring' && !detectFrost(plant);
}

/** Pruning follows flowering or dieback, so it is due late in its season. */
function getPruningLeadDays({ pruningSeason, season, today }: CareContext): number {
  return pruningSeason === season ? countDaysToLateSeason(today) : LATE_DORMANT_LEAD_DAYS;
}

function describePruning(plant: CareContext): Pick<Advice, 'text' | 'reason'> {
  const { category, genus, evergreen, season, pruningSeason } = plant;
  if (genus === 'Fragaria') {
    return {
      text: 'Cut off old leaves and spare runners after fruiting',
      reason: 'Fresh leaves build up the crown for next year’s crop.',
    };
  }
  const text =
    category === 'shrub' && evergreen
      ? EVERGREEN_SHRUB_TEXT
      : category && WOODY_TEXT_BY_CATEGORY[category];
  if (!text) {
    return {
      text: HERBACEOUS_TEXT_BY_SEASON[season],
      reason: `Tidying it in ${season} makes room for fresh growth.`,
    };
  }
  if (pruningSeason === 'winter') {
    return { text, reason: 'It is best pruned while dormant. Choose a dry, frost-free day.' };
  }
  const caution =
    category === 'fruit'
      ? 'If it is carrying a crop, pick that first.'
      : 'If it is in bud or in flower, wait until the flowers fade.';
  return { text, reason: `${capitalize(season)} is its pruning season. ${caution}` };
}

/** The light, repeated trimming that keeps an annual productive through summer. */
export function suggestSummerTrim({
  lifeCycle,
  season,
  category,
  pruningSeason,
}: CareContext): Advice | undefined {
  if (lifeCycle !== 'annual' || season !== 'summer') return undefined;
  if (category === 'flower' || category === 'climber') {
    return {
      ...SUMMER_TRIM_SCHEDULE,
      text: 'Snip off faded flowers, unless you want the seed',
      reason: 'An annual stops flowering once it sets seed.',
    };
  }
  if (pruningSeason !== 'summer') return undefined;
  return category === 'vegetable'
    ? {
        ...SUMMER_TRIM_SCHEDULE,
        text: 'Pinch out side shoots, unless it is a bush variety',
        reason: 'Fewer stems give earlier and larger fruit.',
      }
    : {
        ...SUMMER_TRIM_SCHEDULE,
        text: 'Pinch out shoot tips and flower buds',
        reason: 'It stays bushy and leafy as long as it does not flower.',
      };
}
