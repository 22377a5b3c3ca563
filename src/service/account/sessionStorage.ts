import { z } from 'zod';
import { parseJson } from '@/utils/parseJson';
import type { KeyValueStore } from '../device/types';

const SESSION_KEY = 'session';
const CAMERA_TOKEN_REF_KEY = 'cameraTokenRef';

const storedSessionSchema = z.object({ token: z.string(), userId: z.string() });

export type StoredSession = z.infer<typeof storedSessionSchema>;

export async function loadSession(secureStore: KeyValueStore): Promise<StoredSession | null> {
  return parseJson(await secureStore.getItem(SESSION_KEY), storedSessionSchema);
}

export function saveSession(secureStore: KeyValueStore, session: StoredSession): Promise<void> {
  return secureStore.setItem(SESSION_KEY, JSON.stringify(session));
}

export async function deleteSession(secureStore: KeyValueStore): Promise<void> {
  await secureStore.removeItem(SESSION_KEY);
  await saveCameraTokenRef(secureStore, null);
}

/** An opaque reference; Ring's tokens stay on the server. Null removes it. */
export function saveCameraTokenRef(
  secureStore: KeyValueStore,
  tokenRef: string | null,
): Promise<void> {
  return tokenRef
    ? secureStore.setItem(CAMERA_TOKEN_REF_KEY, tokenRef)
    : secureStore.removeItem(CAMERA_TOKEN_REF_KEY);
}
