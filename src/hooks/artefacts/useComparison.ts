import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/ServicesContext';
import { useServerMutation, type Mutation } from '@/hooks/common/useServerMutation';
import { queryKeys } from '@/service/account/queryKeys';
import {
  getComparisonAlignment,
  uploadComparison,
  type PhotoPair,
} from '@/service/api/artefacts.service';
import { listZonePhotos } from '@/service/api/photos.service';
import type { Artefact, ComparisonAlignment, Photo } from '@/types/api.generated';
import { useSaveToLibrary } from './useArtefacts';

const JPEG_QUALITY = 0.92;

/** Null in a zone without photos. */
export function useEarliestPhoto(zoneId: string): UseQueryResult<Photo | null> {
  const { http } = useAccount();
  return useQuery({
    queryKey: queryKeys.earliestPhoto(zoneId),
    queryFn: async () =>
      (await listZonePhotos(http, zoneId, { order: 'asc', limit: 1 })).items.at(0) ?? null,
  });
}

export function useComparisonAlignment(pair: PhotoPair): UseQueryResult<ComparisonAlignment> {
  const { http } = useAccount();
  return useQuery({
    queryKey: queryKeys.comparisonAlignment(pair),
    queryFn: () => getComparisonAlignment(http, pair),
  });
}

export function useSaveComparison(
  pair: PhotoPair,
  canvasRef: RefObject<View | null>,
): Mutation<void, Artefact> {
  const { cacheStore } = useServices();
  const saveToLibrary = useSaveToLibrary();
  return useServerMutation(async (http) => {
    const location = await captureRef(canvasRef, { format: 'jpg', quality: JPEG_QUALITY });
    // iOS returns a path, Android a URI.
    const uri = location.startsWith('/') ? `file://${location}` : location;
    const artefact = await uploadComparison(http, pair, await cacheStore.createUploadPart(uri));
    saveToLibrary.mutate(artefact);
    return artefact;
  });
}
