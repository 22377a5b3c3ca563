import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import type { MediaExporter } from './types';

export const expoMediaExporter: MediaExporter = {
  async saveToLibrary(uri) {
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly, []);
    if (granted) await Asset.create(uri);
    return granted;
  },

  shareFile: (uri) => shareAsync(uri),
};
