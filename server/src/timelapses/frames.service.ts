import { Injectable } from '@nestjs/common';
import { AlignmentService } from '../alignment/alignment.service.js';
import { placePhotos, type PhotoPlacement } from '../alignment/photo-placement.js';
import type { Box, PhotoAlignment } from '../alignment/similarity-transform.js';
import { MediaStorage } from '../media-storage/media-storage.js';
import { PlantsService } from '../plants/plants.service.js';
import { ZonesService } from '../zones/zones.service.js';
import { chooseAspectRatio } from './canvas-size.js';
import { computeBrightnessGains } from './deflicker.js';
import { FramesRepository, type FramePhoto } from './frames.repository.js';
import { placeAroundPlant } from './plant-crop.js';
import { selectFrames, type FrameFilter } from './select-frames.js';
import type { TimelapseFramesDto } from './timelapses.dto.js';

export interface FrameRequest extends FrameFilter {
  userId: string;
  zoneId: string;
  plantId?: string | null;
  stabilize: boolean;
}

export interface Frame extends FramePhoto {
  placement: PhotoPlacement;
  brightnessGain: number;
}

export interface FramePlan {
  frames: Frame[];
  aspectRatio: number;
  darkFrameCount: number;
  firstPhotoDate: string | null;
  lastPhotoDate: string | null;
  /** Frames of a stabilised timelapse whose alignment job has not run yet. */
  pendingPhotoIds: string[];
}

/** The preview and the export both take their frames from here. */
@Injectable()
export class FramesService {
  constructor(
    private readonly repository: FramesRepository,
    private readonly zonesService: ZonesService,
    private readonly plantsService: PlantsService,
    private readonly alignmentService: AlignmentService,
    private readonly storage: MediaStorage,
  ) {}

  async previewFrames(request: FrameRequest): Promise<TimelapseFramesDto> {
    const { frames, pendingPhotoIds, ...summary } = await this.planFrames(request);
    return { ...summary, items: frames, nextCursor: null, isAligning: pendingPhotoIds.length > 0 };
  }

  async planFrames(request: FrameRequest): Promise<FramePlan> {
    const allPhotos = await this.listPhotos(request);
    const { photos, darkFrameCount } = selectFrames(allPhotos, request);
    const aspectRatio = chooseAspectRatio(photos);
    const photoIdsToAlign = request.stabilize ? photos.map((photo) => photo.photoId) : [];
    const alignments = await this.alignmentService.getAlignments(photoIdsToAlign);
    const placements = placeFrames(photos, alignments, aspectRatio);
    const gains = computeBrightnessGains(photos.map((photo) => photo.brightness));
    // Capture order is not date order when photos have different UTC offsets.
    const dates = allPhotos.map((photo) => photo.date).sort();
    return {
      frames: photos.map((photo, index) => ({
        ...photo,
        placement: placements[index],
        brightnessGain: request.stabilize ? gains[index] : 1,
      })),
      aspectRatio,
      darkFrameCount,
      firstPhotoDate: dates.at(0) ?? null,
      lastPhotoDate: dates.at(-1) ?? null,
      pendingPhotoIds: photoIdsToAlign.filter((photoId) => !alignments.has(photoId)),
    };
  }

  /** Returns the stored JPEG, or undefined when the photo was deleted after planning. */
  async readPhoto(userId: string, photoId: string): Promise<Buffer | undefined> {
    const fileKey = await this.repository.findFileKey(userId, photoId);
    return fileKey === undefined ? undefined : this.storage.readFile(fileKey);
  }

  private async listPhotos({ userId, zoneId, plantId }: FrameRequest): Promise<FramePhoto[]> {
    await this.zonesService.getZone(userId, zoneId);
    if (!plantId) return this.repository.listZonePhotos(userId, zoneId);
    await this.plantsService.getPlant(userId, plantId);
    return this.repository.listPlantPhotos(userId, plantId);
  }
}

function placeFrames(
  photos: FramePhoto[],
  alignments: Map<string, PhotoAlignment>,
  aspectRatio: number,
): PhotoPlacement[] {
  const placeablePhotos = photos.map((photo) => ({
    ...photo,
    alignment: alignments.get(photo.photoId),
  }));
  return placeablePhotos.every(hasBox)
    ? placeAroundPlant(placeablePhotos, aspectRatio)
    : placePhotos(placeablePhotos, aspectRatio);
}

function hasBox<Photo extends FramePhoto>(photo: Photo): photo is Photo & { box: Box } {
  return photo.box !== undefined;
}
