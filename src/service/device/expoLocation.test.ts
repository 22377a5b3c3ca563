import {
  getCurrentPositionAsync,
  getHeadingAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { expoLocation } from './expoLocation';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getCurrentPositionAsync: jest.fn(),
  getHeadingAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

it('reports a denied permission', async () => {
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValueOnce({ granted: false });

  await expect(expoLocation.getPosition()).rejects.toMatchObject({ code: 'location_denied' });
});

it('reports that location services are off', async () => {
  jest.mocked(getCurrentPositionAsync).mockRejectedValueOnce(new Error('disabled'));

  await expect(expoLocation.getPosition()).rejects.toMatchObject({ code: 'location_unavailable' });
});

it.each([
  [{ trueHeading: 181.4, magHeading: 170 }, 181],
  [{ trueHeading: -1, magHeading: 170 }, 170],
  [{ trueHeading: 359.8, magHeading: 0 }, 0],
])('reads the heading %j as %i degrees', async (heading, expectedDeg) => {
  jest.mocked(getHeadingAsync).mockResolvedValueOnce(heading);

  expect(await expoLocation.getHeadingDeg()).toBe(expectedDeg);
});
