import { openSync, type Font } from 'fontkit';
import { DateTime } from 'luxon';
import { createRequire } from 'node:module';
import type { Size } from '../../alignment/similarity-transform.js';
import { createRgbImage, RGB_CHANNEL_COUNT } from './rgb-image.js';

/** Fractions of the canvas's short edge. */
const STAMP_HEIGHT_FRACTION = 0.08;
const STAMP_MARGIN_FRACTION = 0.035;
const PILL_HEIGHT_EM = 1.8;
const PILL_PADDING_EM = 0.75;

// Text is drawn as outlines from a packaged font, because a server may have no fonts installed.
const font = openSync(
  createRequire(import.meta.url).resolve('@fontsource/inter/files/inter-latin-600-normal.woff2'),
) as Font;

/** Draws `date` (YYYY-MM-DD) as "8 Jan 2027" at the bottom left of RGB `pixels`, in place. */
export async function drawDateStamp(pixels: Buffer, canvas: Size, date: string): Promise<void> {
  const shortEdge = Math.min(canvas.width, canvas.height);
  const height = Math.round(STAMP_HEIGHT_FRACTION * shortEdge);
  const margin = Math.round(STAMP_MARGIN_FRACTION * shortEdge);
  const text = DateTime.fromISO(date, { zone: 'utc', locale: 'en' }).toFormat('d MMM yyyy');

  // Compositing converts its whole input to floating point, so it gets only the stamp's rows.
  const bytesPerRow = canvas.width * RGB_CHANNEL_COUNT;
  const rows = pixels.subarray(-(margin + height) * bytesPerRow, -margin * bytesPerRow);
  const stampedRows = await createRgbImage(rows, { width: canvas.width, height })
    .composite([{ input: createStampSvg(text, height), left: margin, top: 0 }])
    .removeAlpha()
    .raw()
    .toBuffer();
  rows.set(stampedRows);
}

/** The view box is in font units, whose y axis points up from the baseline. */
function createStampSvg(text: string, heightPx: number): Buffer {
  const { pathData, advanceWidth } = outlineText(text);
  const padding = PILL_PADDING_EM * font.unitsPerEm;
  const width = advanceWidth + 2 * padding;
  const height = PILL_HEIGHT_EM * font.unitsPerEm;
  const widthPx = Math.ceil((heightPx * width) / height);
  const baseline = (height + font.capHeight) / 2;
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${widthPx}" height="${heightPx}" viewBox="0 0 ${width} ${height}">
      <rect width="${width}" height="${height}" rx="${height / 2}" fill-opacity="0.6"/>
      <path transform="translate(${padding} ${baseline}) scale(1 -1)" fill="#fff" d="${pathData}"/>
    </svg>`,
  );
}

function outlineText(text: string): { pathData: string; advanceWidth: number } {
  // Tabular figures keep the digits from shifting between frames.
  const { glyphs, positions } = font.layout(text, ['tnum']);
  let pathData = '';
  let advanceWidth = 0;
  for (const [index, glyph] of glyphs.entries()) {
    pathData += glyph.path.translate(advanceWidth, 0).toSVG();
    advanceWidth += positions[index].xAdvance;
  }
  return { pathData, advanceWidth };
}
