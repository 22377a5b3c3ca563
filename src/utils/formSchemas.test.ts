import { zoneFormSchema } from './formSchemas';

const VALID_INPUT = { name: 'Lawn', type: 'lawn', facingDeg: '', lat: '10', lon: '20' };

it.each([
  [' 51.5 ', 51.5],
  ['51,5', 51.5],
  ['-33.9', -33.9],
  ['−33,9', -33.9],
  ['– 33.9', -33.9],
  ['33.9° S', -33.9],
  ['５１．５', 51.5],
  ['0', 0],
])('reads the latitude "%s" as %d', (lat, expectedLat) => {
  expect(zoneFormSchema.parse({ ...VALID_INPUT, lat }).lat).toBe(expectedLat);
});

it.each([
  [{ name: '  ' }, 'name'],
  [{ name: 'a'.repeat(41) }, 'name'],
  [{ lat: '90.1' }, 'lat'],
  [{ lat: '51.5, -0.12' }, 'lat'],
  [{ lat: '-33.9 N' }, 'lat'],
  [{ lon: '' }, 'lon'],
  [{ facingDeg: '360' }, 'facingDeg'],
  [{ facingDeg: '12.5' }, 'facingDeg'],
])('refuses %j at the field %s', (fields, expectedField) => {
  expect(zoneFormSchema.safeParse({ ...VALID_INPUT, ...fields }).error.issues).toMatchObject([
    { path: [expectedField] },
  ]);
});
