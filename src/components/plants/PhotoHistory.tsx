import type { ReactElement } from 'react';
import { InlineQueryView } from '@/components/common/QueryView';
import { ShowMoreButton } from '@/components/common/ShowMoreButton';
import { CroppedPhoto } from '@/components/photos/CroppedPhoto';
import { AppText, SecondaryText } from '@/components/ui/AppText';
import { SectionCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { Timeline } from '@/components/ui/Timeline';
import { Touchable } from '@/components/ui/Touchable';
import { usePlantPhotos } from '@/hooks/plants/usePlants';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Plant, PlantPhoto, UnscoredReason } from '@/types/api.generated';
import { formatDate } from '@/utils/dates';
import { presentScore } from './PlantChips';

const UNSCORED_REASONS: Record<UnscoredReason, string> = {
  photo_too_dark: 'No score: the photo is too dark.',
  photo_has_no_colour: 'No score: the photo has no colour.',
  box_too_small: 'No score: the plant is too small in this photo.',
  no_foliage: 'No score: no leaves were found.',
  plant_not_active: 'No score: the plant was dormant or archived.',
};

export function PhotoHistory({ plant }: { plant: Plant }): ReactElement {
  const photosQuery = usePlantPhotos(plant.id);
  return (
    <SectionCard title="Photo history">
      <InlineQueryView query={photosQuery}>
        {(photos) =>
          photos.length === 0 ? (
            <SecondaryText>
              Take a new photo, or tag this plant in one of the zone’s photos.
            </SecondaryText>
          ) : (
            <Timeline>
              {photos.map((photo) => (
                <HistoryEntry key={photo.id} photo={photo} />
              ))}
            </Timeline>
          )
        }
      </InlineQueryView>
      <ShowMoreButton pagination={photosQuery} />
    </SectionCard>
  );
}

function HistoryEntry({ photo }: { photo: PlantPhoto }): ReactElement {
  const navigation = useAppNavigation();
  const score = photo.score && presentScore(photo.score);
  const note = photo.unscoredReason ? UNSCORED_REASONS[photo.unscoredReason] : 'Not scored yet.';
  return (
    <Touchable
      label={`Photo from ${formatDate(photo.takenAt)}, ${score?.label ?? note}`}
      onPress={() => navigation.push('PhotoDetail', { zoneId: photo.zoneId, photoId: photo.id })}
    >
      <Row>
        <CroppedPhoto photo={photo} />
        <Column fill gap="xs">
          <AppText variant="bodyStrong">{formatDate(photo.takenAt)}</AppText>
          {score ? (
            <Row>
              <Chip {...score} />
            </Row>
          ) : (
            <SecondaryText>{note}</SecondaryText>
          )}
        </Column>
      </Row>
    </Touchable>
  );
}
