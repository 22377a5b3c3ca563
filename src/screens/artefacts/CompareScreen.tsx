import type { ReactElement } from 'react';
import { ComparisonEditor } from '@/components/artefacts/ComparisonEditor';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryView } from '@/components/common/QueryView';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { SyncStatus } from '@/components/sync/SyncStatus';
import { useEarliestPhoto } from '@/hooks/artefacts/useComparison';
import { useZonePhotos } from '@/hooks/photos/useZonePhotos';
import type { ScreenProps } from '@/navigation/types';

export function CompareScreen({ route }: ScreenProps<'Compare'>): ReactElement {
  const { zoneId } = route.params;
  const earliestQuery = useEarliestPhoto(zoneId);
  const latest = useZonePhotos(zoneId).data?.find(({ uploadState }) => uploadState === 'done');
  return (
    <QueryView query={earliestQuery} skeletonHeight={240}>
      {(earliest) =>
        earliest && latest && earliest.id !== latest.id ? (
          <ComparisonEditor zoneId={zoneId} earliest={earliest} latest={latest} />
        ) : (
          <ScrollScreen>
            <SyncStatus />
            <EmptyState
              icon="compare"
              title="A comparison needs two photos"
              message="Add another photo of this zone to see how it has changed."
            />
          </ScrollScreen>
        )
      }
    </QueryView>
  );
}
