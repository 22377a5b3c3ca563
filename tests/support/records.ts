import { getTimeZone } from '@/utils/dates';

export const USER = {
  id: 'user-1',
  email: 'gardener@example.com',
  units: 'metric',
  notificationsOn: true,
  timeZone: getTimeZone(),
};

export const ZONE = {
  id: 'zone-1',
  name: 'Herb bed',
  type: 'garden',
  facingDeg: null,
  lat: null,
  lon: null,
  coverPhotoId: null,
  plantCount: 1,
  openAlertCount: 0,
  latestPhotoDate: null,
};

export const PLANT = {
  id: 'plant-1',
  zoneId: ZONE.id,
  zoneName: ZONE.name,
  speciesId: 'ocimum-basilicum',
  commonName: 'Basil',
  scientificName: 'Ocimum basilicum',
  nickname: null,
  notes: null,
  status: 'active',
  lightNeed: 'full',
  waterNeed: 'medium',
  frostHardy: false,
  overrides: { lightNeed: null, waterNeed: null, frostHardy: null },
  latestScore: null,
  latestPhoto: null,
  openAlertCount: 0,
  location: null,
};

export function createPhoto(fields = {}) {
  return {
    id: 'photo-1',
    zoneId: ZONE.id,
    takenAt: '2026-06-01T12:00:00.000+00:00',
    isDateEstimated: false,
    source: 'manual',
    width: 2048,
    height: 1536,
    ...fields,
  };
}

export function createAlert(fields = {}) {
  return {
    id: 'alert-1',
    plantId: PLANT.id,
    plantName: 'Basil',
    zoneName: ZONE.name,
    reason: 'frost',
    severity: 'warning',
    message: 'Frost is possible.',
    createdAt: '2026-11-01T09:00:00.000Z',
    ...fields,
  };
}

export function createTask(fields = {}) {
  return {
    id: 'task-1',
    plantId: PLANT.id,
    plantName: 'Basil',
    zoneId: ZONE.id,
    zoneName: ZONE.name,
    kind: 'water',
    text: 'Water well.',
    reason: 'It is dry.',
    dueAt: '2026-06-01',
    dueStatus: 'today',
    ...fields,
  };
}

export function createScore(fields = {}) {
  return {
    score: 82,
    band: 'healthy',
    colour: 0.9,
    leafCondition: 0.9,
    growth: 0.5,
    weatherStress: 0,
    levels: { colour: 'good', leafCondition: 'good', growth: 'unknown', weatherStress: 'unknown' },
    takenAt: '2026-06-01T12:00:00.000+00:00',
    ...fields,
  };
}

/** Noon on consecutive days, going back from 31 December 2026. */
export function listDailyTimes(dayCount) {
  return Array.from({ length: dayCount }, (_, index) =>
    new Date(Date.UTC(2026, 11, 31 - index, 12)).toISOString(),
  );
}
