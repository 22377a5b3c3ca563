import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PhotoSource } from './types';

const JPEG_QUALITY = 0.9;

export const expoPhotoSource: PhotoSource = {
  async pickPhotos() {
    // The system picker needs no library permission.
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      exif: true,
    });
    return (assets ?? []).map((asset) => ({
      uri: asset.uri,
      width: asset.width,
      height: asset.height,
      fileName: asset.fileName ?? null,
      mimeType: asset.mimeType || null,
      sizeBytes: asset.fileSize ?? 0,
      exif: asset.exif ?? null,
    }));
  },

  async convertToJpeg(uri, maxSizePx) {
    const context = ImageManipulator.manipulate(uri);
    // Only the decoded image has upright dimensions on both platforms.
    const original = await context.renderAsync();
    if (Math.max(original.width, original.height) > maxSizePx) {
      context.resize(
        original.width >= original.height ? { width: maxSizePx } : { height: maxSizePx },
      );
    }
    const resized = await context.renderAsync();
    try {
      return await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    } finally {
      // A large import would exhaust native memory before the garbage collector ran.
      for (const nativeObject of [context, original, resized]) nativeObject.release();
    }
  },
};
