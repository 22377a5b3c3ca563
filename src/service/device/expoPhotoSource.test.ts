import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { expoPhotoSource } from './expoPhotoSource';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

it('picks several images with their EXIF', async () => {
  await expoPhotoSource.pickPhotos();

  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    exif: true,
  });
});

it('returns no photos when the picker is cancelled', async () => {
  expect(await expoPhotoSource.pickPhotos()).toEqual([]);
});

it.each([
  [4032, 3024, [[{ width: 2048 }]]],
  [3024, 4032, [[{ height: 2048 }]]],
  [1600, 1200, []],
])('limits the long edge of a %i by %i photo', async (width, height, expectedResizeCalls) => {
  const image = { width, height, saveAsync: jest.fn(), release: jest.fn() };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);

  await expoPhotoSource.convertToJpeg('file:///photo.heic', 2048);

  expect(context.resize.mock.calls).toEqual(expectedResizeCalls);
});
