import { MemoryFileStore } from '../../../dev/fakes/MemoryFileStore';
import { HttpClient } from '../api/HttpClient';
import { MediaCache } from './MediaCache';

function createCache() {
  const cacheStore = new MemoryFileStore();
  const cache = new MediaCache(
    { documentStore: new MemoryFileStore(), cacheStore },
    new HttpClient('http://localhost', { token: 'secret' }),
    'media',
  );
  const loadPhoto = (id) => cache.getUri({ kind: 'photo', id, size: 'full' });
  return { cache, cacheStore, loadPhoto, downloadFile: jest.spyOn(cacheStore, 'downloadFile') };
}

it('sends the token in a header, not in the URL', async () => {
  const { loadPhoto, downloadFile } = createCache();

  await loadPhoto('a');

  expect(downloadFile.mock.calls[0][0]).toEqual({
    url: 'http://localhost/photos/a/content?size=full',
    headers: { Authorization: 'Bearer secret' },
  });
});

it('downloads a file once for concurrent and later requests', async () => {
  const { loadPhoto, downloadFile } = createCache();

  await Promise.all([loadPhoto('a'), loadPhoto('a')]);
  await loadPhoto('a');

  expect(downloadFile).toHaveBeenCalledTimes(1);
});

it('evicts the oldest files past 300 MB', async () => {
  const { cache, cacheStore } = createCache();
  const deleteFile = jest.spyOn(cacheStore, 'deleteFile');
  jest.spyOn(cacheStore, 'listFiles').mockResolvedValue([
    { name: 'old.jpg', sizeBytes: 200e6, modifiedAtMs: 1 },
    { name: 'new.jpg', sizeBytes: 200e6, modifiedAtMs: 2 },
  ]);

  await cache.evictOldFiles();

  expect(deleteFile.mock.calls).toEqual([['media/old.jpg']]);
});
