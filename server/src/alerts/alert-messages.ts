import type { AlertCondition } from '../database/schema/alerts.js';
import type { AlertDto } from './alerts.dto.js';
import { formatRainfall, formatTemperature, type Units } from './format-measurements.js';
import { DRY_SPELL_THRESHOLD_MM } from './weather-alert-rules.js';
import { DRY_SPELL_DAY_COUNT } from './weather-summary.js';

export function getAlertSeverity(condition: AlertCondition): AlertDto['severity'] {
  const isCritical =
    condition.reason === 'low_score' ||
    (condition.reason === 'frost' && condition.isKnownTender) ||
    (condition.reason === 'heat' && condition.heatTolerance === 'low');
  return isCritical ? 'critical' : 'warning';
}

export function formatAlertMessage(condition: AlertCondition, units: Units): string {
  return `${describeCondition(condition, units)} ${describeRemedy(condition)}`;
}

/** The weather is typical weather, so the wording names a time of year and never a day. */
function describeCondition(condition: AlertCondition, units: Units): string {
  switch (condition.reason) {
    case 'low_score':
      return `Health score is low, at ${condition.score} out of 100.`;
    case 'score_drop':
      return `Health score fell from ${condition.baselineScore} to ${condition.score}.`;
    case 'frost':
      return `Frost is possible at this time of year, with cold nights down to ${formatTemperature(condition.lowBoundC, units)}.`;
    case 'heat':
      return `Hot days can reach ${formatTemperature(condition.highBoundC, units)} at this time of year.`;
    case 'dry_spell':
      return `Less than ${formatRainfall(DRY_SPELL_THRESHOLD_MM, units)} of rain in ${DRY_SPELL_DAY_COUNT} days is typical at this time of year.`;
  }
}

function describeRemedy(condition: AlertCondition): string {
  switch (condition.reason) {
    case 'low_score':
    case 'score_drop':
      return condition.isDiebackSeason
        ? 'If it is only dying back for winter, mark it dormant. Otherwise check the soil and leaves.'
        : 'Check the soil, and look under the leaves for pests.';
    case 'frost':
      return condition.isKnownTender
        ? 'This plant is not frost-hardy, so cover it or bring it indoors.'
        : 'This plant may need protection: we do not know whether it is frost-hardy.';
    case 'heat':
      return condition.heatTolerance === 'high'
        ? 'This plant copes well with heat, but water it if it wilts.'
        : 'Water early in the day and watch for scorched leaves.';
    case 'dry_spell':
      return condition.isDroughtTolerant
        ? 'This plant tolerates drought, so water it only if it is newly planted or wilting.'
        : 'Water deeply if the soil is dry and not frozen.';
  }
}
