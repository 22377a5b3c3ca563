import { omit } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { FakePlantClassifier } from '../../dev/fake-plant-classifier.js';
import { PlantClassifier } from '../../src/plant-model/plant-classifier.js';
import { CameraTestServer } from '../support/camera-test-server.js';
import { readRowsByTable } from '../support/database-contents.js';
import { createFullGarden, type FullGarden } from '../support/full-garden.js';
import { listRoutes } from '../support/list-routes.js';
import { createTestJpeg } from '../support/test-images.js';
import { FAKE_ANALYSER_OVERRIDE, WHOLE_PHOTO_BOX as box } from '../support/test-plants.js';

/** A route, its path parameters, and its query or body. "their.zoneId" is the first user's ID. */
const CROSS_USER_REQUESTS: [string, string[], object][] = [
  ['GET /zones/:id', ['their.zoneId'], {}],
  ['PATCH /zones/:id', ['their.zoneId'], { name: 'Mine' }],
  ['PATCH /zones/:id', ['own.zoneId'], { coverPhotoId: 'their.photoId' }],
  ['DELETE /zones/:id', ['their.zoneId'], {}],
  ['POST /zones', [], { id: 'their.zoneId', name: 'Mine', type: 'lawn' }],
  ['GET /zones/:id/deletion-impact', ['their.zoneId'], {}],
  ['GET /zones/:id/photos', ['their.zoneId'], {}],
  ['GET /zones/:id/plants', ['their.zoneId'], {}],
  ['GET /zones/:id/artefacts', ['their.zoneId'], {}],
  ['GET /zones/:id/heatmaps', ['their.zoneId'], {}],
  ['POST /photos', [], { zoneId: 'their.zoneId' }],
  ['POST /photos', [], { id: 'their.photoId', zoneId: 'own.zoneId' }],
  ['GET /photos/:id', ['their.photoId'], {}],
  ['PATCH /photos/:id', ['their.photoId'], { takenAt: '2020-01-01T12:00:00Z' }],
  ['DELETE /photos/:id', ['their.photoId'], {}],
  ['GET /photos/:id/content', ['their.photoId'], {}],
  ['GET /photos/:id/identifications', ['their.photoId'], {}],
  ['POST /identify', [], { photoId: 'their.photoId', box }],
  ['POST /identify', [], { id: 'their.identificationId', photoId: 'own.photoId', box }],
  ['PATCH /identifications/:id', ['their.identificationId'], { chosenIndex: null }],
  ['POST /plants', [], { zoneId: 'their.zoneId', commonName: 'Fern' }],
  ['POST /plants', [], { id: 'their.plantId', zoneId: 'own.zoneId', commonName: 'Fern' }],
  ['GET /plants/:id', ['their.plantId'], {}],
  ['PATCH /plants/:id', ['their.plantId'], { zoneId: 'own.zoneId' }],
  ['PATCH /plants/:id', ['own.plantId'], { zoneId: 'their.zoneId' }],
  ['DELETE /plants/:id', ['their.plantId'], {}],
  ['GET /plants/:id/photos', ['their.plantId'], {}],
  ['GET /plants/:id/scores', ['their.plantId'], {}],
  ['PUT /plants/:id/photos/:photoId', ['their.plantId', 'own.photoId'], { box }],
  ['PUT /plants/:id/photos/:photoId', ['own.plantId', 'their.photoId'], { box }],
  ['DELETE /plants/:id/photos/:photoId', ['their.plantId', 'their.photoId'], {}],
  ['POST /scores', [], { plantId: 'their.plantId', photoId: 'their.photoId' }],
  ['POST /scores', [], { plantId: 'own.plantId', photoId: 'their.photoId' }],
  ['PATCH /alerts/:id', ['their.alertId'], { state: 'dismissed' }],
  ['PATCH /care-tasks/:id', ['their.taskId'], { state: 'done' }],
  [
    'GET /comparisons/alignment',
    [],
    { beforePhotoId: 'their.photoId', afterPhotoId: 'own.photoId' },
  ],
  [
    'GET /comparisons/alignment',
    [],
    { beforePhotoId: 'own.photoId', afterPhotoId: 'their.photoId' },
  ],
  ['POST /artefacts', [], { zoneId: 'their.zoneId', fromDate: '2027-05-01', toDate: '2027-06-01' }],
  ['POST /artefacts', [], { beforePhotoId: 'their.photoId', afterPhotoId: 'own.photoId' }],
  ['POST /artefacts', [], { beforePhotoId: 'own.photoId', afterPhotoId: 'their.photoId' }],
  [
    'POST /artefacts',
    [],
    { id: 'their.artefactId', beforePhotoId: 'own.photoId', afterPhotoId: 'own.laterPhotoId' },
  ],
  ['GET /artefacts/:id', ['their.artefactId'], {}],
  ['DELETE /artefacts/:id', ['their.artefactId'], {}],
  ['GET /artefacts/:id/content', ['their.artefactId'], {}],
  ['GET /artefacts/:id/content', ['their.artefactId'], { size: 'thumbnail' }],
  ['GET /timelapses/frames', [], { zoneId: 'their.zoneId' }],
  ['GET /timelapses/frames', [], { zoneId: 'own.zoneId', plantId: 'their.plantId' }],
  ['POST /timelapses', [], { zoneId: 'their.zoneId', fps: 5 }],
  ['POST /timelapses', [], { zoneId: 'own.zoneId', plantId: 'their.plantId', fps: 5 }],
  ['POST /timelapses', [], { id: 'their.timelapseId', zoneId: 'own.zoneId', fps: 5 }],
  ['GET /timelapses/:id', ['their.timelapseId'], {}],
  ['PUT /camera/link/:id', ['their.linkId'], { deviceId: 'vegetable-patch', zoneId: null }],
  ['PUT /camera/link/:id', ['own.linkId'], { zoneId: 'their.zoneId' }],
  ['DELETE /camera/link/:id', ['their.linkId'], {}],
];

