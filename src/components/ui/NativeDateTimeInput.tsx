import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import type { DateTimeInputProps } from '@/service/device/types';
import { formatDate, formatTime } from '@/utils/dates';
import { Button } from './Button';

/** iOS has an inline control; Android shows a dialog for as long as the picker is mounted. */
export function NativeDateTimeInput({
  label,
  onChange,
  ...pickerProps
}: DateTimeInputProps): ReactElement {
  const { colors } = useTheme();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const picker = (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      accentColor={colors.primary}
      onDismiss={() => setIsDialogOpen(false)}
      onValueChange={(_event, value) => {
        setIsDialogOpen(false);
        onChange(value);
      }}
    />
  );
  if (Platform.OS === 'ios') return picker;

  const title = (pickerProps.mode === 'date' ? formatDate : formatTime)(pickerProps.value);
  return (
    <>
      <Button
        isCompact
        variant="secondary"
        title={title}
        label={`${label}, ${title}`}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && picker}
    </>
  );
}
