import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';
import { SecondaryText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SectionCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { FormTextField } from '@/components/ui/TextField';
import { useServices } from '@/contexts/ServicesContext';
import type { ZoneFormInput, ZoneFormOutput } from '@/utils/formSchemas';

/** About 10 m. */
const COORDINATE_DECIMALS = 4;
/** iOS's number pads have no minus sign. */
const SIGNED_NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
const AS_USER_EDIT = { shouldDirty: true };

export function ZonePositionFields({
  form,
}: {
  form: UseFormReturn<ZoneFormInput, unknown, ZoneFormOutput>;
}): ReactElement {
  const { location } = useServices();
  const readPosition = useMutation({
    mutationFn: () => location.getPosition(),
    onSuccess: ({ lat, lon }) => {
      form.setValue('lat', lat.toFixed(COORDINATE_DECIMALS), AS_USER_EDIT);
      form.setValue('lon', lon.toFixed(COORDINATE_DECIMALS), AS_USER_EDIT);
      form.clearErrors(['lat', 'lon']);
    },
  });
  const readHeading = useMutation({
    mutationFn: () => location.getHeadingDeg(),
    onSuccess: (headingDeg) => {
      form.setValue('facingDeg', String(headingDeg), AS_USER_EDIT);
      form.clearErrors('facingDeg');
    },
  });

  return (
    <>
      <SectionCard title="Location" accessory={<SecondaryText>Optional</SecondaryText>}>
        <SecondaryText>
          Gives you accurate sun hours, seasons, and frost and heat alerts.
        </SecondaryText>
        <Button
          isCompact
          variant="secondary"
          icon="crosshairs-gps"
          title="Use my location"
          isLoading={readPosition.isPending}
          onPress={readPosition.mutate}
        />
        <Row style={styles.coordinates}>
          <Column fill>
            <FormTextField
              control={form.control}
              name="lat"
              label="Latitude"
              keyboardType={SIGNED_NUMBER_KEYBOARD}
            />
          </Column>
          <Column fill>
            <FormTextField
              control={form.control}
              name="lon"
              label="Longitude"
              keyboardType={SIGNED_NUMBER_KEYBOARD}
            />
          </Column>
        </Row>
      </SectionCard>
      <SectionCard title="Direction" accessory={<SecondaryText>Optional</SecondaryText>}>
        <FormTextField
          control={form.control}
          name="facingDeg"
          label="Facing, in degrees"
          hint="0 is north, 90 east, 180 south and 270 west."
          inputMode="numeric"
        />
        <Button
          isCompact
          variant="secondary"
          icon="compass-outline"
          title="Use the compass"
          isLoading={readHeading.isPending}
          onPress={readHeading.mutate}
        />
      </SectionCard>
    </>
  );
}

const styles = StyleSheet.create({ coordinates: { alignItems: 'flex-start' } });
