import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { ShowMoreButton } from '@/components/common/ShowMoreButton';
import { MediaImage } from '@/components/photos/MediaImage';
import { PhotoCanvas } from '@/components/photos/PhotoCanvas';
import { AppText, SecondaryText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { ARTEFACT_KINDS } from '@/constants/labels';
import { spacing } from '@/constants/theme';
import { useArtefacts } from '@/hooks/artefacts/useArtefacts';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Artefact } from '@/types/api.generated';
import { formatDateRange } from '@/utils/dates';

const TILE_SIZE = { width: 156, height: 96 };

export function ArtefactStrip({ zoneId }: { zoneId: string }): ReactElement | null {
  const artefactsQuery = useArtefacts(zoneId);
  if (!artefactsQuery.data?.length) return null;
  return (
    <Column gap="sm">
      <AppText variant="bodyStrong" role="heading">
        Timelapses and comparisons
      </AppText>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={artefactsQuery.data}
        renderItem={({ item }) => <ArtefactTile artefact={item} />}
        contentContainerStyle={styles.strip}
        ListFooterComponent={<ShowMoreButton pagination={artefactsQuery} />}
      />
    </Column>
  );
}

function ArtefactTile({ artefact }: { artefact: Artefact }): ReactElement {
  const navigation = useAppNavigation();
  const presentation = ARTEFACT_KINDS[artefact.kind];
  const dateRange = formatDateRange(artefact.fromDate, artefact.toDate);
  return (
    <Touchable
      label={`${presentation.label}, ${dateRange}`}
      onPress={() => navigation.navigate('ArtefactDetail', { artefact })}
      style={styles.tile}
    >
      <PhotoCanvas size={TILE_SIZE} style={styles.picture}>
        <MediaImage
          kind={artefact.kind}
          id={artefact.id}
          size="thumbnail"
          style={StyleSheet.absoluteFill}
        />
        <Chip {...presentation} tone="overlay" />
      </PhotoCanvas>
      <SecondaryText variant="caption">{dateRange}</SecondaryText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.sm },
  tile: { width: TILE_SIZE.width, justifyContent: 'flex-start', gap: spacing.xs },
  picture: { alignItems: 'flex-start', justifyContent: 'flex-end', padding: spacing.xs },
});
