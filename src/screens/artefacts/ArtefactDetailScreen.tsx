import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { InlineQueryView } from '@/components/common/QueryView';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { MediaImage } from '@/components/photos/MediaImage';
import { PhotoCanvas } from '@/components/photos/PhotoCanvas';
import { SecondaryText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SectionCard } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/ListRow';
import {
  useDeleteArtefact,
  useSaveToLibrary,
  useShareArtefact,
} from '@/hooks/artefacts/useArtefacts';
import { useCanvasSize } from '@/hooks/common/useCanvasSize';
import { useMediaUri } from '@/hooks/photos/useMediaUri';
import type { ScreenProps } from '@/navigation/types';
import { formatDateRange } from '@/utils/dates';
import { formatSeconds } from '@/utils/formatting';
import { getAspectRatio } from '@/utils/geometry';

export function ArtefactDetailScreen({
  navigation,
  route,
}: ScreenProps<'ArtefactDetail'>): ReactElement {
  const { artefact } = route.params;
  const { id, kind, durationSeconds } = artefact;
  const canvas = useCanvasSize(getAspectRatio(artefact));
  const uriQuery = useMediaUri({ kind, id, size: 'full' });
  const shareArtefact = useShareArtefact();
  const saveToLibrary = useSaveToLibrary();
  const deleteArtefact = useDeleteArtefact(artefact, () => navigation.goBack());
  return (
    <ScrollScreen
      footer={
        <Button
          icon="share-variant"
          title="Share"
          isLoading={shareArtefact.isPending}
          onPress={() => shareArtefact.mutate(artefact)}
        />
      }
    >
      <InlineQueryView query={uriQuery} skeletonHeight={canvas.height}>
        {(uri) => (
          <PhotoCanvas size={canvas}>
            {kind === 'timelapse' ? (
              <LoopingVideo uri={uri} />
            ) : (
              <MediaImage kind={kind} id={id} size="full" style={styles.media} />
            )}
          </PhotoCanvas>
        )}
      </InlineQueryView>
      <SectionCard title={formatDateRange(artefact.fromDate, artefact.toDate)}>
        {durationSeconds !== null && (
          <SecondaryText>{formatSeconds(durationSeconds)}</SecondaryText>
        )}
        <LinkRow
          icon="download-outline"
          title="Save to library"
          isLoading={saveToLibrary.isPending}
          onPress={() => saveToLibrary.mutate(artefact)}
        />
        <LinkRow
          isDestructive
          icon="trash-can-outline"
          title="Delete"
          isLoading={deleteArtefact.isPending}
          onPress={deleteArtefact.mutate}
        />
      </SectionCard>
    </ScrollScreen>
  );
}

function LoopingVideo({ uri }: { uri: string }): ReactElement {
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.loop = true;
    // A muted player does not interrupt the user's music.
    newPlayer.muted = true;
  });
  useEffect(() => player.play(), [player]);
  return <VideoView player={player} playsInline style={styles.media} />;
}

const styles = StyleSheet.create({ media: { width: '100%', height: '100%' } });
