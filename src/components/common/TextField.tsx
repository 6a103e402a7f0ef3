import type { ReactElement, Ref } from 'react';
import { StyleSheet, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { radii, spacing, type Theme } from '@/constants/theme';
import { useStyles, useTheme } from '@/hooks/common/useTheme';

import { Field, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'label' | 'error'> {
  ref?: Ref<NativeTextInput>;
}

export function TextField({
  label,
  hint,
  errorMessage,
  contentStyle,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={errorMessage !== undefined}
        outlineColor={colors.border}
        activeOutlineColor={colors.link}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        outlineStyle={styles.outline}
        contentStyle={[inputProps.multiline && styles.multiline, contentStyle]}
        {...inputProps}
      />
    </Field>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    outline: { borderRadius: radii.button, backgroundColor: colors.surface },
    multiline: { minHeight: 112, paddingTop: spacing.md, paddingBottom: spacing.md },
  });
