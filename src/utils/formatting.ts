import type { User } from '@/types/api.generated';

const MILLIMETRES_PER_INCH = 25.4;

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

export function formatSeconds(seconds: number): string {
  return formatCount(Math.round(seconds * 10) / 10, 'second');
}

/** Rounds down, so that 5.96 hours of part sun never reads as 6. */
export function formatSunHours(hours: number): string {
  return `${Math.floor(hours * 10) / 10} h of sun`;
}

export function formatTemperature(celsius: number, units: User['units']): string {
  const [degrees, symbol] = units === 'metric' ? [celsius, '°C'] : [celsius * 1.8 + 32, '°F'];
  return `${Math.round(degrees)}\u00A0${symbol}`.replace('-', '−');
}

export function formatRainfall(millimetres: number, units: User['units']): string {
  return units === 'metric'
    ? `${Math.round(millimetres)} mm`
    : `${(millimetres / MILLIMETRES_PER_INCH).toFixed(1)} in`;
}

export function getPlantName(plant: { nickname: string | null; commonName: string }): string {
  return plant.nickname ?? plant.commonName;
}
