import type { PropsWithChildren, ReactElement } from 'react';
import { CroppedPhoto } from '@/components/photos/CroppedPhoto';
import { AppText, SecondaryText } from '@/components/ui/AppText';
import { IconBadge } from '@/components/ui/IconBadge';
import { Column, Row } from '@/components/ui/Layout';
import type { Plant } from '@/types/api.generated';

interface PlantNamesProps extends PropsWithChildren {
  name: string;
  scientificName?: string | null;
}

export function PlantNames({ name, scientificName, children }: PlantNamesProps): ReactElement {
  return (
    <Column fill gap="xs">
      <Column>
        <AppText variant="bodyStrong">{name}</AppText>
        {scientificName && scientificName !== name && (
          <SecondaryText variant="scientific">{scientificName}</SecondaryText>
        )}
      </Column>
      {children}
    </Column>
  );
}

export function PlantSummary({
  photo,
  ...props
}: PlantNamesProps & { photo?: Plant['latestPhoto'] }): ReactElement {
  return (
    <Row>
      {photo ? <CroppedPhoto photo={photo} /> : <IconBadge icon="sprout" size={64} />}
      <PlantNames {...props} />
    </Row>
  );
}
