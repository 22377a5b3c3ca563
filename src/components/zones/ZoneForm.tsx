import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormPillField } from '@/components/ui/PillSelector';
import { FormTextField } from '@/components/ui/TextField';
import { toOptions, ZONE_TYPES } from '@/constants/labels';
import { useDiscardGuard } from '@/hooks/common/useDiscardGuard';
import { useDeleteZone, useSaveZone } from '@/hooks/zones/useZones';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Zone } from '@/types/api.generated';
import { zoneFormSchema, type ZoneFormInput } from '@/utils/formSchemas';
import { ZonePositionFields } from './ZonePositionFields';

export function ZoneForm({ zone }: { zone: Zone | undefined }): ReactElement {
  const navigation = useAppNavigation();
  const form = useForm({ resolver: zodResolver(zoneFormSchema), defaultValues: toFormInput(zone) });
  const allowExit = useDiscardGuard(form.formState.isDirty);
  const saveZone = useSaveZone(zone?.id);

  const submitForm = form.handleSubmit((fields) =>
    saveZone.mutate(fields, {
      onSuccess: () => {
        allowExit();
        navigation.goBack();
      },
    }),
  );

  function returnToZones(): void {
    allowExit();
    navigation.popToTop();
  }

  return (
    <ScrollScreen
      footer={
        <Button title="Save" isLoading={saveZone.isPending} onPress={() => void submitForm()} />
      }
    >
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          label="Name"
          placeholder="Vegetable bed"
          returnKeyType="done"
        />
        <FormPillField
          control={form.control}
          name="type"
          label="Type"
          options={toOptions(ZONE_TYPES)}
        />
      </Card>
      <ZonePositionFields form={form} />
      {zone && <DeleteZoneButton zone={zone} onDeleted={returnToZones} />}
    </ScrollScreen>
  );
}

function DeleteZoneButton({
  zone,
  onDeleted,
}: {
  zone: Zone;
  onDeleted: () => void;
}): ReactElement {
  const deleteZone = useDeleteZone(zone, onDeleted);
  return (
    <Button
      variant="destructive"
      icon="trash-can-outline"
      title="Delete zone"
      isLoading={deleteZone.isPending}
      onPress={deleteZone.mutate}
    />
  );
}

function toFormInput(zone: Zone | undefined): ZoneFormInput {
  return {
    name: zone?.name ?? '',
    type: zone?.type ?? 'garden',
    facingDeg: String(zone?.facingDeg ?? ''),
    lat: String(zone?.lat ?? ''),
    lon: String(zone?.lon ?? ''),
  };
}
