import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { renderScene, SCENE_LAYOUTS } from '../../dev/scene/index.js';
import { LEAF_TINTS, recolourLeaves } from '../support/photo-variants.js';
import { createGarden, uploadScoredPhoto, uploadTaggedPhoto } from '../support/test-plants.js';
import { useTestServer } from '../support/use-test-server.js';

const server = useTestServer();

const vegetableGarden = await renderScene({
  layout: SCENE_LAYOUTS.vegetableGarden,
  takenAt: new Date('2026-07-25T11:00:00Z'),
  location: { lat: 51.5, lon: 0 },
});
const box = { x: 0.25, y: 0.3, width: 0.5, height: 0.5 };

describe('POST /scores with the bundled model', () => {
  it('finds good colour in green plants among soil and a wooden fence', async () => {
    const { client, plant } = await createGarden(server);

    const { levels } = await uploadScoredPhoto(client, plant, { file: vegetableGarden, box });

    expect(levels.colour).toBe('good');
  });

  it('rates the same plants critical when their leaves are brown', async () => {
    const { client, plant } = await createGarden(server);
    const file = await recolourLeaves(vegetableGarden, LEAF_TINTS.brown);

    const { band } = await uploadScoredPhoto(client, plant, { file, box });

    expect(band).toBe('critical');
  });

  it.each([
    ['photo_too_dark', sharp(vegetableGarden).linear(0.15)],
    ['photo_has_no_colour', sharp(vegetableGarden).greyscale()],
  ])('answers 422 %s', async (code, image) => {
    const { client, plant } = await createGarden(server);
    const photo = await uploadTaggedPhoto(client, plant, {
      file: await image.jpeg().toBuffer(),
      box,
    });

    const response = await client.http
      .post('/scores')
      .send({ plantId: plant.id, photoId: photo.id });

    expect(response.body).toMatchObject({ statusCode: 422, code });
  });
});
