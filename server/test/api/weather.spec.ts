import { describe, expect, it } from 'vitest';
import { useTestServer } from '../support/use-test-server.js';

const server = useTestServer();
const LONDON_PATH = '/weather?lat=51.51&lon=-0.13';

describe('GET /weather', () => {
  it.each([
    [
      'recentDays',
      [
        '2026-12-26',
        '2026-12-27',
        '2026-12-28',
        '2026-12-29',
        '2026-12-30',
        '2026-12-31',
        '2027-01-01',
      ],
    ],
    [
      'forecastDays',
      [
        '2027-01-02',
        '2027-01-03',
        '2027-01-04',
        '2027-01-05',
        '2027-01-06',
        '2027-01-07',
        '2027-01-08',
      ],
    ],
  ])('returns seven %s around today', async (field, expectedDates) => {
    server.clock.setTime('2027-01-02T12:00:00Z');
    const client = await server.signIn();

    const response = await client.http.get(LONDON_PATH);

    expect(response.body[field].map((day) => day.date)).toEqual(expectedDates);
  });

  it.each([
    ['Pacific/Auckland', '2027-01-03'],
    ['America/Los_Angeles', '2027-01-02'],
  ])('starts the forecast on the date in the user time zone %s', async (timeZone, expectedDate) => {
    server.clock.setTime('2027-01-02T20:00:00Z');
    const client = await server.signIn();
    await client.http.patch('/me').send({ timeZone });

    const response = await client.http.get(LONDON_PATH);

    expect(response.body.forecastDays[0].date).toBe(expectedDate);
  });

  it('treats latitude 0 as a location', async () => {
    const client = await server.signIn();

    const response = await client.http.get('/weather?lat=0&lon=37');

    expect(response.status).toBe(200);
  });

  it('answers location_at_sea in mid-ocean', async () => {
    const client = await server.signIn();

    const response = await client.http.get('/weather?lat=30&lon=-40');

    expect(response.body).toMatchObject({ statusCode: 422, code: 'location_at_sea' });
  });

  it.each([
    'lat=&lon=0',
    'lat=51',
    'lat=91&lon=0',
    'lat=0&lon=181',
    'lat=north&lon=0',
    'lat=1e999&lon=0',
  ])('refuses ?%s', async (queryString) => {
    const client = await server.signIn();

    const response = await client.http.get(`/weather?${queryString}`);

    expect(response.status).toBe(400);
  });
});
