import { format, isValid, parse } from 'date-fns';
import type { ReactElement } from 'react';
import { fonts, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { DateTimeInputProps } from '@/service/device/types';

export function BrowserDateTimeInput({
  label,
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimeInputProps): ReactElement {
  const { tones, isDark } = useTheme();
  const pattern = mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm';
  return (
    <input
      type={mode}
      aria-label={label}
      value={format(value, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      max={maximumDate && format(maximumDate, pattern)}
      onChange={(event) => {
        const parsed = parse(event.target.value, pattern, value);
        if (mode === 'date') parsed.setHours(value.getHours(), value.getMinutes());
        if (isValid(parsed)) onChange(parsed);
      }}
      style={{
        padding: spacing.md,
        border: 0,
        borderRadius: radii.pill,
        background: tones.healthy.tint,
        color: tones.healthy.text,
        colorScheme: isDark ? 'dark' : 'light',
        font: `14px ${fonts.medium}`,
      }}
    />
  );
}
