import { toPhotoDto } from '../photos/photos.dto.js';
import type { TaggedPhoto } from './plant-photos.repository.js';
import type { PlantDetailDto, PlantPhotoDto, ScoreSummary } from './plants.dto.js';
import type { PlantSummary } from './plants.repository.js';
import { getScoreBand } from './score-band.js';

export function toPlantDetailDto(summary: PlantSummary): PlantDetailDto {
  const { plant, needs, latestScore, latestPhoto, latestBox, ...otherFields } = summary;
  const { lightNeed, waterNeed, frostHardy } = plant;
  return {
    ...plant,
    ...needs,
    ...otherFields,
    overrides: { lightNeed, waterNeed, frostHardy },
    latestScore: toScoreSummary(latestScore),
    latestPhoto: latestPhoto && latestBox && { ...latestPhoto, box: latestBox },
    createdAt: plant.createdAt.toISOString(),
  };
}

export function toPlantPhotoDto({ photo, box, score, unscoredReason }: TaggedPhoto): PlantPhotoDto {
  return { ...toPhotoDto(photo), box, score: toScoreSummary(score), unscoredReason };
}

function toScoreSummary(score: number | null): ScoreSummary | null {
  return score === null ? null : { score, band: getScoreBand(score) };
}
