import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  species,
  speciesCatalogueVersion,
  speciesNames,
} from '../../src/database/schema/species.js';
import { useTestServer } from '../support/use-test-server.js';

const server = useTestServer();

async function getSpecies(speciesId: string) {
  const client = await server.signIn();
  return (await client.http.get(`/species/${speciesId}`)).body;
}

describe('a start with the current catalogue loaded', () => {
  it('does not rewrite the rows', async () => {
    await server.database
      .update(species)
      .set({ displayName: 'Unchanged' })
      .where(eq(species.id, 'hosta'));

    await server.restart();

    expect(await getSpecies('hosta')).toMatchObject({ displayName: 'Unchanged' });
  });
});

describe('two replicas that start together on an older catalogue', () => {
  beforeAll(async () => {
    const { database } = server;
    await database.update(speciesCatalogueVersion).set({ version: 'previous' });
    await database.update(species).set({ frostHardy: false }).where(eq(species.id, 'rosa'));
    await database.insert(species).values({
      id: 'xyzzy',
      rank: 'genus',
      scientificName: 'Xyzzy',
      displayName: 'Xyzzy',
      family: 'Rosaceae',
      commonNames: [],
      synonyms: [],
    });
    await database
      .insert(speciesNames)
      .values({ speciesId: 'xyzzy', name: 'xyzzy', isScientific: true, weight: 0 });

    const replicas = await Promise.all([server.startReplica(), server.startReplica()]);
    await Promise.all(replicas.map((replica) => replica.close()));
  });

  it('update a changed row under its existing ID', async () => {
    expect(await getSpecies('rosa')).toMatchObject({ frostHardy: true });
  });

  it('load each name once', async () => {
    expect(await server.database.$count(speciesNames, eq(speciesNames.name, 'courgette'))).toBe(1);
  });

  it('keep a species that has left the catalogue', async () => {
    expect(await getSpecies('xyzzy')).toMatchObject({ scientificName: 'Xyzzy' });
  });

  it('remove that species from search', async () => {
    const client = await server.signIn();

    expect(await client.listItems('/species?query=xyzzy')).toEqual([]);
  });
});
