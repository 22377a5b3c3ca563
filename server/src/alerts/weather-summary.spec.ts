import { describe, expect, it } from 'vitest';
import type { WeatherDay } from '../weather/weather.dto.js';
import { summariseWeather } from './weather-summary.js';

function createDays(dayCount: number, fields: Partial<WeatherDay> = {}): WeatherDay[] {
  const day = {
    date: '2027-07-15',
    minimumC: 10,
    maximumC: 20,
    lowBoundC: 5,
    highBoundC: 24,
    rainfallMm: 1,
    ...fields,
  };
  return new Array(dayCount).fill(day);
}

describe('summariseWeather', () => {
  it('takes the bounds from the most extreme forecast day', () => {
    const days = [...createDays(16), ...createDays(1, { lowBoundC: -1, highBoundC: 36 })];

    expect(summariseWeather(days)).toMatchObject({ lowBoundC: -1, highBoundC: 36 });
  });

  it('ignores the temperatures of past days', () => {
    const days = [...createDays(10, { lowBoundC: -1 }), ...createDays(7)];

    expect(summariseWeather(days).lowBoundC).toBe(5);
  });

  it('sums ten past days of 0.2 mm to exactly 2 mm', () => {
    const days = [...createDays(10, { rainfallMm: 0.2 }), ...createDays(7)];

    expect(summariseWeather(days).recentRainfallMm).toBe(2);
  });
});
