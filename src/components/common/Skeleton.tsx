import type { ReactElement } from 'react';
import ContentLoader, { Rect } from 'react-content-loader/native';
import { View } from 'react-native';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface SkeletonProps {
  blockHeight: number;
  blockCount: number;
}

export function Skeleton({ blockHeight, blockCount }: SkeletonProps): ReactElement {
  const { colors, tones } = useTheme();
  const stride = blockHeight + spacing.lg;
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <ContentLoader
        width="100%"
        height={blockCount * stride - spacing.lg}
        backgroundColor={tones.neutral.tint}
        foregroundColor={colors.border}
      >
        {Array.from({ length: blockCount }, (_, index) => (
          <Rect
            key={index}
            transform={`translate(0 ${index * stride})`}
            width="100%"
            height={blockHeight}
            rx={radii.card}
          />
        ))}
      </ContentLoader>
    </View>
  );
}
