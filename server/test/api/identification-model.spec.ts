import { copyFile, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import { AppConfig } from '../../src/config/app-config.js';
import { decodeBox } from '../../src/plant-model/box-pixels.js';
import { readModelFiles } from '../../src/plant-model/model-files.js';
import { PlantClassifier } from '../../src/plant-model/plant-classifier.js';
import { SpeciesService } from '../../src/species/species.service.js';
import { uploadAndIdentify } from '../support/identify-photo.js';
import { createTestJpeg } from '../support/test-images.js';
import { WHOLE_PHOTO_BOX } from '../support/test-plants.js';
import type { TestServer } from '../support/test-server.js';
import { useTestServer } from '../support/use-test-server.js';

const server = useTestServer();

function readBundledModelFiles() {
  return readModelFiles(server.app.get(AppConfig).plantModelDirectory);
}

async function classifyBlankImage({ app }: TestServer) {
  return app
    .get(PlantClassifier)
    .classifyImage(await decodeBox(await createTestJpeg(), WHOLE_PHOTO_BOX));
}

describe('the bundled model', () => {
  it('predicts 211 plant classes', async () => {
    const { predictions } = await classifyBlankImage(server);

    expect(predictions).toHaveLength(211);
  });

  it('gives leaf condition as a probability', async () => {
    const { healthyProbability } = await classifyBlankImage(server);

    expect(healthyProbability).toSatisfy((value: number) => value >= 0 && value <= 1);
  });

  it('has a catalogue entry for every class', async () => {
    const { labels } = await readBundledModelFiles();

    const speciesByName = await server.app.get(SpeciesService).findByScientificNames(labels);

    expect(labels.filter((label) => !speciesByName.has(label))).toEqual([]);
  });

  it.each([
    ['a plain green photo', () => createTestJpeg(), WHOLE_PHOTO_BOX],
    ['a one-pixel box', () => createTestJpeg(), { x: 0.5, y: 0.5, width: 1e-9, height: 1e-9 }],
    ['a box one pixel high', () => createTestJpeg(), { x: 0, y: 0.5, width: 1, height: 1e-9 }],
    [
      'a single-channel JPEG',
      async () =>
        sharp(await createTestJpeg())
          .toColourspace('b-w')
          .toBuffer(),
      WHOLE_PHOTO_BOX,
    ],
  ])('recognises nothing in %s', async (_description, createFile, box) => {
    const client = await server.signIn();
    const upload = { zoneId: (await client.createZone()).id, file: await createFile() };

    expect(await uploadAndIdentify(client, upload, box)).toEqual([]);
  });
});

describe('PLANT_MODEL_DIRECTORY', () => {
  let modelDirectory: string;
  const customServer = useTestServer(async () => {
    const { modelPath, labels } = await readBundledModelFiles();
    modelDirectory = await mkdtemp(path.join(tmpdir(), 'yardlapse-model-'));
    await copyFile(modelPath, path.join(modelDirectory, 'plant-model.onnx'));
    await writeFile(
      path.join(modelDirectory, 'labels.txt'),
      'Urtica dioica\n'.repeat(labels.length),
    );
    return { environment: { PLANT_MODEL_DIRECTORY: modelDirectory } };
  });
  afterAll(() => rm(modelDirectory, { recursive: true }));

  it('selects the model', async () => {
    const { predictions } = await classifyBlankImage(customServer);

    expect(predictions[0].scientificName).toBe('Urtica dioica');
  });
});
