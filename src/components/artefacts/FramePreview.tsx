import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoCanvas } from '@/components/photos/PhotoCanvas';
import { PlacedPhoto } from '@/components/photos/PlacedPhoto';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/theme';
import { useAccount } from '@/contexts/AccountContext';
import { useCanvasSize } from '@/hooks/common/useCanvasSize';
import type { TimelapseFrames } from '@/types/api.generated';
import { formatDate } from '@/utils/dates';
import { waitForDuration } from '@/utils/waitForDuration';

/** The next frames are mounted invisibly, so that each is decoded before it is shown. */
const MOUNTED_FRAME_COUNT = 5;

interface FramePreviewProps {
  frames: TimelapseFrames;
  fps: number;
  showDate: boolean;
}

/** Plays the thumbnails of at least one frame, placed as the export will place them. */
export function FramePreview({
  frames: { items, aspectRatio },
  fps,
  showDate,
}: FramePreviewProps): ReactElement {
  const { mediaCache } = useAccount();
  const canvas = useCanvasSize(aspectRatio);
  const [isPlaying, setIsPlaying] = useState(true);
  const [step, setStep] = useState(0);
  const mountedFrames = Array.from(
    { length: Math.min(MOUNTED_FRAME_COUNT, items.length) },
    (_, offset) => items[(step + offset) % items.length],
  );
  const nextPhotoId = mountedFrames.at(1)?.photoId;

  useEffect(() => {
    if (!isPlaying || !nextPhotoId) return;
    let isCancelled = false;
    const download = mediaCache.getUri({ kind: 'photo', id: nextPhotoId, size: 'thumbnail' });
    void Promise.allSettled([download, waitForDuration(1000 / fps)]).then(() => {
      if (!isCancelled) setStep((current) => current + 1);
    });
    return () => {
      isCancelled = true;
    };
  }, [fps, isPlaying, mediaCache, nextPhotoId]);

  return (
    <PhotoCanvas size={canvas}>
      {mountedFrames.map((frame, offset) => (
        <View
          key={frame.photoId}
          style={[
            StyleSheet.absoluteFill,
            offset > 0 && styles.hidden,
            { filter: `brightness(${frame.brightnessGain})` },
          ]}
        >
          <PlacedPhoto
            photo={{ ...frame, id: frame.photoId }}
            placement={frame.placement}
            canvas={canvas}
            size="thumbnail"
          />
        </View>
      ))}
      <Chip
        tone="overlay"
        label={`${(step % items.length) + 1} / ${items.length}`}
        style={styles.counter}
      />
      {showDate && (
        <Chip tone="overlay" label={formatDate(mountedFrames[0].date)} style={styles.date} />
      )}
      {nextPhotoId && (
        <View style={styles.playButton}>
          <IconButton
            isOverlay
            icon={isPlaying ? 'pause' : 'play'}
            label={isPlaying ? 'Pause preview' : 'Play preview'}
            onPress={() => setIsPlaying(!isPlaying)}
          />
        </View>
      )}
    </PhotoCanvas>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
  counter: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  date: { position: 'absolute', bottom: spacing.sm, left: spacing.sm },
  playButton: { position: 'absolute', bottom: spacing.sm, right: spacing.sm },
});
