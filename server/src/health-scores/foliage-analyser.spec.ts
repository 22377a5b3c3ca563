import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { FoliageAnalyser } from './foliage-analyser.js';
import type { FoliageType } from './foliage-mask.js';

const GREEN = '#4a8f3c';
const BROWN = '#8a5a2b';
const YELLOW = '#c8b43c';
const PURPLE = '#4a2440';
const SILVER = '#a4aaac';

/** Analyses equal vertical stripes, with fixed outputs in place of the model's. */
async function analyseStripes(
  colours: string[],
  {
    leafProbability = 1,
    healthyProbability = 1,
    nonPlantProbability = 0,
    foliageType = 'green' as FoliageType,
    boxWidth = 1,
  } = {},
) {
  const stripes = colours.map(
    (colour, index) => `<rect x="${index}" width="1" height="1" fill="${colour}"/>`,
  );
  const svg = `<svg width="256" height="256" viewBox="0 0 ${colours.length} 1" preserveAspectRatio="none">${stripes.join('')}</svg>`;
  const discolorationMap = { size: 1, probabilities: Float32Array.of(leafProbability) };
  const analyser = new FoliageAnalyser({
    classifyImage: async () => ({
      predictions: [],
      healthyProbability,
      nonPlantProbability,
      discolorationMap,
    }),
  });
  return analyser.analyseImage({
    jpeg: await sharp(Buffer.from(svg)).jpeg().toBuffer(),
    photoSize: { width: 256, height: 256 },
    box: { x: 0, y: 0, width: boxWidth, height: 1 },
    foliageType,
  });
}

describe('FoliageAnalyser', () => {
  it.each([
    ['green leaves', [GREEN], {}, 1],
    ['purple leaves', [PURPLE], {}, 1],
    ['green and silver leaves', [GREEN, SILVER], {}, 1],
    ['a quarter of brown leaves', [GREEN, GREEN, GREEN, BROWN], {}, 0.58],
    ['a quarter of brown among purple leaves', [PURPLE, PURPLE, PURPLE, BROWN], {}, 0.58],
    ['mostly brown leaves', [GREEN, BROWN, BROWN, BROWN], {}, 0],
    ['a plant on brown soil', [GREEN, BROWN, BROWN, BROWN], { leafProbability: 0 }, 1],
    ['brown leaves outside the box', [GREEN, BROWN], { boxWidth: 0.5 }, 1],
    ['half yellow leaves', [GREEN, YELLOW], {}, 0.5],
    ['a species grown for gold leaves', [GREEN, YELLOW], { foliageType: 'coloured' as const }, 1],
    ['a dry lawn', [BROWN], { foliageType: 'lawn' as const, leafProbability: 0 }, 0],
  ])('rates the colour of %s', async (_description, colours, options, expectedColour) => {
    expect(await analyseStripes(colours, options)).toMatchObject({
      colour: expect.closeTo(expectedColour, 1),
    });
  });

  it.each([
    ['healthy green leaves', GREEN, 1, 1],
    ['diseased green leaves', GREEN, 0, 0],
    ['dead leaves without a disease', BROWN, 1, 0],
  ])(
    'rates the condition of %s',
    async (_description, colour, healthyProbability, expectedCondition) => {
      expect(await analyseStripes([colour], { healthyProbability })).toMatchObject({
        leafCondition: expectedCondition,
      });
    },
  );

  it('measures the green share of the box', async () => {
    expect(await analyseStripes([GREEN, BROWN, SILVER, PURPLE])).toMatchObject({
      greenFraction: expect.closeTo(0.25, 1),
    });
  });

  it.each([
    ['photo_too_dark', ['#0c200a'], {}],
    ['photo_has_no_colour', ['#505050', '#b0b0b0'], {}],
    ['box_too_small', [GREEN], { boxWidth: 0.2 }],
    ['no_foliage', [BROWN], { leafProbability: 0, nonPlantProbability: 1 }],
  ])('gives the reason %s', async (unscoredReason, colours, options) => {
    expect(await analyseStripes(colours, options)).toEqual({ unscoredReason });
  });

  it('scores a flower that fills the box', async () => {
    expect(await analyseStripes([YELLOW], { leafProbability: 0 })).toMatchObject({ colour: 1 });
  });
});
