import { describe, expect, it } from 'vitest';
import {
  createCareContext,
  createScoreRecord,
  createWeather,
  TRAITS,
} from '../../../test/support/test-care-context.js';
import type { CareTaskKind } from '../../database/schema/care-tasks.js';
import type { CareContext } from '../care-context.js';
import { suggestTasks } from './suggest-tasks.js';

type Fields = Partial<CareContext>;

const { tomato, marigold, rose, hosta, lavender, oak, monstera } = TRAITS;
const DESERT = createWeather({ meanMaximumC: 41, highBoundC: 45, forecastRainfallMm: 1 });
const MONSOON = createWeather({ forecastRainfallMm: 40 });
const COLD_NIGHTS = createWeather({ lowBoundC: -2, meanMinimumC: 3, meanMaximumC: 14 });

function findSuggestion(kind: CareTaskKind, fields: Fields) {
  return suggestTasks(createCareContext(fields)).find((suggestion) => suggestion.kind === kind);
}

describe('suggestTasks', () => {
  it('suggests one task of each kind when more rules apply', () => {
    const plant = createCareContext({
      ...tomato,
      light: 'shade',
      recentScore: createScoreRecord({ colour: 0.5 }),
    });

    expect(suggestTasks(plant).map(({ kind }) => kind)).toEqual([
      'water',
      'fertilise',
      'prune',
      'move',
      'inspect',
    ]);
  });

  it('words a reason in both unit systems', () => {
    expect(findSuggestion('water', tomato)?.reasonByUnits).toEqual({
      metric:
        'Days typically reach 25 °C now, with 10 mm of rain a week, so it needs water about every 3 days.',
      imperial:
        'Days typically reach 77 °F now, with 0.4 in of rain a week, so it needs water about every 3 days.',
    });
  });
});

describe('water', () => {
  it.each<[string, number, Fields]>([
    ['a tomato in a temperate summer', 3, tomato],
    ['a tomato in a zone without weather', 3, { ...tomato, weather: null }],
    ['a potted tomato in a desert', 1, { ...tomato, placement: 'container', weather: DESERT }],
    ['a potted tomato in heavy rain', 2, { ...tomato, placement: 'container', weather: MONSOON }],
    ['a rose in a temperate summer', 16, rose],
    ['an oak in a desert', 17, { ...oak, weather: DESERT }],
    ['a strawberry in a temperate summer', 8, { category: 'fruit', genus: 'Fragaria' }],
    ['a houseplant in summer', 7, monstera],
    ['a houseplant in winter', 14, { ...monstera, season: 'winter' }],
  ])('waters %s every %i days', (_description, expectedDays, fields) => {
    expect(findSuggestion('water', fields)?.intervalDays).toBe(expectedDays);
  });

  it.each<[string, Fields]>([
    ['an oak in a temperate summer', oak],
    ['lavender in a temperate summer', lavender],
    ['a tomato in heavy rain', { ...tomato, weather: MONSOON }],
    ['a tulip in summer', { category: 'bulb', frostHardy: true, pruningSeason: 'none' }],
    ['a pond plant', { category: 'aquatic', weather: DESERT }],
    [
      'a plant in cold, dry weather',
      { weather: createWeather({ meanMaximumC: 11.9, forecastRainfallMm: 0 }) },
    ],
  ])('does not water %s', (_description, fields) => {
    expect(findSuggestion('water', fields)).toBeUndefined();
  });
});

describe('fertilise', () => {
  it.each<[string, string, Fields]>([
    ['a rose in spring', 'rose feed', { ...rose, season: 'spring' }],
    ['a tomato in summer', 'high-potash', tomato],
    ['a potted flower in summer', 'liquid feed', { ...marigold, placement: 'container' }],
    ['a houseplant in summer', 'houseplant feed', monstera],
    ['a lawn in autumn', 'lawn feed', { category: 'lawn', season: 'autumn' }],
  ])('gives %s "%s"', (_description, expectedText, fields) => {
    expect(findSuggestion('fertilise', fields)?.text).toContain(expectedText);
  });

  it.each<[string, Fields]>([
    ['a rose in a warm winter', { ...rose, season: 'winter' }],
    [
      'a rose in a spring that is still cold',
      { ...rose, season: 'spring', weather: createWeather({ meanMaximumC: 6 }) },
    ],
    ['an oak', { ...oak, season: 'spring' }],
    ['lavender', { ...lavender, season: 'spring' }],
    ['beans', { category: 'vegetable', family: 'Fabaceae' }],
    ['a tomato in extreme heat', { ...tomato, weather: DESERT }],
    ['a tomato that frost can reach', { ...tomato, weather: COLD_NIGHTS }],
    ['a tomato with a low score', { ...tomato, recentScore: createScoreRecord({ score: 39 }) }],
    ['a plant of unknown species', { season: 'spring' }],
  ])('does not feed %s', (_description, fields) => {
    expect(findSuggestion('fertilise', fields)).toBeUndefined();
  });
});

