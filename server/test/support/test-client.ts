import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import type { z } from 'zod';
import type { SessionRequest, sessionSchema } from '../../src/auth/auth.dto.js';
import type { PhotoDto } from '../../src/photos/photos.dto.js';
import type { NewZone, zoneSchema } from '../../src/zones/zones.dto.js';
import { createTestJpeg } from './test-images.js';

type SessionDto = z.infer<typeof sessionSchema>;
export type ZoneDto = z.infer<typeof zoneSchema>;

export interface UploadOptions {
  zoneId: string;
  file?: Buffer;
  id?: string;
  takenAt?: string;
  source?: 'manual' | 'camera';
}

export function createEmailAddress(): string {
  return `${randomUUID()}@example.com`;
}

export function createUploadForm(fields: Record<string, string>, file: Buffer): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  form.set('file', new Blob([new Uint8Array(file)]), 'photo.jpg');
  return form;
}

/** Returns the body of a 2xx response, and throws with the body of any other. */
export async function readBody<Body>(request: supertest.Test): Promise<Body> {
  const response = await request;
  if (!response.ok) {
    throw new Error(
      `${request.method} ${request.url} returned ${response.status}: ${response.text}`,
    );
  }
  return response.body as Body;
}

/** A signed-in user. `http` is a supertest agent that sends the user's token. */
export class TestClient {
  readonly http: supertest.Agent;
  readonly token: string;
  readonly user: SessionDto['user'];

  constructor(
    readonly baseUrl: string,
    session: SessionDto,
  ) {
    this.http = supertest.agent(baseUrl).auth(session.token, { type: 'bearer' });
    this.token = session.token;
    this.user = session.user;
  }

  /** Signs in as a new user, unless `request` has an `email` property. */
  static async signIn(baseUrl: string, request: SessionRequest = {}): Promise<TestClient> {
    const body = { email: createEmailAddress(), ...request };
    return new TestClient(
      baseUrl,
      await readBody(supertest(baseUrl).post('/auth/session').send(body)),
    );
  }

  /** The same session, on another server. */
  connectTo(baseUrl: string): TestClient {
    return new TestClient(baseUrl, this);
  }

  createZone(fields: Partial<NewZone> = {}): Promise<ZoneDto> {
    return readBody(
      this.http.post('/zones').send({ name: 'Backyard', type: 'backyard', ...fields }),
    );
  }

  /** The raw request, for tests of refusals. */
  sendPhoto(
    { file, ...fields }: UploadOptions & { file: Buffer },
    filename = 'photo.jpg',
  ): supertest.Test {
    const definedFields = Object.entries(fields).filter(([, value]) => value !== undefined);
    return this.http
      .post('/photos')
      .field(Object.fromEntries(definedFields))
      .attach('file', file, filename);
  }

  async uploadPhoto(options: UploadOptions): Promise<PhotoDto> {
    return readBody(this.sendPhoto({ ...options, file: options.file ?? (await createTestJpeg()) }));
  }

  async listItems<Item>(path: string): Promise<Item[]> {
    return (await readBody<{ items: Item[] }>(this.http.get(path))).items;
  }
}
