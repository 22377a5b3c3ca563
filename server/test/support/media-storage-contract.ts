import { randomBytes, randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { beforeEach, expect, it } from 'vitest';
import type { MediaStorage } from '../../src/media-storage/media-storage.js';

/** Declares the tests that every `MediaStorage` must pass. */
export function testMediaStorageContract(storage: MediaStorage): void {
  const digits = Buffer.from('0123456789');
  let key: string;

  beforeEach(() => {
    key = `ab/${randomUUID()}.jpg`;
  });

  it.each([1, 30_000_000])('reads back a file of %i bytes', async (byteCount) => {
    const content = randomBytes(byteCount);

    await storage.writeFile(key, content);

    expect(content.equals(await storage.readFile(key))).toBe(true);
  });

  it.each([
    [undefined, '0123456789'],
    [{ start: 0, end: 0 }, '0'],
    [{ start: 2, end: 5 }, '2345'],
    [{ start: 7, end: 9 }, '789'],
  ])('streams the range %j', async (range, expectedText) => {
    await storage.writeFile(key, digits);

    expect(await text(await storage.openStream(key, range))).toBe(expectedText);
  });

  it.each(['readFile', 'openStream'] as const)('rejects %s after a deletion', async (method) => {
    await storage.writeFile(key, digits);

    await storage.deleteFile(key);

    await expect(storage[method](key)).rejects.toThrow();
  });

  it('keeps a file whose key starts with a deleted key', async () => {
    await storage.writeFile(key, digits);
    await storage.writeFile(`${key}.thumbnail.jpg`, digits);

    await storage.deleteFile(key);

    expect(await storage.readFile(`${key}.thumbnail.jpg`)).toEqual(digits);
  });

  it('deletes a missing file without an error', async () => {
    await expect(storage.deleteFile(key)).resolves.toBeUndefined();
  });

  it('passes its access check', async () => {
    await expect(storage.checkAccess()).resolves.toBeUndefined();
  });
}
