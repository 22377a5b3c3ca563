import { range, uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { drawDateStamp } from './date-stamp.js';

async function renderStamp(date: string, canvas = { width: 640, height: 480 }) {
  const pixels = Buffer.alloc(canvas.width * canvas.height * 3);
  await drawDateStamp(pixels, canvas, date);
  return pixels;
}

describe('drawDateStamp', () => {
  it('draws each month differently', async () => {
    const dates = range(1, 13).map((month) => `2026-${String(month).padStart(2, '0')}-01`);

    const stamps = await Promise.all(dates.map((date) => renderStamp(date)));

    expect(uniq(stamps.map((pixels) => pixels.toString('base64')))).toHaveLength(12);
  });

  it('fits a long date on the narrowest canvas', async () => {
    const pixels = await renderStamp('2026-05-28', { width: 214, height: 640 });

    expect(pixels.includes(255)).toBe(true);
  });
});
