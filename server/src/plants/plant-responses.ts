import { toPhotoDto } from '../photos/photos.dto.js';
import type { TaggedPhoto } from './plant-photos.repository.js';
import type { PlantDetailDto, PlantPhotoDto, ScoreSummary } from './plants.dto.js';
import type { PlantSummary } from './plants.repository.js';
import { getScoreBand } from './score-band.js';

export function toPlantDetailDto(summary: PlantSummary): PlantDetailDto {
  const { plant, zone, species, latestPhoto, latestBox } = summary;
  const { lightNeed, waterNeed, frostHardy } = plant;
  return {
    ...plant,
    ...summary.needs,
    createdAt: plant.createdAt.toISOString(),
    zoneName: zone.name,
    location: zone.lat === null || zone.lon === null ? null : { lat: zone.lat, lon: zone.lon },
    species,
    overrides: { lightNeed, waterNeed, frostHardy },
    latestScore: toScoreSummary(summary.latestScore),
    latestPhoto: latestPhoto && latestBox && { ...latestPhoto, box: latestBox },
    openAlertCount: summary.openAlertCount,
  };
}

export function toPlantPhotoDto({ photo, box, score, unscoredReason }: TaggedPhoto): PlantPhotoDto {
  return { ...toPhotoDto(photo), box, score: toScoreSummary(score), unscoredReason };
}

function toScoreSummary(score: number | null): ScoreSummary | null {
  return score === null ? null : { score, band: getScoreBand(score) };
}
