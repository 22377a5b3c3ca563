import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Artefact, Box, Plant } from '@/types/api.generated';

export type MainTabParams = {
  Zones: undefined;
  Care: undefined;
  Alerts: undefined;
  Settings: undefined;
};

export interface PhotoParams {
  zoneId: string;
  photoId: string;
}

/** Where a plant is in a photo, and the identification that led there. */
export interface PlantTag {
  photoId: string;
  box: Box;
  identification?: { id: string; chosenIndex: number | null };
}

/** The plant that a new photo is for. Its latest photo and box are the guide for the new ones. */
type FollowedPlant = Pick<Plant, 'id' | 'latestPhoto'>;

export type RootStackParams = {
  MainTabs: NavigatorScreenParams<MainTabParams> | undefined;
  ZoneEditor: { zoneId?: string };
  ZoneDetail: { zoneId: string };
  Capture: { zoneId: string; plant?: FollowedPlant };
  PhotoDetail: PhotoParams;
  MarkPlant: PhotoParams & { plant?: FollowedPlant };
  IdentifyResult: PhotoParams & { identificationId: string };
  ChoosePlant: { zoneId: string; tag?: PlantTag };
  PlantDetail: { plantId: string };
  PlantEditor: { plantId: string };
  TimelapseBuilder: { zoneId: string; plantId?: string };
  Compare: { zoneId: string };
  ArtefactDetail: { artefact: Artefact };
  CameraLink: { zoneId?: string } | undefined;
  Uploads: undefined;
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;
