import sharp from 'sharp';
import { renderScene, SCENE_LAYOUTS, type SceneLayoutName } from '../scene/index.js';

const FRAME_SIZE = { width: 1920, height: 1080 };
/** Melbourne. Every frame shows its midday, so that a developer never sees a dark one. */
const MOCK_GARDEN_LOCATION = { lat: -37.8, lon: 145 };
const MIDDAY_UTC = 'T01:00:00Z';

export type FrameRenderer = (layoutName: SceneLayoutName, takenAt: Date) => Promise<Buffer>;

/** A synthetic garden on the date of `takenAt`, with a watermark in the corners that Ring uses. */
export async function renderMockFrame(layoutName: SceneLayoutName, takenAt: Date): Promise<Buffer> {
  const [date] = takenAt.toISOString().split('T');
  const scene = await renderScene({
    layout: SCENE_LAYOUTS[layoutName],
    takenAt: new Date(`${date}${MIDDAY_UTC}`),
    location: MOCK_GARDEN_LOCATION,
    size: FRAME_SIZE,
  });
  const watermark = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${FRAME_SIZE.width}" height="100">
      <g fill="#fff" font-family="sans-serif">
        <text x="48" y="80" font-size="56" font-weight="bold">mock</text>
        <text x="${FRAME_SIZE.width - 48}" y="72" font-size="32" text-anchor="end">Yardlapse · ${takenAt.toUTCString()}</text>
      </g>
    </svg>`;
  return sharp(scene)
    .composite([{ input: Buffer.from(watermark), gravity: 'north' }])
    .jpeg({ quality: 88 })
    .toBuffer();
}
