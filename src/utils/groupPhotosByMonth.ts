import { formatMonth } from './dates';

const YEAR_AND_MONTH_LENGTH = '2026-12'.length;

export type GridRow<Photo> = { id: string } & (
  { type: 'month'; title: string } | { type: 'photos'; photos: Photo[] }
);

/** A heading for each month, by the photos' own dates, and rows of at most `columnCount` photos. */
export function groupPhotosByMonth<Photo extends { id: string; takenAt: string }>(
  photos: Photo[],
  columnCount: number,
): GridRow<Photo>[] {
  const rows: GridRow<Photo>[] = [];
  let currentMonth = '';
  for (const photo of photos) {
    const month = photo.takenAt.slice(0, YEAR_AND_MONTH_LENGTH);
    if (month !== currentMonth)
      rows.push({ type: 'month', id: `month-${photo.id}`, title: formatMonth(photo.takenAt) });
    currentMonth = month;
    const lastRow = rows[rows.length - 1];
    if (lastRow.type === 'photos' && lastRow.photos.length < columnCount)
      lastRow.photos.push(photo);
    else rows.push({ type: 'photos', id: photo.id, photos: [photo] });
  }
  return rows;
}
