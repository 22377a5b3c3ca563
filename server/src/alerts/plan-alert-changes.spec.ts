import { describe, expect, it } from 'vitest';
import {
  createCareContext,
  createScoreRecord,
  createWeather,
  TEST_TIME,
} from '../../test/support/test-care-context.js';
import type { Alert, AlertCondition, AlertState } from '../database/schema/alerts.js';
import { planAlertChanges } from './plan-alert-changes.js';

const NO_CHANGES = { ended: [], updated: [], raised: [] };
const LOW_SCORE = { reason: 'low_score', score: 35, isDiebackSeason: false } as const;
const SCORE_DROP = {
  reason: 'score_drop',
  score: 60,
  baselineScore: 80,
  isDiebackSeason: false,
} as const;
const FROST = { reason: 'frost', lowBoundC: -3, isKnownTender: false } as const;

function createAlert(condition: AlertCondition, state: AlertState = 'open'): Alert {
  return {
    id: 'alert',
    userId: 'user',
    plantId: 'plant',
    reason: condition.reason,
    condition,
    state,
    isPushPending: false,
    createdAt: TEST_TIME,
    endedAt: null,
  };
}

/** `scores` are oldest first. */
function createScoredPlant(scores: number[], takenAt = TEST_TIME) {
  return createCareContext({
    scores: scores.toReversed().map((score) => createScoreRecord({ score, takenAt })),
  });
}

function planAfterScores(scores: number[], currentAlerts: Alert[] = []) {
  return planAlertChanges(createScoredPlant(scores), currentAlerts, 'score', TEST_TIME);
}

describe('score triggers', () => {
  it.each([
    [[39], ['low_score']],
    [[40], []],
    [[80, 65], ['score_drop']],
    [[80, 66], []],
    [[50, 80], []],
    [
      [80, 35],
      ['low_score', 'score_drop'],
    ],
  ])('raises for scores %j the alerts %j', (scores, expectedReasons) => {
    expect(planAfterScores(scores).raised.map(({ reason }) => reason)).toEqual(expectedReasons);
  });

  it.each([
    ['2027-06-15T12:00:00Z', 1],
    ['2027-06-15T11:59:59Z', 0],
  ])('raises for a low score from %s, 30 days ago, %i alerts', (takenAt, expectedCount) => {
    const plant = createScoredPlant([35], new Date(takenAt));

    expect(planAlertChanges(plant, [], 'score', TEST_TIME).raised).toHaveLength(expectedCount);
  });

  it.each([null, 'weather'] as const)('raises no score alert when the trigger is %s', (trigger) => {
    expect(planAlertChanges(createScoredPlant([80, 35]), [], trigger, TEST_TIME)).toEqual(
      NO_CHANGES,
    );
  });
});

describe('an open score_drop alert from 80 to 60', () => {
  const alert = createAlert(SCORE_DROP);

  it('is replaced by a new alert after a further drop of 5', () => {
    expect(planAfterScores([60, 55], [alert])).toMatchObject({
      ended: [{ id: 'alert' }],
      raised: [{ condition: { baselineScore: 80, score: 55 } }],
    });
  });

  it('is rewritten under the same ID after a further drop of 4', () => {
    expect(planAfterScores([60, 56], [alert])).toMatchObject({
      updated: [{ id: 'alert', condition: { baselineScore: 80, score: 56 } }],
      raised: [],
    });
  });

  it('stays open after a recovery to 65', () => {
    expect(planAfterScores([60, 65], [alert]).ended).toEqual([]);
  });

  it('ends after a recovery to 66', () => {
    expect(planAfterScores([60, 66], [alert])).toEqual({ ...NO_CHANGES, ended: [alert] });
  });
});

describe('a dismissed score_drop alert', () => {
  const alert = createAlert(SCORE_DROP, 'dismissed');

  it.each([
    [46, 0],
    [45, 1],
  ])('is followed, after a drop from 60 to %i, by %i alerts', (score, expectedCount) => {
    expect(planAfterScores([60, score], [alert]).raised).toHaveLength(expectedCount);
  });
});

describe('a low_score alert', () => {
  it('is not repeated while the score stays the same', () => {
    expect(planAfterScores([35, 35], [createAlert(LOW_SCORE)])).toEqual(NO_CHANGES);
  });

  it('stays dismissed while the score stays low', () => {
    expect(planAfterScores([35, 28], [createAlert(LOW_SCORE, 'dismissed')]).raised).toEqual([]);
  });

  it('returns when the first score after a resolution is still low', () => {
    expect(planAfterScores([35, 35], [createAlert(LOW_SCORE, 'resolved')]).raised).toMatchObject([
      { reason: 'low_score' },
    ]);
  });

  it('does not end by age alone', () => {
    const nextYear = new Date('2028-07-15T12:00:00Z');

    expect(
      planAlertChanges(createScoredPlant([35]), [createAlert(LOW_SCORE)], 'weather', nextYear),
    ).toEqual(NO_CHANGES);
  });
});

describe('weather triggers', () => {
  const coldWeather = createWeather({ lowBoundC: -3 });

  it.each([
    [{ lowBoundC: 0 }, ['frost']],
    [{ lowBoundC: 0.1 }, []],
    [{ highBoundC: 35 }, ['heat']],
    [{ highBoundC: 34.9 }, []],
    [{ recentRainfallMm: 1.99 }, ['dry_spell']],
    [{ recentRainfallMm: 2 }, []],
  ])('raises for %j the alerts %j', (weatherFields, expectedReasons) => {
    const plant = createCareContext({ weather: createWeather(weatherFields) });

    const { raised } = planAlertChanges(plant, [], 'weather', TEST_TIME);

    expect(raised.map(({ reason }) => reason)).toEqual(expectedReasons);
  });

  it.each([{ frostHardy: true }, { weather: null }, { needsCare: false }])(
    'raises no frost alert for a plant with %j',
    (fields) => {
      const plant = createCareContext({ weather: coldWeather, ...fields });

      expect(planAlertChanges(plant, [], 'weather', TEST_TIME)).toEqual(NO_CHANGES);
    },
  );

  it.each(['open', 'dismissed', 'resolved'] as const)(
    'does not repeat an alert that is %s while its condition lasts',
    (state) => {
      const plant = createCareContext({ weather: coldWeather });

      expect(planAlertChanges(plant, [createAlert(FROST, state)], 'weather', TEST_TIME)).toEqual(
        NO_CHANGES,
      );
    },
  );
});
