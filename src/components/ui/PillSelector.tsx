import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { ScrollView } from 'react-native';
import { radii, spacing } from '@/constants/theme';
import { createStylesHook, useTheme } from '@/contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

export interface PillOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface PillSelectorProps<Value> {
  label: string;
  options: readonly PillOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function PillSelector<Value>({
  label,
  options,
  value,
  onChange,
}: PillSelectorProps<Value>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row wrap gap="sm" role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.pill, isSelected && styles.selectedPill]}
          >
            {option.icon && <Icon name={option.icon} size={18} color={colors[color]} />}
            <AppText variant="label" color={color} style={styles.label}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

interface FilterPillsProps {
  label: string;
  allLabel: string;
  records: { id: string; name: string }[];
  /** Undefined selects all. */
  selectedId: string | undefined;
  onChange: (id: string | undefined) => void;
}

/** One scrolling line that chooses one of the user's records, or all of them. */
export function FilterPills({
  label,
  allLabel,
  records,
  selectedId,
  onChange,
}: FilterPillsProps): ReactElement {
  const styles = useStyles();
  const options = [
    { value: undefined, label: allLabel },
    ...records.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <PillSelector label={label} options={options} value={selectedId} onChange={onChange} />
    </ScrollView>
  );
}

interface FormPillFieldProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> {
  control: Control<Values, unknown, Output>;
  name: Name;
  label: string;
  options: readonly PillOption<FieldPathValue<Values, Name>>[];
}

export function FormPillField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  label,
  options,
}: FormPillFieldProps<Values, Name, Output>): ReactElement {
  const { field } = useController({ control, name });
  return (
    <Column gap="sm">
      <AppText variant="label">{label}</AppText>
      <PillSelector label={label} options={options} value={field.value} onChange={field.onChange} />
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 11,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedPill: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0 },
}));
