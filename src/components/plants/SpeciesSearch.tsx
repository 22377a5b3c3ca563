import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { InlineQueryView } from '@/components/common/QueryView';
import { SecondaryText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, SectionCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import type { SpeciesChoice } from '@/hooks/plants/usePlants';
import { useSpeciesSearch } from '@/hooks/plants/useSpecies';
import { MAX_PLANT_NAME_LENGTH } from '@/utils/formSchemas';
import { PlantNames } from './PlantSummary';

/** `children` appear between the field and the results until the user types. */
export function SpeciesSearch({
  onSelect,
  children,
}: PropsWithChildren<{ onSelect: (choice: SpeciesChoice) => void }>): ReactElement {
  const [text, setText] = useState('');
  const searchText = text.trim();
  const searchQuery = useSpeciesSearch(searchText);
  return (
    <>
      <Card>
        <TextField
          label="Plant name"
          placeholder="Common or scientific name"
          value={text}
          onChangeText={setText}
          maxLength={MAX_PLANT_NAME_LENGTH}
          autoCorrect={false}
          returnKeyType="search"
        />
        {searchText !== '' && (
          <Button
            isCompact
            variant="plain"
            icon="pencil-outline"
            title={`Just call it “${searchText}”`}
            onPress={() => onSelect({ speciesId: null, commonName: searchText })}
          />
        )}
      </Card>
      {searchText === '' && children}
      <SectionCard title={searchText === '' ? 'Popular plants' : 'Matches'}>
        <InlineQueryView query={searchQuery}>
          {(matches) =>
            matches.map(({ id, matchedName, scientificName }) => (
              <Touchable
                key={id}
                label={`${matchedName}, ${scientificName}`}
                onPress={() => onSelect({ speciesId: id, commonName: matchedName })}
              >
                <Row>
                  <PlantNames name={matchedName} scientificName={scientificName} />
                  <Icon name="chevron-right" />
                </Row>
              </Touchable>
            ))
          }
        </InlineQueryView>
        {searchQuery.data?.length === 0 && (
          <SecondaryText>
            Nothing matches. Check the spelling, or use your own name for it.
          </SecondaryText>
        )}
      </SectionCard>
    </>
  );
}
