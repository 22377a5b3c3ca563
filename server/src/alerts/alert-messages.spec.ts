import { describe, expect, it } from 'vitest';
import type { AlertCondition } from '../database/schema/alerts.js';
import { formatAlertMessage, getAlertSeverity } from './alert-messages.js';
import type { Units } from './format-measurements.js';

describe('formatAlertMessage', () => {
  it.each<[AlertCondition, Units, string]>([
    [{ reason: 'frost', lowBoundC: -20, isKnownTender: true }, 'metric', 'down to −20 °C.'],
    [{ reason: 'frost', lowBoundC: -20, isKnownTender: true }, 'imperial', 'down to −4 °F.'],
    [{ reason: 'frost', lowBoundC: -0.2, isKnownTender: true }, 'metric', 'down to 0 °C.'],
    [{ reason: 'heat', highBoundC: 35, heatTolerance: null }, 'imperial', 'reach 95 °F'],
    [{ reason: 'dry_spell', isDroughtTolerant: false }, 'metric', 'Less than 2 mm'],
    [{ reason: 'dry_spell', isDroughtTolerant: false }, 'imperial', 'Less than 0.1 in'],
  ])('words %j in %s units with "%s"', (condition, units, expectedText) => {
    expect(formatAlertMessage(condition, units)).toContain(expectedText);
  });

  it('suggests dormancy for a low score in the season of leaf fall', () => {
    const condition = { reason: 'low_score', score: 30, isDiebackSeason: true } as const;

    expect(formatAlertMessage(condition, 'metric')).toContain('mark it dormant');
  });
});

describe('getAlertSeverity', () => {
  it.each<[AlertCondition, string]>([
    [{ reason: 'low_score', score: 35, isDiebackSeason: false }, 'critical'],
    [{ reason: 'score_drop', score: 60, baselineScore: 80, isDiebackSeason: false }, 'warning'],
    [{ reason: 'frost', lowBoundC: -3, isKnownTender: true }, 'critical'],
    [{ reason: 'frost', lowBoundC: -3, isKnownTender: false }, 'warning'],
    [{ reason: 'heat', highBoundC: 38, heatTolerance: 'low' }, 'critical'],
    [{ reason: 'heat', highBoundC: 38, heatTolerance: 'medium' }, 'warning'],
    [{ reason: 'dry_spell', isDroughtTolerant: false }, 'warning'],
  ])('rates %j as %s', (condition, expectedSeverity) => {
    expect(getAlertSeverity(condition)).toBe(expectedSeverity);
  });
});
