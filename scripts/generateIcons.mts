// Draws the logo and writes the PNG files that app.json names.
import sharp from 'sharp';

const CANVAS_SIZE = 1024;

const BACKGROUND = `<linearGradient id="green" x2="0" y2="1">
  <stop stop-color="#43A047"/><stop offset="1" stop-color="#1B5E20"/></linearGradient>`;

/** A seedling under the sun's path; the growing dots are the frames of a timelapse. */
function drawMark(scale: number, sunColor = '#FFD54F'): string {
  const suns = [16, 23, 31, 41, 74].map((radius, index) => {
    const angle = ([188, 161, 131, 97, 52][index] * Math.PI) / 180;
    const [x, y] = [512 + 335 * Math.cos(angle), 545 - 335 * Math.sin(angle)];
    return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${sunColor}"/>`;
  });
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)" fill="#FFF">
    ${suns.join('')}
    <path d="M512 830V640" stroke="#FFF" stroke-width="40" stroke-linecap="round"/>
    <path d="M492 650C486 500 590 410 776 418C780 590 690 676 492 650Z"/>
    <path d="M520 724C516 596 440 520 286 526C284 664 362 738 520 724Z"/>
    <path d="M392 836H632" stroke="#FFF" stroke-width="40" stroke-linecap="round"/></g>`;
}

function drawTile(cornerRadius: number): string {
  return `${BACKGROUND}<rect width="100%" height="100%" rx="${cornerRadius}" fill="url(#green)"/>`;
}

async function writeIcon(fileName: string, sizePx: number, content: string): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">${content}</svg>`;
  await sharp(Buffer.from(svg)).resize(sizePx).toFile(`assets/${fileName}`);
}

await writeIcon('icon.png', 1024, drawTile(0) + drawMark(0.95));
await writeIcon('logo.png', 512, drawTile(240) + drawMark(0.95));
await writeIcon('adaptive-icon.png', 1024, drawMark(0.66));
await writeIcon('notification-icon.png', 96, drawMark(1.25, '#FFF'));
