import { sumBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { CELL_COUNT, getCellCentre } from './climate-grid.js';
import {
  ClimateModel,
  encodeNormals,
  readClimateModel,
  serialiseClimateModel,
} from './climate-model.js';
import { computeTypicalDays } from './typical-days.js';

describe('the model file format', () => {
  function createNormals(minimumC: number, maximumC: number, rainfallMm: number) {
    return {
      minimumC: Array(12).fill(minimumC),
      maximumC: Array(12).fill(maximumC),
      rainfallMm: Array(12).fill(rainfallMm),
    };
  }

  it('restores a record that is lower than the one before it', () => {
    const landMask = new Uint8Array(CELL_COUNT).fill(1, 10, 12);
    const records = [createNormals(25, 40, 400), createNormals(-30.5, -20, 4)].map(encodeNormals);

    const model = new ClimateModel(serialiseClimateModel(landMask, records));

    expect(model.findNormals(getCellCentre(11))).toEqual(createNormals(-30.5, -20, 4));
  });
});

describe('the bundled climate model', async () => {
  const model = await readClimateModel();

  function listDays(lat: number, lon: number, firstDate: string, dayCount: number) {
    return computeTypicalDays(model.findNormals({ lat, lon }), firstDate, dayCount);
  }

  it.each([
    ['Key West', 24.55, -81.8],
    ['the Isles of Scilly', 49.91, -6.31],
    ['Bermuda', 32.29, -64.78],
    ['Malé', 4.17, 73.51],
    ['Funafuti', -8.52, 179.2],
    ['Pitcairn', -25.07, -130.1],
    ['Tristan da Cunha', -37.07, -12.31],
    ['Taveuni from the west', -16.8, 180],
    ['Taveuni from the east', -16.8, -180],
    ['the Sahara', 23, 10],
    ['the South Pole', -90, 0],
  ])('treats %s as land', (_name, lat, lon) => {
    expect(model.findNormals({ lat, lon })).not.toBeNull();
  });

  it.each([
    ['the Gulf of Guinea', 0, 0],
    ['the North Sea', 56, 3],
    ['the Pacific', -16.8, -120],
    ['the North Pole', 90, 0],
  ])('treats %s as sea', (_name, lat, lon) => {
    expect(model.findNormals({ lat, lon })).toBeNull();
  });

  it('reaches a high bound of 35 °C on every July day in Phoenix', () => {
    const days = listDays(33.45, -112.07, '2027-07-01', 31);

    expect(days.filter((day) => day.highBoundC < 35)).toEqual([]);
  });

  it.each([
    ['Minneapolis', 44.98, -93.27, '2027-01-01'],
    ['Seattle', 47.61, -122.33, '2027-01-01'],
    ['London', 51.51, -0.13, '2027-01-01'],
    ['Canberra', -35.28, 149.13, '2027-07-01'],
  ])('reaches a low bound of 0 °C on every midwinter day in %s', (_name, lat, lon, firstDate) => {
    expect(listDays(lat, lon, firstDate, 31).filter((day) => day.lowBoundC > 0)).toEqual([]);
  });

  it.each([
    ['Singapore', 1.35, 103.82],
    ['Sydney', -33.87, 151.21],
    ['Honolulu', 21.31, -157.86],
  ])('never reaches a low bound of 0 °C in %s', (_name, lat, lon) => {
    expect(listDays(lat, lon, '2027-01-01', 365).filter((day) => day.lowBoundC <= 0)).toEqual([]);
  });

  it.each([
    ['Singapore', 1.35, 103.82],
    ['London', 51.51, -0.13],
    ['Quito', -0.18, -78.47],
  ])('never reaches a high bound of 35 °C in %s', (_name, lat, lon) => {
    expect(listDays(lat, lon, '2027-01-01', 365).filter((day) => day.highBoundC >= 35)).toEqual([]);
  });

  it.each([
    ['Los Angeles', 34.05, -118.24, '2027-07-10'],
    ['Seville', 37.39, -5.99, '2027-07-10'],
    ['Darwin', -12.46, 130.84, '2027-07-10'],
    ['Mumbai', 19.08, 72.88, '2027-02-10'],
  ])('has under 2 mm of rain in 10 days of the dry season in %s', (_name, lat, lon, firstDate) => {
    expect(sumBy(listDays(lat, lon, firstDate, 10), (day) => day.rainfallMm)).toBeLessThan(2);
  });

  it.each([
    ['London', 51.51, -0.13, '2027-07-10'],
    ['Los Angeles', 34.05, -118.24, '2027-01-10'],
    ['Mumbai', 19.08, 72.88, '2027-07-10'],
  ])(
    'has over 10 mm of rain in 10 days outside a dry season in %s',
    (_name, lat, lon, firstDate) => {
      expect(sumBy(listDays(lat, lon, firstDate, 10), (day) => day.rainfallMm)).toBeGreaterThan(10);
    },
  );
});
