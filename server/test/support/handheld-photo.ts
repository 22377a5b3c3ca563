import sharp, { type Sharp } from 'sharp';
import type { SimilarityTransform, Size } from '../../src/alignment/similarity-transform.js';

/** Draws `jpeg` at `size`, as a camera that moved by `offset` would have seen it. */
export function applyCameraOffset(jpeg: Buffer, size: Size, offset: SimilarityTransform): Sharp {
  const { width, height } = size;
  const center = `${width / 2 + offset.translateX * width} ${height / 2 + offset.translateY * height}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <image x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}"
      transform="translate(${center}) rotate(${offset.rotationDeg}) scale(${offset.scale})"
      href="data:image/jpeg;base64,${jpeg.toString('base64')}"/>
  </svg>`;
  return sharp(Buffer.from(svg)).removeAlpha();
}