describe('prune', () => {
  it.each([
    ['2027-06-01', 75],
    ['2027-08-14', 1],
    ['2027-08-20', 0],
  ])('on %s makes summer pruning due in %i days', (today, expectedDays) => {
    expect(findSuggestion('prune', { ...lavender, today })?.leadDays).toBe(expectedDays);
  });

  it.each<[string, string, Fields]>([
    ['a rose in winter', 'Prune out dead and crossing stems', { ...rose, season: 'winter' }],
    [
      'a rose in a spring that is still cold',
      'Prune out',
      { ...rose, season: 'spring', weather: createWeather({ meanMaximumC: 6 }) },
    ],
    ['a hosta in autumn', 'once they have died down', { ...hosta, season: 'autumn' }],
    ['lavender in summer', 'without cutting into bare wood', lavender],
    ['a tomato in summer', 'side shoots', tomato],
    ['a marigold in summer', 'faded flowers', marigold],
  ])('advises for %s "%s"', (_description, expectedText, fields) => {
    expect(findSuggestion('prune', fields)?.text).toContain(expectedText);
  });

  it.each<[string, Fields]>([
    ['an oak in summer', oak],
    ['a rose in a warm spring', { ...rose, season: 'spring' }],
    [
      'a rose in hard frost',
      { ...rose, season: 'winter', weather: createWeather({ meanMinimumC: -5.1 }) },
    ],
    [
      'a tender shrub before the last frost',
      {
        category: 'shrub',
        frostHardy: false,
        pruningSeason: 'spring',
        season: 'spring',
        weather: COLD_NIGHTS,
      },
    ],
    ['a plant of unknown species', {}],
  ])('does not prune %s', (_description, fields) => {
    expect(findSuggestion('prune', fields)).toBeUndefined();
  });
});

describe('move', () => {
  it.each<[string, string, Fields]>([
    ['a tomato in frost', 'Cover it with fleece', { ...tomato, weather: COLD_NIGHTS }],
    [
      'a potted tomato in frost',
      'frost-free',
      { ...tomato, placement: 'container', weather: COLD_NIGHTS },
    ],
    [
      'a tomato in both frost and shade',
      'fleece',
      { ...tomato, light: 'shade', weather: COLD_NIGHTS },
    ],
    ['a hosta in a desert', 'Shade it', { ...hosta, weather: DESERT }],
    [
      'a potted tomato in shade',
      'Move the pot to a sunnier spot',
      { ...tomato, placement: 'container', light: 'shade' },
    ],
    [
      'a hosta in full spring sun',
      'Replant it in a shadier spot',
      { ...hosta, season: 'spring', light: 'full' },
    ],
    ['a hosta in full summer sun', 'move it to in autumn', { ...hosta, light: 'full' }],
  ])('advises for %s "%s"', (_description, expectedText, fields) => {
    expect(findSuggestion('move', fields)?.text).toContain(expectedText);
  });

  it.each<[string, Fields]>([
    ['a rose in frost', { ...rose, weather: COLD_NIGHTS }],
    ['a plant of unknown hardiness in frost', { weather: COLD_NIGHTS }],
    ['a houseplant in winter', { ...monstera, season: 'winter' }],
    ['a hosta in light that it tolerates', { ...hosta, light: 'part' }],
    ['an oak in shade', { ...oak, light: 'shade' }],
    ['a rose in winter shade', { ...rose, season: 'winter', light: 'shade' }],
  ])('does not move %s', (_description, fields) => {
    expect(findSuggestion('move', fields)).toBeUndefined();
  });
});

describe('inspect', () => {
  it.each([
    [{ leafCondition: 0.59 }, 'damaged or diseased'],
    [{ colour: 0.59 }, 'yellow or brown'],
    [{ leafCondition: 0.5, colour: 0.2 }, 'yellow or brown'],
    [{ growth: 0.34 }, 'much less green growth'],
  ])('explains the factors %j with "%s"', (factors, expectedText) => {
    const suggestion = findSuggestion('inspect', { recentScore: createScoreRecord(factors) });

    expect(suggestion?.reasonByUnits.metric).toContain(expectedText);
  });

  it('suggests only the seasonal check when every factor is at its threshold', () => {
    const recentScore = createScoreRecord({ colour: 0.6, leafCondition: 0.6, growth: 0.35 });

    expect(findSuggestion('inspect', { recentScore })?.topic).toBe('seasonal_check');
  });

  it('does not treat the autumn colour of an oak as a symptom', () => {
    const recentScore = createScoreRecord({ colour: 0.2 });

    expect(findSuggestion('inspect', { ...oak, season: 'autumn', recentScore })).toBeUndefined();
  });
});
