import { getBoxCenter, type Box } from '../alignment/similarity-transform.js';
import { getCellIndex } from './brightness-grid.js';
import type { LightCategory } from './light-category.js';
import { isInsidePhoto, projectFractions, type AlignedPhoto } from './photo-projection.js';

export interface LightPreference {
  /** The user's choice for this plant, which replaces the species' range. */
  lightOverride: LightCategory | null;
  toleratedLight: LightCategory[] | null;
}

/** Returns the cell of `background` under the centre of a tag, or null when it is out of view. */
export function findTagCell(
  tag: AlignedPhoto & { box: Box },
  background: AlignedPhoto,
): number | null {
  const [center] = projectFractions([getBoxCenter(tag.box)], tag, background);
  return isInsidePhoto(center) ? getCellIndex(center) : null;
}

export function isInWrongLight(
  { lightOverride, toleratedLight }: LightPreference,
  category: LightCategory,
): boolean {
  const suitableCategories = lightOverride ? [lightOverride] : toleratedLight;
  return suitableCategories !== null && !suitableCategories.includes(category);
}
