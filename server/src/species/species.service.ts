import { Injectable } from '@nestjs/common';
import { NotFoundError } from '../http/api-error.js';
import type { Page } from '../http/pagination.js';
import { normaliseName } from './normalise-name.js';
import { buildSearchTerms } from './search-ranking.js';
import type {
  OffsetPageRequest,
  Species,
  SpeciesMatch,
  SpeciesSearch,
  SuggestionRequest,
} from './species.dto.js';
import { SpeciesRepository, type RowRange } from './species.repository.js';

async function fetchPage<Item>(
  { cursor = 0, limit }: OffsetPageRequest,
  fetchRows: (range: RowRange) => Promise<Item[]>,
): Promise<Page<Item>> {
  const rows = await fetchRows({ offset: cursor, limit: limit + 1 });
  return {
    items: rows.slice(0, limit),
    nextCursor: rows.length > limit ? String(cursor + limit) : null,
  };
}

/** Normalises the genus and epithet, so that a subspecies or variety resolves to its species. */
function normaliseBinomial(scientificName: string): string {
  const words = scientificName
    .split(/\s+/)
    .map(normaliseName)
    .filter((word) => word !== '');
  return words.slice(0, 2).join(' ');
}

@Injectable()
export class SpeciesService {
  constructor(private readonly speciesRepository: SpeciesRepository) {}

  findSpecies(speciesId: string): Promise<Species | undefined> {
    return this.speciesRepository.findSpecies(speciesId);
  }

  async getSpecies(speciesId: string): Promise<Species> {
    const species = await this.findSpecies(speciesId);
    if (!species) throw new NotFoundError('species', speciesId);
    return species;
  }

  /** Resolves scientific names and synonyms. The keys are the given names; unknown ones are absent. */
  async findByScientificNames(names: readonly string[]): Promise<Map<string, Species>> {
    const matches = await this.speciesRepository.listByScientificNames(
      names.map(normaliseBinomial),
    );
    const speciesByName = new Map(matches.map((match) => [match.name, match.species]));
    return new Map(
      names.flatMap((name) => {
        const species = speciesByName.get(normaliseBinomial(name));
        return species ? [[name, species]] : [];
      }),
    );
  }

  searchSpecies(search: SpeciesSearch): Promise<Page<SpeciesMatch>> {
    return fetchPage(search, (range) => this.listMatches(search.query, range));
  }

  suggestSpecies(request: SuggestionRequest): Promise<Page<Species>> {
    return fetchPage(request, (range) =>
      this.speciesRepository.listGardenSpecies(request.light, range),
    );
  }

  private async listMatches(query: string, range: RowRange): Promise<SpeciesMatch[]> {
    if (query === '') {
      const gardenSpecies = await this.speciesRepository.listGardenSpecies(undefined, range);
      return gardenSpecies.map((species) => ({ ...species, matchedName: species.displayName }));
    }
    const terms = buildSearchTerms(query);
    if (terms.text === '') return [];
    const matches = await this.speciesRepository.searchNames(terms, range);
    return matches.map(({ name, species }) => ({
      ...species,
      matchedName:
        species.commonNames.find((commonName) => normaliseName(commonName) === name) ??
        species.displayName,
    }));
  }
}
