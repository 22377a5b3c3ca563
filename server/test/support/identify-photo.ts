import type { Candidate } from '../../src/database/schema/identifications.js';
import { readBody, type TestClient, type UploadOptions } from './test-client.js';
import { WHOLE_PHOTO_BOX } from './test-plants.js';

export async function uploadAndIdentify(
  client: TestClient,
  upload: UploadOptions,
  box = WHOLE_PHOTO_BOX,
): Promise<Candidate[]> {
  const photo = await client.uploadPhoto(upload);
  return readBody(client.http.post('/identify').send({ photoId: photo.id, box }));
}
