import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/common/useScreenReader';

import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  errorMessage?: string;
}

/** The label above a form control, and the hint or error below it. */
export function Field({
  label,
  hint,
  errorMessage,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  useAnnouncement(errorMessage);
  return (
    <View style={styles.field}>
      <Text variant="smallLabel">{label}</Text>
      {children}
      {errorMessage !== undefined && (
        <Text role="alert" variant="small" color="error">
          {errorMessage}
        </Text>
      )}
      {errorMessage === undefined && hint !== undefined && (
        <Text variant="small" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
