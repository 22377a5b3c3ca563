import { Directory, File, Paths } from 'expo-file-system';
import { MemoryKeyValueStore } from '../../../dev/fakes/MemoryKeyValueStore';
import { HttpClient } from '../api/HttpClient';
import { SyncEngine } from '../sync/SyncEngine';
import { ExpoFileStore } from './ExpoFileStore';

let directoryCount = 0;

function createDirectory() {
  return new Directory(Paths.document, `container-${++directoryCount}`);
}

function createCameraFile() {
  const file = new File(Paths.cache, 'capture.jpg');
  file.write('pixels');
  return file;
}

it('replaces a text file in a directory that it creates', async () => {
  const store = new ExpoFileStore(createDirectory());
  await store.writeText('a/b/cache.json', 'first');

  await store.writeText('a/b/cache.json', 'second');

  expect(await store.readText('a/b/cache.json')).toBe('second');
});

it('lists an imported file', async () => {
  const store = new ExpoFileStore(createDirectory());

  await store.importFile(createCameraFile().uri, 'uploads/a.jpg');

  expect(await store.listFiles('uploads')).toMatchObject([{ name: 'a.jpg', sizeBytes: 6 }]);
});

it('accepts the deletion of what does not exist', async () => {
  const store = new ExpoFileStore(createDirectory());

  await expect(
    Promise.all([store.deleteFile('a.jpg'), store.deleteDirectory('uploads')]),
  ).resolves.toHaveLength(2);
});

it('has no file after an interrupted download', async () => {
  const store = new ExpoFileStore(createDirectory());
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, destination) => {
    destination.write('half');
    throw new Error('connection reset');
  });

  await expect(
    store.downloadFile({ url: 'http://localhost/a', headers: {} }, 'media/a.jpg'),
  ).rejects.toThrow('connection reset');

  expect(await store.findUri('media/a.jpg')).toBeNull();
});

it('uploads a queued photo from the new location after the document directory moves', async () => {
  const keyValueStore = new MemoryKeyValueStore();
  const createOutbox = (directory) =>
    new SyncEngine(
      { keyValueStore, documentStore: new ExpoFileStore(directory) },
      new HttpClient('http://localhost'),
      'user-1',
    ).outbox;
  const [oldDirectory, newDirectory] = [createDirectory(), createDirectory()];
  await createOutbox(oldDirectory).addPhoto(createCameraFile().uri, {
    kind: 'uploadPhoto',
    photoId: 'a',
  });

  const path = 'uploads/user-1/a.jpg';
  await new ExpoFileStore(newDirectory).importFile(new File(oldDirectory, path).uri, path);
  const part = await createOutbox(newDirectory).createUploadPart('a');

  expect(await new File(part.uri).text()).toBe('pixels');
});
