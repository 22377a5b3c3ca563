import { useState, type ReactElement } from 'react';
import { EmptyState } from '@/components/common/EmptyState';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { CroppedPhoto } from '@/components/photos/CroppedPhoto';
import { AppText, SecondaryText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Touchable } from '@/components/ui/Touchable';
import { useCanvasSize } from '@/hooks/common/useCanvasSize';
import { usePhoto } from '@/hooks/photos/usePhoto';
import { useTaggablePlants, type ListedPlant } from '@/hooks/plants/useListedPlants';
import { useRecordPlant, type PlantChoice } from '@/hooks/plants/usePlants';
import type { PlantTag } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useFinishTagging } from '@/navigation/useFinishTagging';
import type { Candidate, Identification } from '@/types/api.generated';
import { formatPercent } from '@/utils/formatting';
import { ExistingPlantList } from './ExistingPlantList';
import { PlantNames } from './PlantSummary';

const PREVIEW_ASPECT_RATIO = 16 / 9;

export function IdentificationResult({
  zoneId,
  identification,
}: {
  zoneId: string;
  identification: Identification;
}): ReactElement {
  const { id, photoId, box, candidates } = identification;
  const navigation = useAppNavigation();
  const canvas = useCanvasSize(PREVIEW_ASPECT_RATIO);
  const photo = usePhoto({ zoneId, photoId }).data;
  const zonePlants = useTaggablePlants(zoneId);
  const recordPlant = useRecordPlant(zoneId);
  const finishTagging = useFinishTagging();
  const [ambiguousIndex, setAmbiguousIndex] = useState<number | null>(null);

  function createTag(chosenIndex: number | null): PlantTag {
    return { photoId, box, identification: { id, chosenIndex } };
  }

  function listSameSpecies(index: number): ListedPlant[] {
    return zonePlants.filter(({ speciesId }) => speciesId === candidates[index].speciesId);
  }

  function recordChoice(index: number, existingPlant?: PlantChoice): void {
    const choice = existingPlant ?? {
      speciesId: candidates[index].speciesId,
      commonName: candidates[index].name,
    };
    setAmbiguousIndex(null);
    if (!recordPlant.isPending)
      recordPlant.mutate({ choice, tag: createTag(index) }, { onSuccess: finishTagging });
  }

  return (
    <ScrollScreen
      footer={
        <Button
          variant="secondary"
          icon="magnify"
          title={candidates.length > 0 ? 'None of these' : 'Search by name'}
          onPress={() => navigation.navigate('ChoosePlant', { zoneId, tag: createTag(null) })}
        />
      }
    >
      {photo && <CroppedPhoto photo={{ ...photo, box }} canvas={canvas} size="full" />}
      {candidates.map((candidate, index) => (
        <CandidateCard
          key={candidate.scientificName}
          candidate={candidate}
          onPress={() =>
            listSameSpecies(index).length > 0 ? setAmbiguousIndex(index) : recordChoice(index)
          }
        />
      ))}
      {candidates.length > 0 ? (
        <SecondaryText>
          Yardlapse recognises common garden plants and can be wrong. Never eat a plant because of a
          match.
        </SecondaryText>
      ) : (
        <EmptyState
          icon="image-search-outline"
          tone="neutral"
          title="Not recognised — try a closer photo"
          message="Fill the box with one plant's leaves or flowers. Less common plants can be found by name."
        />
      )}
      {ambiguousIndex !== null && (
        <BottomSheet title="Is it one you already follow?" onClose={() => setAmbiguousIndex(null)}>
          <ExistingPlantList
            plants={listSameSpecies(ambiguousIndex)}
            onSelect={(choice) => recordChoice(ambiguousIndex, choice)}
          />
          <Button
            icon="plus"
            title="Add as a new plant"
            onPress={() => recordChoice(ambiguousIndex)}
          />
        </BottomSheet>
      )}
    </ScrollScreen>
  );
}

function CandidateCard({
  candidate,
  onPress,
}: {
  candidate: Candidate;
  onPress: () => void;
}): ReactElement {
  const percent = formatPercent(candidate.confidence);
  return (
    <Touchable label={`${candidate.name}, ${percent} match`} onPress={onPress}>
      <Card>
        <Row gap="sm">
          <PlantNames name={candidate.name} scientificName={candidate.scientificName} />
          <AppText variant="heading" color="primary">
            {percent}
          </AppText>
          <Icon name="chevron-right" />
        </Row>
        <ProgressBar label="Confidence" fraction={candidate.confidence} />
      </Card>
    </Touchable>
  );
}
