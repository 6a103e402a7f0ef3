import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Button, type ButtonProps } from './Button';

/** Two buttons of equal width, side by side. */
export function ButtonPair({
  leading,
  trailing,
}: {
  leading: ButtonProps;
  trailing: ButtonProps;
}): ReactElement {
  return (
    <View style={styles.row}>
      <Button {...leading} style={styles.button} />
      <Button {...trailing} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
