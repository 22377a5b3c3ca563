import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { useAccount } from '@/contexts/AccountContext';
import { useIsOnline } from '@/contexts/NetworkContext';
import { queryKeys } from '@/service/account/queryKeys';
import { searchSpecies, suggestSpecies, type LightCategory } from '@/service/api/species.service';
import type { Species, SpeciesMatch } from '@/types/api.generated';

const SEARCH_DEBOUNCE_MS = 200;

export function useSpeciesSearch(searchText: string): UseQueryResult<SpeciesMatch[]> {
  const { http } = useAccount();
  const [debouncedText] = useDebounce(searchText, SEARCH_DEBOUNCE_MS);
  return useQuery({
    queryKey: queryKeys.speciesSearch(debouncedText),
    queryFn: () => searchSpecies(http, debouncedText),
    // Offline, the previous matches would pass for this search's.
    placeholderData: useIsOnline() ? keepPreviousData : undefined,
    gcTime: 0,
  });
}

export function useSpeciesSuggestions(light: LightCategory): UseQueryResult<Species[]> {
  const { http } = useAccount();
  return useQuery({
    queryKey: queryKeys.speciesSuggestions(light),
    queryFn: () => suggestSpecies(http, light),
  });
}
