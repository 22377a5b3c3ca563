import { describe, expect, it } from 'vitest';
import { predictHeldOutStations, summariseErrors } from '../../scripts/climate/cross-validate.js';
import { readStations } from '../../scripts/climate/stations.js';
import { readClimateModel } from '../../src/weather/climate-model.js';
import { getSamplePath } from '../support/sample-data.js';

const VARIABLES = ['minimumC', 'maximumC'] as const;

const stations = await readStations(getSamplePath('climate', 'wmo_station_normals.csv.gz'));

describe('stations left out of the fit, at their own position and elevation', () => {
  const predictions = predictHeldOutStations(stations, (station) => station);

  it.each(VARIABLES)('have a median %s error of at most 1.5 °C', (variable) => {
    const errors = summariseErrors(predictions, variable);

    console.info(errors);
    expect(errors.median).toBeLessThanOrEqual(1.5);
  });
});

describe('the bundled model at the stations of its fit', async () => {
  const model = await readClimateModel();
  const predictions = stations.map((station) => ({ station, normals: model.findNormals(station) }));

  it('treats all of them as land', () => {
    expect(predictions.filter(({ normals }) => normals === null)).toEqual([]);
  });

  it.each(VARIABLES)('has a median %s error of at most 0.5 °C', (variable) => {
    const errors = summariseErrors(predictions, variable);

    console.info(errors);
    expect(errors.median).toBeLessThanOrEqual(0.5);
  });
});
