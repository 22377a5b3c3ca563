import sharp from 'sharp';

export function createImage({
  width = 640,
  height = 480,
  color = '#4a8f3c',
  format = 'jpeg',
} = {}) {
  return sharp({ create: { width, height, channels: 3, background: color } })
    .toFormat(format)
    .toBuffer();
}

/** The server's fake image analyser gives a photo that is 1000 + N px wide the score N. */
export function createImageWithScore(score: number) {
  return createImage({ width: 1000 + score, height: 750 });
}

export async function createLibraryFile(
  name: string,
  { exif = {}, mimeType = 'image/jpeg', ...imageOptions } = {},
) {
  const buffer = await sharp(await createImage(imageOptions))
    .withExif({ IFD2: exif })
    .toBuffer();
  return { name, mimeType, buffer };
}

/** The strongest channel at a point given in fractions of the image. */
export async function readDominantChannel(image: Buffer | string, x: number, y: number) {
  const { data, info } = await sharp(image)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const offset = (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * 3;
  const pixel = [...data.subarray(offset, offset + 3)];
  return ['red', 'green', 'blue'][pixel.indexOf(Math.max(...pixel))];
}
