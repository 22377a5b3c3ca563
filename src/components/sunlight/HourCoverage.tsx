import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SecondaryText } from '@/components/ui/AppText';
import { SectionCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { useTheme } from '@/contexts/ThemeContext';
import type { Heatmap } from '@/types/api.generated';
import { formatCount } from '@/utils/formatting';

export function HourCoverage({ heatmap }: { heatmap: Heatmap }): ReactElement {
  const { daylightHours, coveredHours, suggestedHour, sampleCount, dayLengthHours } = heatmap;
  const { colors } = useTheme();
  return (
    <SectionCard title="Hours covered">
      <Row
        wrap
        gap="xs"
        accessible
        aria-label={`Photos at ${coveredHours.map(formatHour).join(', ')}`}
      >
        {daylightHours.map((hour) => (
          <Column key={hour} style={styles.hour}>
            {coveredHours.includes(hour) ? (
              <Icon name="check-circle" size={18} color={colors.primary} />
            ) : (
              <Icon name="circle-outline" size={18} />
            )}
            <SecondaryText variant="caption">{hour}</SecondaryText>
          </Column>
        ))}
      </Row>
      <SecondaryText>
        From {formatCount(sampleCount, 'photo')} and {dayLengthHours.toFixed(1)} hours of daylight.{' '}
        {suggestedHour === null
          ? 'The day is well covered.'
          : `A photo at about ${formatHour(suggestedHour)} on a sunny day would help most.`}
      </SecondaryText>
    </SectionCard>
  );
}

function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

const styles = StyleSheet.create({ hour: { minWidth: 28, alignItems: 'center' } });
