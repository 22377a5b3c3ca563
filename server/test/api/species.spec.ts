import { beforeAll, describe, expect, it } from 'vitest';
import type { Species, SpeciesMatch } from '../../src/species/species.dto.js';
import { SpeciesService } from '../../src/species/species.service.js';
import type { TestClient } from '../support/test-client.js';
import { useTestServer } from '../support/use-test-server.js';

const server = useTestServer();
let client: TestClient;

beforeAll(async () => {
  client = await server.signIn();
});

function searchSpecies(query: string) {
  return client.listItems<SpeciesMatch>(`/species?query=${encodeURIComponent(query)}`);
}

describe('GET /species', () => {
  it.each([
    ['a typo', 'tomatoe', 'Solanum lycopersicum'],
    ['a typo', 'tomto', 'Solanum lycopersicum'],
    ['a typo', 'fuschia', 'Fuchsia'],
    ['a typo', 'Rosa galica', 'Rosa gallica'],
    ['a British name', 'courgette', 'Cucurbita pepo'],
    ['an American name', 'zucchini', 'Cucurbita pepo'],
    ['an old name', 'Rosmarinus officinalis', 'Salvia rosmarinus'],
    ['an old name', 'Aster novae-angliae', 'Symphyotrichum novae-angliae'],
    ['a current name', 'Salvia rosmarinus', 'Salvia rosmarinus'],
    ['a cultivar', 'Hoya carnosa Compacta', 'Hoya carnosa'],
    ['a cultivar', "Rosa 'Peace'", 'Rosa'],
    ['a cultivar', 'Rosa gallica Officinalis', 'Rosa gallica'],
    ['a cultivar', 'Tomato Gardeners Delight', 'Solanum lycopersicum'],
    ['a cultivar', 'Bramley apple', 'Malus domestica'],
    ['a plural', 'lilies', 'Lilium'],
    ['a plural', 'sweet peas', 'Lathyrus odoratus'],
    ['upper case', '  HOSTA ', 'Hosta'],
    ['a missing accent', 'jalapeno', 'Capsicum annuum'],
    ['an added accent', 'Aloë vera', 'Aloe vera'],
    ['a hybrid', 'Fragaria x ananassa', 'Fragaria × ananassa'],
    ['an unfinished word', 'tom', 'Solanum lycopersicum'],
    ['a wild plant', 'Amborella trichopoda', 'Amborella trichopoda'],
  ])('handles %s: %j finds %s first', async (_description, query, expectedName) => {
    const [firstMatch] = await searchSpecies(query);

    expect(firstMatch.scientificName).toBe(expectedName);
  });

  it('ranks garden species above the wild ones of their genus', async () => {
    const matches = await searchSpecies('Lavandula');

    expect(matches.slice(0, 3).map((match) => match.id)).toEqual([
      'lavandula',
      'lavandula-angustifolia',
      'lavandula-stoechas',
    ]);
  });

  it('reports the common name that matched', async () => {
    const [firstMatch] = await searchSpecies('kale');

    expect(firstMatch).toMatchObject({ displayName: 'Cabbage', matchedName: 'Kale' });
  });

  it('lists familiar plants for an empty query', async () => {
    const [firstMatch] = await searchSpecies('');

    expect(firstMatch.displayName).toBe('Tomato');
  });

  it.each(['%', '_', '\\', "'", '🌻', 'xyzzy'])('finds nothing for %j', async (query) => {
    expect(await searchSpecies(query)).toEqual([]);
  });

  it('continues from nextCursor without a gap or a repeat', async () => {
    const firstPage = await client.http.get('/species?query=oak&limit=3');

    const secondItems = await client.listItems(
      `/species?query=oak&limit=3&cursor=${firstPage.body.nextCursor}`,
    );

    expect([...firstPage.body.items, ...secondItems]).toEqual(
      await client.listItems('/species?query=oak&limit=6'),
    );
  });

  it('has no nextCursor on the last page', async () => {
    const response = await client.http.get('/species?query=zucchini');

    expect(response.body.nextCursor).toBeNull();
  });

  it.each([
    'query=a%00b',
    `query=${'a'.repeat(201)}`,
    'query=a&query=b',
    'cursor=-1',
    'cursor=99999999999999999999',
    'limit=0',
  ])('refuses ?%s', async (queryString) => {
    const response = await client.http.get(`/species?${queryString}`);

    expect(response.status).toBe(400);
  });
});

describe('GET /species/suggestions', () => {
  function listSuggestions(light: string, limit: number) {
    return client.listItems<Species>(`/species/suggestions?light=${light}&limit=${limit}`);
  }

  it.each([
    ['full', ['Tomato', 'Basil', 'Strawberry', 'Snapdragon']],
    ['part', ['Mint', 'Columbine', 'Snowdrop', 'Heuchera']],
    ['shade', ['Lily of the valley', 'Hosta', 'Ivy', 'Busy Lizzie']],
  ])(
    'starts the %s list with familiar plants of several categories',
    async (light, expectedNames) => {
      const suggestions = await listSuggestions(light, 4);

      expect(suggestions.map((species) => species.displayName)).toEqual(expectedNames);
    },
  );

  it('leaves out plants that do not tolerate the light', async () => {
    const suggestions = await listSuggestions('shade', 500);

    expect(suggestions.filter((species) => !species.toleratedLight?.includes('shade'))).toEqual([]);
  });

  it.each(['weed', 'houseplant', 'aquatic'])('suggests no %s', async (category) => {
    const suggestions = await listSuggestions('full', 500);

    expect(suggestions.map((species) => species.category)).not.toContain(category);
  });

  it.each(['', 'light=dark'])('refuses ?%s', async (queryString) => {
    const response = await client.http.get(`/species/suggestions?${queryString}`);

    expect(response.status).toBe(400);
  });
});

describe('GET /species/:id', () => {
  it('returns the names and traits', async () => {
    const response = await client.http.get('/species/ocimum-basilicum');

    expect(response.body).toMatchObject({
      displayName: 'Basil',
      family: 'Lamiaceae',
      lightNeed: 'full',
      frostHardy: false,
      lifeCycle: 'annual',
    });
  });

  it('returns null for unknown traits', async () => {
    const response = await client.http.get('/species/amborella-trichopoda');

    expect(response.body).toMatchObject({ traitRank: null, lightNeed: null, frostHardy: null });
  });

  it('answers 404 for an unknown ID', async () => {
    const response = await client.http.get('/species/unknown-id');

    expect(response.body).toMatchObject({ statusCode: 404, code: 'species_not_found' });
  });
});

describe('SpeciesService.findByScientificNames', () => {
  it.each([
    ['Rosa', 'rosa'],
    ['Lycopersicon esculentum', 'solanum-lycopersicum'],
    ['Malus ×domestica', 'malus-domestica'],
    ['Mentha × piperita', 'mentha-piperita'],
    ['Pinus contorta murrayana', 'pinus-contorta'],
    ['Hibiscus rosa-sinensis', 'hibiscus-rosa-sinensis'],
    ['Tomato', undefined],
  ])('resolves %s to %s', async (name, expectedId) => {
    const speciesByName = await server.app.get(SpeciesService).findByScientificNames([name]);

    expect(speciesByName.get(name)?.id).toBe(expectedId);
  });
});
