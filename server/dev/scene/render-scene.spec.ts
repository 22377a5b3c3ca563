import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { listScenePlants, renderScene, renderSunlitMask, SCENE_LAYOUTS } from './index.js';

const location = { lat: 45, lon: 0 };

function findTomato(date, lat = 45) {
  return listScenePlants({
    layout: SCENE_LAYOUTS.patio,
    takenAt: new Date(date),
    location: { lat, lon: 0 },
  }).find((plant) => plant.commonName === 'Tomato');
}

describe('the scene generator', () => {
  it('renders a JPEG of the requested size', async () => {
    const size = { width: 160, height: 90 };

    const image = await renderScene({
      layout: SCENE_LAYOUTS.patio,
      takenAt: new Date('2026-07-01T12:00:00Z'),
      location,
      size,
    });

    expect(await sharp(image).metadata()).toMatchObject({ format: 'jpeg', width: 160, height: 90 });
  });

  it('casts a 2 m shadow to the north of a 2 m fence at noon of the equinox at 45°', async () => {
    const layout = {
      camera: { height: 10, pitchDeg: 90, facingDeg: 0, focalLength: 1 },
      fences: [{ kind: 'boards', from: [-9, 0], to: [9, 0], height: 2, colour: '#ffffff' }],
      surfaces: [],
      houses: [],
      plantings: [],
    };

    const mask = await renderSunlitMask({
      layout,
      takenAt: new Date('2026-03-20T12:07:00Z'),
      location,
      size: { width: 1, height: 10 },
    });

    expect([...mask].map((value) => Math.round(value / 255))).toEqual([
      1, 1, 1, 0, 0, 1, 1, 1, 1, 1,
    ]);
  });

  it('grows a plant from spring to summer', () => {
    expect(findTomato('2026-08-01').box.height / findTomato('2026-05-01').box.height).toBeCloseTo(
      2,
    );
  });

  it.each([
    ['2026-01-15', 45],
    ['2026-07-15', -45],
  ])('has no tomato on %s at latitude %i', (date, lat) => {
    expect(findTomato(date, lat)).toBeUndefined();
  });
});
