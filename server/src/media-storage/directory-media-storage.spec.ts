import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { testMediaStorageContract } from '../../test/support/media-storage-contract.js';
import { DirectoryMediaStorage } from './directory-media-storage.js';

const directory = await mkdtemp(path.join(tmpdir(), 'yardlapse-media-'));
const storage = new DirectoryMediaStorage(directory);

afterAll(() => rm(directory, { recursive: true }));

testMediaStorageContract(storage);

it('deletes what an interrupted write left', async () => {
  const partialPath = path.join(directory, 'photo.jpg.partial');
  await writeFile(partialPath, 'half');

  await storage.deleteFile('photo.jpg');

  expect(existsSync(partialPath)).toBe(false);
});

it('fails its access check when the path is not a directory', async () => {
  await expect(new DirectoryMediaStorage(import.meta.filename).checkAccess()).rejects.toThrow(
    'EEXIST',
  );
});
