import type { DeviceServices } from '../device/types';

const CACHE_ROOT = 'server-data';

export function getCacheDirectory(userId: string): string {
  return `${CACHE_ROOT}/${userId}`;
}

/** Removes what the server can supply again. Unsent photos are stored elsewhere. */
export async function deleteCachedData({
  documentStore,
  cacheStore,
}: DeviceServices): Promise<void> {
  await documentStore.deleteDirectory(CACHE_ROOT);
  await cacheStore.deleteDirectory(CACHE_ROOT);
}
