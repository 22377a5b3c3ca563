import { formatDistanceStrict } from 'date-fns';
import { useRef, useState, type ReactElement } from 'react';
import type { View } from 'react-native';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { SecondaryText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/ListRow';
import { useComparisonAlignment, useSaveComparison } from '@/hooks/artefacts/useComparison';
import { useCanvasSize } from '@/hooks/common/useCanvasSize';
import { useMediaUri } from '@/hooks/photos/useMediaUri';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ComparisonAlignment } from '@/types/api.generated';
import { getAspectRatio, placeAroundBox, WHOLE_PHOTO_BOX } from '@/utils/geometry';
import { PhotoPickerRow } from './PhotoPickerRow';
import { SplitView, type ComparedPhoto } from './SplitView';

interface ComparisonEditorProps {
  zoneId: string;
  earliest: ComparedPhoto;
  latest: ComparedPhoto;
}

export function ComparisonEditor({
  zoneId,
  earliest,
  latest,
}: ComparisonEditorProps): ReactElement {
  const navigation = useAppNavigation();
  const pictureRef = useRef<View>(null);
  const [choice, setChoice] = useState<{ before: ComparedPhoto; after: ComparedPhoto }>();
  const [isSteady, setIsSteady] = useState(true);
  const { before, after } = choice ?? { before: earliest, after: latest };
  const pair = { beforePhotoId: before.id, afterPhotoId: after.id };

  const alignmentQuery = useComparisonAlignment(pair);
  const layout = (isSteady && alignmentQuery.data) || placeUnaligned(before, after);
  const canvas = useCanvasSize(layout.aspectRatio);
  const beforeUri = useMediaUri({ kind: 'photo', id: before.id, size: 'full' }).data;
  const afterUri = useMediaUri({ kind: 'photo', id: after.id, size: 'full' }).data;
  const saveComparison = useSaveComparison(pair, pictureRef);

  function savePicture(): void {
    saveComparison.mutate(undefined, {
      onSuccess: (artefact) => navigation.replace('ArtefactDetail', { artefact }),
    });
  }

  return (
    <ScrollScreen
      footer={
        <Button
          icon="download-outline"
          title="Save comparison"
          isDisabled={!beforeUri || !afterUri || alignmentQuery.isLoading}
          isLoading={saveComparison.isPending}
          onPress={savePicture}
        />
      }
    >
      <SplitView
        before={{ photo: before, placement: layout.before }}
        after={{ photo: after, placement: layout.after }}
        canvas={canvas}
        pictureRef={pictureRef}
      />
      <SecondaryText>
        {formatDistanceStrict(new Date(before.takenAt), new Date(after.takenAt))} apart. Drag the
        line to compare.
      </SecondaryText>
      <Card>
        <PhotoPickerRow
          title="Before"
          zoneId={zoneId}
          photo={before}
          excludedPhotoId={after.id}
          onChange={(photo) => setChoice({ before: photo, after })}
        />
        <PhotoPickerRow
          title="After"
          zoneId={zoneId}
          photo={after}
          excludedPhotoId={before.id}
          onChange={(photo) => setChoice({ before, after: photo })}
        />
        <SwitchRow
          title="Steady the picture"
          description={
            alignmentQuery.data?.isAligned === false
              ? "These two don't show the same view"
              : 'Lines the two photos up'
          }
          value={isSteady}
          onChange={setIsSteady}
        />
      </Card>
    </ScrollScreen>
  );
}

function placeUnaligned(before: ComparedPhoto, after: ComparedPhoto): ComparisonAlignment {
  const aspectRatio = getAspectRatio(after);
  return {
    isAligned: false,
    aspectRatio,
    before: placeAroundBox(before, WHOLE_PHOTO_BOX, aspectRatio),
    after: placeAroundBox(after, WHOLE_PHOTO_BOX, aspectRatio),
  };
}
