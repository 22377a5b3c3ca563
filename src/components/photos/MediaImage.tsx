import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { radii } from '@/constants/theme';
import { createStylesHook } from '@/contexts/ThemeContext';
import { useMediaUri } from '@/hooks/photos/useMediaUri';
import type { MediaReference } from '@/service/account/MediaCache';

interface MediaImageProps extends Pick<ImageProps, 'style' | 'contentFit'> {
  id: string;
  size: MediaReference['size'];
  kind?: MediaReference['kind'];
}

/** A full-size image shows its thumbnail until it has loaded, and when it cannot load. */
export function MediaImage({
  id,
  size,
  kind = 'photo',
  ...imageProps
}: MediaImageProps): ReactElement {
  const thumbnailUri = useMediaUri({ kind, id, size: 'thumbnail' }).data;
  const uri = useMediaUri({ kind, id, size }).data ?? thumbnailUri;
  return <Image source={uri} recyclingKey={id} cachePolicy="memory" {...imageProps} />;
}

export function SquareThumbnail({ photoId }: { photoId: string }): ReactElement {
  const styles = useStyles();
  return <MediaImage id={photoId} size="thumbnail" style={styles.square} />;
}

const useStyles = createStylesHook(({ tones }) => ({
  square: { width: 56, height: 56, borderRadius: radii.input, backgroundColor: tones.neutral.tint },
}));
