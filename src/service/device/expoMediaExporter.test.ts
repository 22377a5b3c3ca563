import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { expoMediaExporter } from './expoMediaExporter';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

it('asks only for permission to add', async () => {
  await expoMediaExporter.saveToLibrary('file:///video.mp4');

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

it.each([
  [true, [['file:///video.mp4']]],
  [false, []],
])('creates an asset only with permission (granted: %s)', async (granted, expectedCalls) => {
  jest.mocked(requestPermissionsAsync).mockResolvedValueOnce({ granted });

  await expoMediaExporter.saveToLibrary('file:///video.mp4');

  expect(jest.mocked(Asset.create).mock.calls).toEqual(expectedCalls);
});
