import { randomUUID } from 'node:crypto';
import type { AlertChanges, AlertDto } from '../../src/alerts/alerts.dto.js';
import type { CareTaskChanges, CareTaskDto } from '../../src/care-tasks/care-tasks.dto.js';
import { scheduleDailyCareJob } from '../../src/jobs/definitions/care.jobs.js';
import type { PlantDetailDto } from '../../src/plants/plants.dto.js';
import type { NewZone } from '../../src/zones/zones.dto.js';
import { runDueJobs, runScheduledJob } from './run-jobs.js';
import { readBody, type TestClient } from './test-client.js';
import { createPlant } from './test-plants.js';
import type { TestServer } from './test-server.js';

interface Location {
  lat: number;
  lon: number;
  timeZone: string;
}

export const LOCATIONS = {
  london: { lat: 51.51, lon: -0.13, timeZone: 'Europe/London' },
  minneapolis: { lat: 44.98, lon: -93.27, timeZone: 'America/Chicago' },
  phoenix: { lat: 33.45, lon: -112.07, timeZone: 'America/Phoenix' },
  sacramento: { lat: 38.58, lon: -121.49, timeZone: 'America/Los_Angeles' },
  singapore: { lat: 1.35, lon: 103.82, timeZone: 'Asia/Singapore' },
  sydney: { lat: -33.87, lon: 151.21, timeZone: 'Australia/Sydney' },
  southernOcean: { lat: -58, lon: -120, timeZone: 'UTC' },
} satisfies Record<string, Location>;

export interface GardenOptions {
  /** Sets the server's clock. */
  time?: string;
  location?: Location;
  zoneType?: NewZone['type'];
  speciesId?: string;
}

export interface TestGarden {
  client: TestClient;
  plant: PlantDetailDto;
}

/** A new user with one zone and one plant, by default basil, whose jobs have run. */
export async function createTestGarden(
  server: TestServer,
  { time, location, zoneType = 'backyard', speciesId = 'ocimum-basilicum' }: GardenOptions = {},
): Promise<TestGarden> {
  if (time) server.clock.setTime(time);
  const client = await server.signIn({ timeZone: location?.timeZone });
  const zone = await client.createZone({ type: zoneType, lat: location?.lat, lon: location?.lon });
  const plant = await createPlant(client, { zoneId: zone.id, speciesId });
  await runDueJobs(server);
  return { client, plant };
}

/** Runs the hourly check at `time`, with the refreshes and pushes that follow from it. */
export async function runDailyCare(server: TestServer, time?: string): Promise<void> {
  if (time) server.clock.setTime(time);
  await runScheduledJob(server, scheduleDailyCareJob);
}

export async function registerPushToken(
  client: TestClient,
  token = `ExponentPushToken[${randomUUID()}]`,
): Promise<string> {
  await readBody(client.http.put('/me/push-token').send({ token }));
  return token;
}

export function listOpenAlerts(client: TestClient): Promise<AlertDto[]> {
  return client.listItems('/alerts');
}

export function updateAlert(
  client: TestClient,
  alert: AlertDto,
  changes: AlertChanges,
): Promise<AlertDto> {
  return readBody(client.http.patch(`/alerts/${alert.id}`).send(changes));
}

export function listTasks(
  client: TestClient,
  query: Record<string, string> = {},
): Promise<CareTaskDto[]> {
  return client.listItems(`/care-tasks?${new URLSearchParams(query).toString()}`);
}

export async function listOpenTasksOfKind(
  client: TestClient,
  kind: CareTaskDto['kind'],
): Promise<CareTaskDto[]> {
  return (await listTasks(client)).filter((task) => task.kind === kind);
}

export function updateTask(
  client: TestClient,
  task: CareTaskDto,
  changes: CareTaskChanges,
): Promise<CareTaskDto> {
  return readBody(client.http.patch(`/care-tasks/${task.id}`).send(changes));
}
