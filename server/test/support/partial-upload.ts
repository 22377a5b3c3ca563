import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { createUploadForm, type TestClient } from './test-client.js';
import { createTestJpeg } from './test-images.js';

export interface PartialUpload {
  /** Sends the rest of the body, and returns the response's status code. */
  finish: () => Promise<number | undefined>;
  abort: () => void;
}

/** Sends half of a photo upload. The server has received the headers when this resolves. */
export async function startPartialUpload(
  client: TestClient,
  zoneId: string,
): Promise<PartialUpload> {
  const encodedForm = new Response(createUploadForm({ zoneId }, await createTestJpeg()));
  const body = Buffer.from(await encodedForm.arrayBuffer());
  const splitIndex = Math.floor(body.length / 2);

  const upload = request(`${client.baseUrl}/photos`, {
    method: 'POST',
    headers: {
      ...Object.fromEntries(encodedForm.headers),
      authorization: `Bearer ${client.token}`,
      expect: '100-continue',
    },
  });
  await once(upload, 'continue');
  // Tests cut this connection on purpose.
  upload.on('error', () => undefined);
  upload.write(body.subarray(0, splitIndex));
  return {
    finish: async () => {
      upload.end(body.subarray(splitIndex));
      const [response] = (await once(upload, 'response')) as [IncomingMessage];
      return response.resume().statusCode;
    },
    abort: () => upload.destroy(),
  };
}
