import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

import { Text } from './Text';

interface TabScreenProps extends PropsWithChildren {
  title: string;
  subtitle?: ReactElement;
  /** `RoundButton`s at the trailing edge. */
  actions?: ReactNode;
}

/** The root screen of a tab: a large title above a `ScrollBody` or a list. */
export function TabScreen({ title, subtitle, actions, children }: TabScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="display">
            {title}
          </Text>
          {subtitle}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
});
