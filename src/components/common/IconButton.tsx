import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, type ColorName } from '@/constants/theme';
import type { IconName } from '@/models/icon';

import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers only. */
  label: string;
  onPress: () => void;
  iconSize?: number;
  color?: ColorName;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  iconSize,
  color = 'textSecondary',
  isLoading,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      {isLoading ? <Spinner color={color} /> : <Icon name={icon} size={iconSize} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
