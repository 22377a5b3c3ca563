import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, SecondaryText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { Tone } from '@/constants/theme';
import type { FactorLevels, HealthScore } from '@/types/api.generated';

type LevelDescriptions = {
  [Factor in keyof FactorLevels]: Record<FactorLevels[Factor], [text: string, tone: Tone]>;
};

const DESCRIPTIONS: LevelDescriptions = {
  colour: {
    good: ['Looks normal', 'healthy'],
    fair: ['Some yellow or brown', 'warning'],
    poor: ['Much yellow or brown', 'critical'],
  },
  leafCondition: {
    good: ['No sign of disease', 'healthy'],
    fair: ['Possible spots or damage', 'warning'],
    poor: ['Looks diseased or damaged', 'critical'],
  },
  growth: {
    unknown: ['Nothing to compare yet', 'neutral'],
    shrinking: ['Less green than before', 'warning'],
    steady: ['About the same', 'healthy'],
    growing: ['Growing', 'healthy'],
  },
  weatherStress: {
    unknown: ['Needs the zone’s location', 'neutral'],
    low: ['Usually suits it', 'healthy'],
    moderate: ['Can be hard on it', 'warning'],
    high: ['Usually hard on it', 'critical'],
  },
};

/** A longer bar is better for every factor. */
export function FactorBreakdown({ score }: { score: HealthScore }): ReactElement[] {
  const { levels } = score;
  const factors = [
    {
      label: 'Leaf colour',
      fraction: score.colour,
      description: DESCRIPTIONS.colour[levels.colour],
    },
    {
      label: 'Leaf condition',
      fraction: score.leafCondition,
      description: DESCRIPTIONS.leafCondition[levels.leafCondition],
    },
    { label: 'Growth', fraction: score.growth, description: DESCRIPTIONS.growth[levels.growth] },
    {
      label: 'Weather',
      fraction: 1 - score.weatherStress,
      description: DESCRIPTIONS.weatherStress[levels.weatherStress],
    },
  ];
  return factors.map(({ label, fraction, description: [text, tone] }) => (
    <Column key={label} gap="xs">
      <Row wrap gap="xs" style={styles.labels}>
        <AppText variant="label">{label}</AppText>
        <SecondaryText>{text}</SecondaryText>
      </Row>
      <ProgressBar label={label} fraction={fraction} tone={tone} />
    </Column>
  ));
}

const styles = StyleSheet.create({ labels: { justifyContent: 'space-between' } });
