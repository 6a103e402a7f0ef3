import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/common/useTheme';
import type { IconName } from '@/models/icon';

import { Glass } from './Glass';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  iconColor?: ColorName;
  /** The fill while selected. Defaults to the primary color. */
  selectedFill?: string;
  /** Use "radio" where only one chip of a group can be selected. */
  role?: 'checkbox' | 'radio';
}

export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  iconColor = 'link',
  selectedFill,
  role = 'checkbox',
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Glass style={styles.glass}>
      <Touchable
        role={role}
        aria-label={label}
        aria-checked={isSelected}
        onPress={() => onPress()}
        style={[styles.chip, isSelected && { backgroundColor: selectedFill ?? colors.primary }]}
      >
        {icon && <Icon name={icon} size={17} color={isSelected ? 'onFill' : iconColor} />}
        <Text
          variant="smallLabel"
          color={isSelected ? 'onFill' : 'text'}
          maxFontSizeMultiplier={1.5}
        >
          {label}
        </Text>
      </Touchable>
    </Glass>
  );
}

const styles = StyleSheet.create({
  glass: { borderRadius: MIN_TOUCH_SIZE / 2, boxShadow: 'none' },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md + 2,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
});
