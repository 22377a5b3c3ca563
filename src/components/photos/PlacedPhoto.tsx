import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MediaReference } from '@/service/account/MediaCache';
import type { PhotoPlacement } from '@/types/api.generated';
import { getAspectRatio, type Size } from '@/utils/geometry';
import { MediaImage } from './MediaImage';

interface PlacedPhotoProps {
  photo: Size & { id: string };
  placement: PhotoPlacement;
  canvas: Size;
  size: MediaReference['size'];
}

/** Positions, scales and rotates a photo inside a parent that clips to `canvas`. */
export function PlacedPhoto({ photo, placement, canvas, size }: PlacedPhotoProps): ReactElement {
  const width = placement.width * canvas.width;
  const height = width / getAspectRatio(photo);
  const frame = {
    width,
    height,
    left: placement.centerX * canvas.width - width / 2,
    top: placement.centerY * canvas.height - height / 2,
    transform: [{ rotate: `${placement.rotationDeg}deg` }],
  };
  return (
    <View style={[styles.frame, frame]}>
      <MediaImage id={photo.id} size={size} contentFit="fill" style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { position: 'absolute', pointerEvents: 'none' } });
