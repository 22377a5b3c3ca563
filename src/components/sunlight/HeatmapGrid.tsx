import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { interpolateColor } from 'react-native-reanimated';
import { MediaImage } from '@/components/photos/MediaImage';
import { PhotoCanvas } from '@/components/photos/PhotoCanvas';
import { AppText, SecondaryText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { LIGHT_CATEGORIES } from '@/constants/labels';
import { overlayColors, radii } from '@/constants/theme';
import { useCanvasSize } from '@/hooks/common/useCanvasSize';
import type { Heatmap } from '@/types/api.generated';
import { formatSunHours } from '@/utils/formatting';
import { getAspectRatio } from '@/utils/geometry';

/** Blue to yellow with rising lightness, which every common colour vision can tell apart. */
const SCALE_COLORS = ['#10245C', '#3F6FB0', '#C9BE8A', '#FFD54F'] as const;
const SCALE_HOURS = [0, 3, 6, 9];

interface HeatmapGridProps {
  heatmap: Heatmap;
  selectedIndex: number | null;
  onSelect: (cellIndex: number) => void;
}

export function HeatmapGrid({ heatmap, selectedIndex, onSelect }: HeatmapGridProps): ReactElement {
  const { cols, rows, sunHours, categories, backgroundPhoto } = heatmap;
  const canvas = useCanvasSize(getAspectRatio(backgroundPhoto));
  const [width, height] = [canvas.width / cols, canvas.height / rows];
  return (
    <PhotoCanvas size={canvas}>
      <MediaImage id={backgroundPhoto.id} size="full" style={StyleSheet.absoluteFill} />
      {sunHours.map((hours, index) => {
        const [rowIndex, columnIndex] = [Math.floor(index / cols), index % cols];
        return (
          <Touchable
            key={index}
            label={`Row ${rowIndex + 1}, column ${columnIndex + 1}: ${formatSunHours(hours)}, ${LIGHT_CATEGORIES[categories[index]].label}`}
            onPress={() => onSelect(index)}
            style={[
              styles.cell,
              { width, height, left: columnIndex * width, top: rowIndex * height },
              index === selectedIndex && styles.selectedCell,
            ]}
          >
            <View
              style={[
                StyleSheet.absoluteFill,
                styles.tint,
                { backgroundColor: interpolateColor(hours, SCALE_HOURS, SCALE_COLORS) },
              ]}
            />
            <AppText
              variant="caption"
              color="overlay"
              allowFontScaling={false}
              style={styles.hours}
            >
              {Math.floor(hours)}
            </AppText>
          </Touchable>
        );
      })}
    </PhotoCanvas>
  );
}

export function HeatmapLegend(): ReactElement {
  return (
    <Column
      gap="xs"
      accessible
      aria-label="Daily sun hours: shade is under 3, part sun 3 to 6, and full sun 6 or more"
    >
      <Row style={styles.categories}>
        {[LIGHT_CATEGORIES.shade, LIGHT_CATEGORIES.part, LIGHT_CATEGORIES.full].map(({ label }) => (
          <AppText key={label} variant="caption">
            {label}
          </AppText>
        ))}
      </Row>
      <LinearGradient
        colors={SCALE_COLORS}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.scale}
      />
      <Row style={styles.ticks}>
        {['0 h', '3 h', '6 h', '9+ h'].map((label) => (
          <SecondaryText key={label} variant="caption">
            {label}
          </SecondaryText>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Eight columns cannot each be 44 points wide on a narrow phone.
  cell: {
    position: 'absolute',
    minWidth: 0,
    minHeight: 0,
    alignItems: 'center',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: overlayColors.faintText,
  },
  selectedCell: { borderWidth: 3, borderColor: overlayColors.text },
  tint: { opacity: 0.62 },
  hours: {
    minWidth: 20,
    textAlign: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: overlayColors.scrim,
  },
  categories: { justifyContent: 'space-around' },
  scale: { height: 10, borderRadius: radii.pill },
  ticks: { justifyContent: 'space-between' },
});
