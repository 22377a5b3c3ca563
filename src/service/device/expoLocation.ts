import {
  Accuracy,
  getCurrentPositionAsync,
  getHeadingAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import pTimeout from 'p-timeout';
import { AppError } from '../AppError';
import type { LocationService } from './types';

const POSITION_TIMEOUT_MS = 20_000;
/** A phone without a compass never answers. */
const HEADING_TIMEOUT_MS = 5000;

async function readSensor<Reading>(
  read: () => Promise<Reading>,
  timeoutMs: number,
  errorCode: string,
): Promise<Reading> {
  const { granted } = await requestForegroundPermissionsAsync();
  if (!granted) throw new AppError('location_denied', 'location permission was denied');
  return pTimeout(read(), { milliseconds: timeoutMs }).catch((cause: unknown) => {
    throw new AppError(errorCode, `the sensor gave no reading within ${timeoutMs} ms`, { cause });
  });
}

export const expoLocation: LocationService = {
  async getPosition() {
    const { coords } = await readSensor(
      () => getCurrentPositionAsync({ accuracy: Accuracy.Balanced }),
      POSITION_TIMEOUT_MS,
      'location_unavailable',
    );
    return { lat: coords.latitude, lon: coords.longitude };
  },

  async getHeadingDeg() {
    const heading = await readSensor(getHeadingAsync, HEADING_TIMEOUT_MS, 'compass_unavailable');
    // trueHeading is -1 until the phone has a position.
    return Math.round(heading.trueHeading >= 0 ? heading.trueHeading : heading.magHeading) % 360;
  },
};
