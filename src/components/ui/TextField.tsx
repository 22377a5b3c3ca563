import type { ReactElement, Ref } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { fonts, radii, spacing, typography } from '@/constants/theme';
import { createStylesHook, useTheme } from '@/contexts/ThemeContext';
import { AppText, SecondaryText } from './AppText';
import { Column } from './Layout';

interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          error !== undefined && styles.invalid,
        ]}
        {...inputProps}
      />
      {error !== undefined && (
        <SecondaryText color="error" role="alert">
          {error}
        </SecondaryText>
      )}
      {error === undefined && hint !== undefined && <SecondaryText>{hint}</SecondaryText>}
    </Column>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  input: {
    minHeight: 48,
    padding: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  invalid: { borderColor: colors.error },
}));
