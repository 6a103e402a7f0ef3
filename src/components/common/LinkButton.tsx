import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import type { Action } from '@/models/action';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface LinkButtonProps extends Action {
  /** Follows `label` for screen readers, where several links share one label. */
  subject?: string;
}

/** A line of link text. Its touch target extends past the line without taking layout space. */
export function LinkButton({ label, onPress, subject }: LinkButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={subject && `${label} ${subject}`}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Text variant="smallLabel" color="link" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
    justifyContent: 'center',
  },
});
