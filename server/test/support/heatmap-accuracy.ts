import { mean, range } from 'es-toolkit';
import { renderSunlitMask, type SceneOptions } from '../../dev/scene/index.js';
import { IDENTITY_TRANSFORM } from '../../src/alignment/similarity-transform.js';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/clock/durations.js';
import {
  CELL_COUNT,
  getCellIndex,
  measureBrightnessGrid,
} from '../../src/heatmaps/brightness-grid.js';
import buildHeatmaps from '../../src/heatmaps/build-heatmaps.worker.js';
import { getSunAltitudeDeg } from '../../src/heatmaps/daylight.js';
import { getLightCategory } from '../../src/heatmaps/light-category.js';
import type { MeasuredPhoto } from '../../src/heatmaps/sample-selection.js';
import { createRenditions } from '../../src/imaging/renditions.js';
import { renderAutoExposed } from './synthetic-yards.js';

const PHOTO_SIZE = { width: 320, height: 240 };
const MASK_SIZE = { width: 128, height: 96 };
const MASK_INTERVAL_MS = 10 * MINUTE_MS;

export interface HeatmapAccuracy {
  correctCellCount: number;
  /** The count that exact shadows would give at the same hourly times. */
  hourlyLimitCellCount: number;
  meanErrorHours: number;
}

/** Photographs a yard hourly for a day from `takenAt`, and compares its heatmap with geometry. */
export async function measureHeatmapAccuracy(scene: SceneOptions): Promise<HeatmapAccuracy> {
  const photos = await Promise.all(listDaylightScenes(scene, HOUR_MS).map(photographScene));
  const [{ sunHours, dayLengthHours }] = buildHeatmaps({
    photos,
    location: scene.location,
    coverPhotoId: undefined,
  });
  const [expectedHours, hourlyLimitHours] = await Promise.all(
    [MASK_INTERVAL_MS, HOUR_MS].map(async (intervalMs) =>
      (await computeTrueLitFractions(scene, intervalMs)).map(
        (fraction) => fraction * dayLengthHours,
      ),
    ),
  );
  const countCorrectCells = (estimate: number[]): number =>
    estimate.filter(
      (hours, index) => getLightCategory(hours) === getLightCategory(expectedHours[index]),
    ).length;
  return {
    correctCellCount: countCorrectCells(sunHours),
    hourlyLimitCellCount: countCorrectCells(hourlyLimitHours),
    meanErrorHours: mean(sunHours.map((hours, index) => Math.abs(hours - expectedHours[index]))),
  };
}

function listDaylightScenes(scene: SceneOptions, intervalMs: number): SceneOptions[] {
  return range(0, DAY_MS, intervalMs)
    .map((offsetMs) => ({ ...scene, takenAt: addMilliseconds(scene.takenAt, offsetMs) }))
    .filter(
      ({ takenAt }) => getSunAltitudeDeg({ takenAt, utcOffsetMinutes: 0 }, scene.location) > 0,
    );
}

async function photographScene(scene: SceneOptions): Promise<MeasuredPhoto> {
  const { thumbnail, brightness } = await createRenditions(
    await renderAutoExposed({ ...scene, size: PHOTO_SIZE }),
  );
  return {
    id: scene.takenAt.toISOString(),
    takenAt: scene.takenAt,
    utcOffsetMinutes: 0,
    source: 'manual',
    brightness,
    ...PHOTO_SIZE,
    alignment: { viewpointId: 'fixed', transform: IDENTITY_TRANSFORM },
    luma: await measureBrightnessGrid(thumbnail),
  };
}

async function computeTrueLitFractions(scene: SceneOptions, intervalMs: number): Promise<number[]> {
  const { width, height } = MASK_SIZE;
  const scenes = listDaylightScenes({ ...scene, size: MASK_SIZE }, intervalMs);
  const fractions = new Array<number>(CELL_COUNT).fill(0);
  for (const mask of await Promise.all(scenes.map(renderSunlitMask))) {
    mask.forEach((value, index) => {
      const cellIndex = getCellIndex({
        x: ((index % width) + 0.5) / width,
        y: (Math.floor(index / width) + 0.5) / height,
      });
      fractions[cellIndex] += ((value / 255) * CELL_COUNT) / mask.length / scenes.length;
    });
  }
  return fractions;
}
