import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Glass } from '@/components/common/Glass';
import { Icon } from '@/components/common/Icon';
import { TabBarMask } from '@/components/common/TabBarMask';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { TAB_BAR_HEIGHT } from '@/constants/layout';
import { spacing, type Theme } from '@/constants/theme';
import { useTabBarOffset } from '@/hooks/common/useBottomInset';
import { useStyles } from '@/hooks/common/useTheme';
import type { IoniconName } from '@/models/icon';
import type { TabParamList } from '@/models/navigation';

const TAB_ICONS = {
  Map: 'map',
  Nearby: 'compass',
  Trips: 'car',
  Saved: 'bookmark',
  Profile: 'person-circle',
} as const satisfies Record<keyof TabParamList, IoniconName>;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles(createStyles);
  const bottom = useTabBarOffset();
  const isMapShown = state.routes[state.index]?.name === 'Map';
  return (
    <>
      {!isMapShown && <TabBarMask />}
      <Glass role="tablist" style={[styles.bar, { bottom }]}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const icon = TAB_ICONS[route.name as keyof TabParamList];
          const color = isSelected ? 'link' : 'textSecondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
              <Text variant="captionLabel" color={color} maxFontSizeMultiplier={1.15}>
                {route.name}
              </Text>
            </Touchable>
          );
        })}
      </Glass>
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      position: 'absolute',
      left: spacing.lg,
      right: spacing.lg,
      height: TAB_BAR_HEIGHT,
      flexDirection: 'row',
      padding: spacing.xs,
      borderRadius: TAB_BAR_HEIGHT / 2,
    },
    tab: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: TAB_BAR_HEIGHT / 2,
      overflow: 'hidden',
    },
    selectedTab: { backgroundColor: colors.linkFill },
  });
