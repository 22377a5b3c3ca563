import { range } from 'es-toolkit';
import { DateTime } from 'luxon';
import type { NewZone } from '../../src/zones/zones.dto.js';
import type { SceneLayoutName } from '../scene/index.js';

const SOUTHERN_SITE = { lat: -37.81, lon: 144.96, timeZone: 'Australia/Melbourne' };
const NORTHERN_SITE = { lat: 45.52, lon: -122.68, timeZone: 'America/Los_Angeles' };
const SUN_STUDY_HOURS = [8, 9, 11, 13, 15, 17, 18];

export interface DemoZone {
  fields: NewZone & { lat: number; lon: number };
  layoutName: SceneLayoutName;
  /** Near noon and oldest first; the plants are tagged in these. */
  progressTimes: DateTime[];
  /** Spread over one day, for the sunlight heatmap. */
  sunStudyTimes: DateTime[];
}

/** The garden is in whichever hemisphere has its growing season now. */
export function planDemoGarden(now: Date): DemoZone[] {
  const { month } = DateTime.fromJSDate(now);
  const { timeZone, ...location } = month >= 5 && month <= 10 ? NORTHERN_SITE : SOUTHERN_SITE;
  const yesterday = DateTime.fromJSDate(now, { zone: timeZone }).minus({ days: 1 }).startOf('day');

  function planZone(
    fields: NewZone,
    layoutName: SceneLayoutName,
    photoCount: number,
    intervalDays: number,
  ): DemoZone {
    return {
      fields: { ...fields, ...location },
      layoutName,
      progressTimes: range(photoCount)
        .reverse()
        .map((index) =>
          yesterday.minus({ days: index * intervalDays }).set({ hour: 12, minute: 30 }),
        ),
      sunStudyTimes:
        layoutName === 'backyard'
          ? SUN_STUDY_HOURS.map((hour) => yesterday.minus({ days: 12 }).set({ hour }))
          : [],
    };
  }

  return [
    planZone({ name: 'Back garden', type: 'backyard' }, 'backyard', 16, 10),
    planZone({ name: 'Vegetable beds', type: 'garden' }, 'vegetableGarden', 10, 7),
    planZone({ name: 'Front border', type: 'front_yard' }, 'frontBorder', 6, 14),
    planZone({ name: 'Patio pots', type: 'planter' }, 'patio', 3, 14),
  ];
}
