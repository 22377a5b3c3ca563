import type { User } from '../database/schema/users.js';

export type Units = User['units'];

const MILLIMETRES_PER_INCH = 25.4;

export function formatTemperature(celsius: number, units: Units): string {
  const text =
    units === 'metric' ? `${Math.round(celsius)} °C` : `${Math.round(celsius * 1.8 + 32)} °F`;
  return text.replace('-', '−');
}

export function formatRainfall(rainfallMm: number, units: Units): string {
  return units === 'metric'
    ? `${Math.round(rainfallMm)} mm`
    : `${(rainfallMm / MILLIMETRES_PER_INCH).toFixed(1)} in`;
}