const CROSS_USER_FILTERS: [string, object][] = [
  ['GET /alerts', { plantId: 'their.plantId' }],
  ['GET /care-tasks', { plantId: 'their.plantId' }],
  ['GET /care-tasks', { zoneId: 'their.zoneId' }],
];

/** These take no ID of a user's record. */
const ROUTES_WITHOUT_IDS = [
  'GET /health',
  'POST /auth/codes',
  'POST /auth/session',
  'DELETE /auth/session',
  'GET /me',
  'PATCH /me',
  'DELETE /me',
  'PUT /me/push-token',
  'DELETE /me/push-token',
  'GET /zones',
  'GET /weather',
  'GET /species',
  'GET /species/suggestions',
  'GET /species/:id',
  'GET /camera/links',
  'POST /camera/link',
  'DELETE /camera/account',
  'GET /camera/devices',
  'GET /camera/devices/:deviceId/image',
];
const UPLOAD_ROUTES = ['POST /photos', 'POST /artefacts'];

const server = new CameraTestServer(() => createTestJpeg());
const jpeg = await createTestJpeg();
let gardens: { their: FullGarden; own: FullGarden };

function resolveIds<Value>(value: Value): Value {
  return JSON.parse(
    JSON.stringify(value).replace(
      /(their|own)\.(\w+)/g,
      (_match, owner, name) => gardens[owner][name],
    ),
  );
}

function sendAsSecondUser(route: string, pathParameters: string[], fields: object) {
  const [method, pathPattern] = route.split(' ');
  const path = resolveIds(pathParameters).reduce(
    (text, id) => text.replace(/:\w+/, id),
    pathPattern,
  );
  const request = gardens.own.client.http[method.toLowerCase()](path);
  if (UPLOAD_ROUTES.includes(route))
    return request.field(resolveIds(fields)).attach('file', jpeg, 'photo.jpg');
  return method === 'GET' ? request.query(resolveIds(fields)) : request.send(resolveIds(fields));
}

/** Leaves out the two tables that a refused request may write to. */
async function readRecords() {
  return omit(await readRowsByTable(server.database), ['rate_limits', 'pending_file_deletions']);
}

beforeAll(async () => {
  await server.start({
    overrides: [
      FAKE_ANALYSER_OVERRIDE,
      { provide: PlantClassifier, useValue: new FakePlantClassifier() },
    ],
  });
  server.clock.setTime('2027-06-01T08:00Z');
  gardens = { their: await createFullGarden(server), own: await createFullGarden(server) };
});

afterAll(() => server.stop());

it('has a case for every route that takes an ID', () => {
  const coveredRoutes = [...CROSS_USER_REQUESTS, ...CROSS_USER_FILTERS].map(([route]) => route);

  const routes = listRoutes(server.app).filter((route) => !route.includes('/camera/ring/'));

  expect(new Set([...coveredRoutes, ...ROUTES_WITHOUT_IDS])).toEqual(new Set(routes));
});

describe('a second user', () => {
  it.each(CROSS_USER_REQUESTS)(
    'gets 404 and changes nothing with %s %j %j',
    async (route, pathParameters, fields) => {
      const expectedRecords = await readRecords();

      const response = await sendAsSecondUser(route, pathParameters, fields);

      expect(response.body).toMatchObject({
        statusCode: 404,
        code: expect.stringMatching(/_not_found$/),
      });
      expect(await readRecords()).toEqual(expectedRecords);
    },
  );

  it.each(CROSS_USER_FILTERS)('gets an empty list from %s %j', async (route, query) => {
    const response = await sendAsSecondUser(route, [], query);

    expect(response.body.items).toEqual([]);
  });

  it("gets their own score when repeating the first user's score ID", async () => {
    const response = await sendAsSecondUser('POST /scores', [], {
      id: 'their.scoreId',
      plantId: 'own.plantId',
      photoId: 'own.photoId',
    });

    expect(response.body.id).toBe(gardens.own.scoreId);
  });
});

describe('a new user', () => {
  it.each(['/zones', '/alerts', '/care-tasks', '/camera/links'])(
    'sees nothing in %s',
    async (path) => {
      const client = await server.signIn();

      expect(await client.listItems(path)).toEqual([]);
    },
  );

  it.each(['/camera/devices', '/camera/devices/back-garden/image'])(
    "cannot reach the others' cameras through %s",
    async (path) => {
      const client = await server.signIn();

      expect((await client.http.get(path)).body.code).toBe('camera_not_connected');
    },
  );

  it.each([
    ['patch', '/me'],
    ['delete', '/me/push-token'],
    ['delete', '/camera/account'],
  ])("changes none of the others' records with %s %s", async (method, path) => {
    const expectedRecords = await readRecords();
    const client = await server.signIn();

    await client.http[method](path).send({ id: gardens.their.client.user.id, units: 'imperial' });
    await client.http.delete('/me');

    expect(await readRecords()).toEqual(expectedRecords);
  });
});
