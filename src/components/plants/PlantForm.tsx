import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { SecondaryText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, SectionCard } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/ListRow';
import { FormPillField } from '@/components/ui/PillSelector';
import { FormTextField } from '@/components/ui/TextField';
import { ZonePickerRow } from '@/components/zones/ZonePickerRow';
import { LIGHT_CATEGORIES, PLANT_STATUSES, toOptions, WATER_NEEDS } from '@/constants/labels';
import { useDiscardGuard } from '@/hooks/common/useDiscardGuard';
import { useDeletePlant, useUpdatePlant, type SpeciesChoice } from '@/hooks/plants/usePlants';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Plant } from '@/types/api.generated';
import { plantFormSchema, type PlantFormInput } from '@/utils/formSchemas';
import { SpeciesSearch } from './SpeciesSearch';

const USUAL_OPTION = { value: null, label: 'Usual' };
const HARDINESS_OPTIONS = [
  USUAL_OPTION,
  { value: true, label: 'Hardy' },
  { value: false, label: 'Tender' },
];

export function PlantForm({ plant }: { plant: Plant }): ReactElement {
  const navigation = useAppNavigation();
  const [isSearching, setIsSearching] = useState(false);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(plantFormSchema),
    defaultValues: toFormInput(plant),
  });
  const [commonName, zoneId] = useWatch({ control, name: ['commonName', 'zoneId'] });
  const allowExit = useDiscardGuard(formState.isDirty);
  const updatePlant = useUpdatePlant(plant.id);

  function closeScreens(screenCount: number): void {
    allowExit();
    navigation.pop(screenCount);
  }

  // Closes the plant's detail screen too.
  const deletePlant = useDeletePlant(plant, () => closeScreens(2));
  const submitForm = handleSubmit((changes) =>
    updatePlant.mutate(changes, { onSuccess: () => closeScreens(1) }),
  );

  function changeSpecies(choice: SpeciesChoice): void {
    setValue('speciesId', choice.speciesId, { shouldDirty: true });
    setValue('commonName', choice.commonName, { shouldDirty: true });
    setIsSearching(false);
  }

  if (isSearching) {
    return (
      <ScrollScreen
        key="search"
        footer={
          <Button
            variant="secondary"
            title={`Keep ${commonName}`}
            onPress={() => setIsSearching(false)}
          />
        }
      >
        <SpeciesSearch onSelect={changeSpecies} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      footer={
        <Button title="Save" isLoading={updatePlant.isPending} onPress={() => void submitForm()} />
      }
    >
      <Card>
        <FormTextField
          control={control}
          name="nickname"
          label="Nickname"
          placeholder={commonName}
          returnKeyType="done"
        />
        <LinkRow
          icon="leaf"
          title="Species"
          description={commonName}
          onPress={() => setIsSearching(true)}
        />
        <ZonePickerRow
          zoneId={zoneId}
          onChange={(value) => setValue('zoneId', value, { shouldDirty: true })}
        />
        <FormTextField control={control} name="notes" label="Notes" multiline />
      </Card>
      <Card>
        <FormPillField
          control={control}
          name="status"
          label="Status"
          options={toOptions(PLANT_STATUSES)}
        />
        <SecondaryText>
          Dormant and archived plants keep their history, but get no scores, health alerts or tasks.
        </SecondaryText>
      </Card>
      <SectionCard title="Needs">
        <SecondaryText>“Usual” follows the species. Change it if yours is different.</SecondaryText>
        <FormPillField
          control={control}
          name="lightNeed"
          label="Light"
          options={[USUAL_OPTION, ...toOptions(LIGHT_CATEGORIES)]}
        />
        <FormPillField
          control={control}
          name="waterNeed"
          label="Water"
          options={[USUAL_OPTION, ...toOptions(WATER_NEEDS)]}
        />
        <FormPillField
          control={control}
          name="frostHardy"
          label="Frost"
          options={HARDINESS_OPTIONS}
        />
      </SectionCard>
      <Button
        variant="destructive"
        icon="trash-can-outline"
        title="Delete plant"
        isLoading={deletePlant.isPending}
        onPress={deletePlant.mutate}
      />
    </ScrollScreen>
  );
}

function toFormInput({
  nickname,
  notes,
  speciesId,
  commonName,
  zoneId,
  status,
  overrides,
}: Plant): PlantFormInput {
  return {
    nickname: nickname ?? '',
    notes: notes ?? '',
    speciesId,
    commonName,
    zoneId,
    status,
    ...overrides,
  };
}
