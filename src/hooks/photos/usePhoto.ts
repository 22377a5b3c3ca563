import { useQuery } from '@tanstack/react-query';
import type { QueryState } from '@/components/common/QueryView';
import { useAccount } from '@/contexts/AccountContext';
import { useConfirmedDeletion } from '@/hooks/common/useConfirmedDeletion';
import { useServerMutation, type Mutation } from '@/hooks/common/useServerMutation';
import type { PhotoParams } from '@/navigation/types';
import { queryKeys } from '@/service/account/queryKeys';
import { getPhoto, updatePhotoDate } from '@/service/api/photos.service';
import type { ZonePhoto } from '@/service/photos/mergeQueuedPhotos';
import type { PhotoDetail, TaggedPlant } from '@/types/api.generated';
import { replaceWallClock } from '@/utils/dates';
import { useZonePhotos } from './useZonePhotos';

export interface DetailedPhoto extends ZonePhoto {
  plants: TaggedPlant[];
}

/** Falls back to the zone's list, which also has unsent photos and works offline. */
export function usePhoto({ zoneId, photoId }: PhotoParams): QueryState<DetailedPhoto> {
  const { http } = useAccount();
  const listedPhoto = useZonePhotos(zoneId).data?.find(({ id }) => id === photoId);
  const { data, error, isPaused, refetch } = useQuery({
    queryKey: queryKeys.photo(photoId),
    queryFn: () => getPhoto(http, photoId),
    enabled: !listedPhoto || listedPhoto.uploadState === 'done',
  });
  return {
    data: data ? { ...data, uploadState: 'done' } : listedPhoto && { ...listedPhoto, plants: [] },
    error,
    isPaused,
    refetch,
  };
}

export function useUpdatePhotoDate(photo: ZonePhoto): Mutation<Date, PhotoDetail> {
  return useServerMutation(
    (http, wallClock: Date) =>
      updatePhotoDate(http, photo.id, replaceWallClock(photo.takenAt, wallClock)),
    'Date updated',
  );
}

export function useDeletePhoto({ zoneId, photoId }: PhotoParams, onDeleted: () => void): Mutation {
  const { outbox } = useAccount().sync;
  return useConfirmedDeletion({
    getConfirmation: () => ({
      title: 'Delete this photo?',
      message: "Its health scores go with it. This can't be undone.",
      confirmLabel: 'Delete',
    }),
    deleteRecord: () => outbox.deletePhoto(zoneId, photoId),
    successMessage: 'Photo deleted',
    onDeleted,
  });
}
