import { describe, expect, it } from 'vitest';
import { MEASUREMENT_POINTS } from './brightness-grid.js';
import { estimateLitFractions } from './lit-fractions.js';

/** `pattern` has a character for each of the 8 columns: S for sun and a dot for shade. */
function createSample(
  localHour,
  pattern,
  { exposure = 1, contrast = 2, surfaces = Array(8).fill(50) } = {},
) {
  const logBrightness = MEASUREMENT_POINTS.map(({ x }) => Math.floor(x * 8)).map((column) =>
    Math.log(surfaces[column] * exposure * (pattern[column] === 'S' ? contrast : 1)),
  );
  return { localHour, sunAltitudeDeg: 40, logBrightness };
}

function createMovingShadow(getOptions = () => ({})) {
  return ['SS......', 'SSSS....', 'SSSSSS..', '..SSSS..'].map((pattern, index) =>
    createSample(8 + index * 2, pattern, getOptions(index)),
  );
}

function estimateFirstRow(samples) {
  return estimateLitFractions(samples).litFractions.slice(0, 8);
}

describe('estimateLitFractions', () => {
  it.each([
    ['on an even surface', () => ({})],
    ['that tone mapping has made faint', () => ({ contrast: 1.3 })],
    ['whatever the exposure', (index) => ({ exposure: [1.6, 1, 0.5, 0.9][index] })],
  ])('follows a moving shadow %s', (_description, getOptions) => {
    expect(estimateFirstRow(createMovingShadow(getOptions))).toEqual([
      0.75, 0.75, 0.75, 0.75, 0.5, 0.5, 0, 0,
    ]);
  });

  it('tells dark soil in the sun from pale paving in the shade', () => {
    const options = { surfaces: [20, 20, 50, 50, 50, 50, 120, 120] };
    const dawn = { ...createSample(6, '........', options), sunAltitudeDeg: 2 };
    const samples = [dawn, ...createMovingShadow(() => options)];

    expect(estimateFirstRow(samples)).toEqual([0.6, 0.6, 0.6, 0.6, 0.4, 0.4, 0, 0]);
  });

  it('gives 90 samples of one hour the weight of one', () => {
    const noonSamples = Array.from({ length: 89 }, () => createSample(12, 'SSSSSS..'));

    expect(estimateFirstRow([...createMovingShadow(), ...noonSamples])[4]).toBe(0.5);
  });

  it('counts a sample without a shadow as lit between mostly lit ones', () => {
    const samples = [
      createSample(9, 'SSSSSS..'),
      createSample(12, 'SSSSSSSS'),
      createSample(15, '..SSSSSS'),
    ];

    expect(estimateFirstRow(samples)[4]).toBe(1);
  });

  it('does not count a brightened sample of full shade as lit', () => {
    const samples = [createSample(6, '........', { exposure: 2 }), ...createMovingShadow()];

    expect(estimateFirstRow(samples)[7]).toBe(0);
  });

  it('does not let an overcast day dilute a sunny one at the same time', () => {
    const samples = [...createMovingShadow(), createSample(12, '........')];

    expect(estimateFirstRow(samples)[4]).toBe(0.5);
  });

  it('does not take a path that dries for a moving shadow', () => {
    const samples = [40, 45, 55].map((path, index) =>
      createSample(9 + index * 3, '........', { surfaces: [50, 50, path, path, 50, 50, 50, 50] }),
    );

    expect(estimateLitFractions(samples).hasMovingShadows).toBe(false);
  });

  it('compares with 1.2 times the zone median when no shadow moves', () => {
    const surfaces = [100, 100, 100, 100, 100, 100, 119, 121];
    const samples = [9, 12, 15].map((hour) => createSample(hour, '........', { surfaces }));

    expect(estimateFirstRow(samples)).toEqual([0, 0, 0, 0, 0, 0, 0, 1]);
  });
});
