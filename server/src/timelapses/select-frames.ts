export const MIN_FRAME_COUNT = 2;
export const MAX_FRAME_COUNT = 365;
const DARK_BRIGHTNESS_THRESHOLD = 0.15;

export interface FrameFilter {
  /** Inclusive calendar dates. An absent one leaves that end of the range open. */
  fromDate?: string | null;
  toDate?: string | null;
  excludeDarkFrames: boolean;
}

export interface FrameSelection<Photo> {
  photos: Photo[];
  /** Dark photos in the date range, whether or not the filter excludes them. */
  darkFrameCount: number;
}

export function isDarkFrame(brightness: number): boolean {
  return brightness < DARK_BRIGHTNESS_THRESHOLD;
}

export function selectFrames<Photo extends { date: string; brightness: number }>(
  photos: Photo[],
  { fromDate, toDate, excludeDarkFrames }: FrameFilter,
): FrameSelection<Photo> {
  const photosInRange = photos.filter(
    ({ date }) => (!fromDate || date >= fromDate) && (!toDate || date <= toDate),
  );
  const litPhotos = photosInRange.filter((photo) => !isDarkFrame(photo.brightness));
  return {
    photos: sampleEvenly(excludeDarkFrames ? litPhotos : photosInRange, MAX_FRAME_COUNT),
    darkFrameCount: photosInRange.length - litPhotos.length,
  };
}

/** Keeps the first and the last item. */
function sampleEvenly<Item>(items: Item[], maxCount: number): Item[] {
  if (items.length <= maxCount) return items;
  const step = (items.length - 1) / (maxCount - 1);
  return Array.from({ length: maxCount }, (_, index) => items[Math.round(index * step)]);
}
