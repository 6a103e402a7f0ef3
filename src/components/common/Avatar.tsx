import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { categoryFills } from '@/constants/theme';

import { Text } from './Text';

const FILLS = Object.values(categoryFills);

interface AvatarProps {
  displayName: string;
  size: number;
}

/** The name's initial, on a fill that the initial selects. */
export function Avatar({ displayName, size }: AvatarProps): ReactElement {
  const [initial = ''] = displayName.toUpperCase();
  const backgroundColor = FILLS[initial.charCodeAt(0) % FILLS.length];
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, borderRadius: size / 2, backgroundColor }]}
    >
      <Text
        variant="heading"
        color="onFill"
        allowFontScaling={false}
        style={{ fontSize: size * 0.44, lineHeight: size * 0.6 }}
      >
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ disc: { alignItems: 'center', justifyContent: 'center' } });
