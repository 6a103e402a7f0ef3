import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';
import type { Origin } from '@/hooks/location/useOrigin';

import { LinkButton } from '../common/LinkButton';
import { Text } from '../common/Text';
import { WrapRow } from '../common/WrapRow';

interface OriginLineProps {
  /** The words before the origin's name, such as "Starting from". */
  prefix: string;
  origin: Origin;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function OriginLine({ prefix, origin, onPress, style }: OriginLineProps): ReactElement {
  const fallbackLabel = origin.status === 'locating' ? 'your location' : 'a place you choose';
  return (
    <WrapRow style={[styles.line, style]}>
      <Text variant="small" color="textSecondary" maxFontSizeMultiplier={1.5}>
        {prefix}
      </Text>
      <LinkButton
        label={origin.status === 'known' ? origin.label : fallbackLabel}
        onPress={onPress}
      />
    </WrapRow>
  );
}

const styles = StyleSheet.create({ line: { columnGap: spacing.xs, rowGap: 0 } });
