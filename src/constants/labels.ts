import type { IconName } from '@/components/ui/Icon';
import type { LightCategory } from '@/service/api/species.service';
import type { UploadState } from '@/service/photos/mergeQueuedPhotos';
import type {
  Alert,
  Artefact,
  CameraLink,
  CareTask,
  Plant,
  PlantStatus,
  ScoreBand,
  Zone,
} from '@/types/api.generated';
import type { Tone } from './theme';

/** How an enum value appears on screen. */
export interface Presentation {
  label: string;
  icon: IconName;
  tone?: Tone;
}

export function toOptions<Value extends string>(
  presentations: Record<Value, Presentation>,
): (Presentation & { value: Value })[] {
  return (Object.keys(presentations) as Value[]).map((value) => ({
    value,
    ...presentations[value],
  }));
}

export const ZONE_TYPES: Record<Zone['type'], Presentation> = {
  front_yard: { label: 'Front yard', icon: 'home-outline' },
  backyard: { label: 'Backyard', icon: 'fence' },
  garden: { label: 'Garden', icon: 'flower-outline' },
  lawn: { label: 'Lawn', icon: 'grass' },
  planter: { label: 'Planter', icon: 'pot-outline' },
  other: { label: 'Other', icon: 'leaf' },
};

export const UPLOAD_STATES: Record<Exclude<UploadState, 'done'>, Presentation> = {
  pending: { label: 'Pending', icon: 'clock-outline', tone: 'warning' },
  uploading: { label: 'Sending', icon: 'cloud-upload-outline', tone: 'water' },
  failed: { label: 'Failed', icon: 'alert-circle-outline', tone: 'critical' },
};

export const LINK_STATUSES: Record<CameraLink['status'], Presentation> = {
  active: { label: 'Active', icon: 'check-circle-outline', tone: 'healthy' },
  expired: { label: 'Expired', icon: 'link-off', tone: 'warning' },
  error: { label: 'Missed a day', icon: 'alert-circle-outline', tone: 'critical' },
};

export const ARTEFACT_KINDS: Record<Artefact['kind'], Presentation> = {
  timelapse: { label: 'Timelapse', icon: 'motion-play-outline' },
  comparison: { label: 'Comparison', icon: 'compare' },
};

export const SCORE_BANDS: Record<ScoreBand, Presentation> = {
  healthy: { label: 'Healthy', icon: 'check-circle-outline', tone: 'healthy' },
  warning: { label: 'Watch', icon: 'eye-outline', tone: 'warning' },
  critical: { label: 'Struggling', icon: 'alert-outline', tone: 'critical' },
};

export const PLANT_STATUSES: Record<PlantStatus, Presentation> = {
  active: { label: 'Growing', icon: 'sprout-outline' },
  dormant: { label: 'Dormant', icon: 'sleep' },
  archived: { label: 'Archived', icon: 'archive-outline' },
};

export const LIGHT_CATEGORIES: Record<LightCategory, Presentation> = {
  full: { label: 'Full sun', icon: 'white-balance-sunny', tone: 'sun' },
  part: { label: 'Part sun', icon: 'weather-partly-cloudy', tone: 'healthy' },
  shade: { label: 'Shade', icon: 'weather-cloudy', tone: 'water' },
};

export const WATER_NEEDS: Record<NonNullable<Plant['waterNeed']>, Presentation> = {
  low: { label: 'Low', icon: 'water-minus-outline' },
  medium: { label: 'Medium', icon: 'water-outline' },
  high: { label: 'High', icon: 'water-plus-outline' },
};

export const TASK_KINDS: Record<CareTask['kind'], Presentation & { doneLabel: string }> = {
  water: { label: 'Water', doneLabel: 'Watered', icon: 'watering-can-outline', tone: 'water' },
  prune: { label: 'Prune', doneLabel: 'Pruned', icon: 'content-cut', tone: 'healthy' },
  fertilise: { label: 'Feed', doneLabel: 'Fed', icon: 'sack-outline', tone: 'healthy' },
  move: { label: 'Move', doneLabel: 'Moved', icon: 'shovel', tone: 'sun' },
  inspect: { label: 'Check', doneLabel: 'Checked', icon: 'magnify', tone: 'warning' },
};

export const ALERT_REASONS: Record<Alert['reason'], Presentation> = {
  low_score: { label: 'Low health score', icon: 'heart-pulse' },
  score_drop: { label: 'Health dropped', icon: 'trending-down' },
  heat: { label: 'Heat possible', icon: 'thermometer-high' },
  frost: { label: 'Frost possible', icon: 'snowflake' },
  dry_spell: { label: 'Dry spell', icon: 'water-off-outline' },
};
