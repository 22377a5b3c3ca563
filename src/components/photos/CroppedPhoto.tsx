import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { MediaReference } from '@/service/account/MediaCache';
import type { Box } from '@/types/api.generated';
import { getAspectRatio, placeAroundBox, type Size } from '@/utils/geometry';
import { PhotoCanvas } from './PhotoCanvas';
import { PlacedPhoto } from './PlacedPhoto';

const THUMBNAIL_CANVAS = { width: 64, height: 64 };

interface CroppedPhotoProps {
  photo: Size & { id: string; box: Box };
  canvas?: Size;
  size?: MediaReference['size'];
  style?: StyleProp<ViewStyle>;
}

/** The part of a photo where a plant is. */
export function CroppedPhoto({
  photo,
  canvas = THUMBNAIL_CANVAS,
  size = 'thumbnail',
  style,
}: CroppedPhotoProps): ReactElement {
  const placement = placeAroundBox(photo, photo.box, getAspectRatio(canvas));
  return (
    <PhotoCanvas size={canvas} style={style}>
      <PlacedPhoto photo={photo} placement={placement} canvas={canvas} size={size} />
    </PhotoCanvas>
  );
}
