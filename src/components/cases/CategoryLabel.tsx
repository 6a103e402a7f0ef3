import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_DETAILS } from '@/constants/categories';
import { spacing } from '@/constants/theme';
import type { Category } from '@/models/case';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

export function CategoryLabel({ category }: { category: Category }): ReactElement {
  const { icon, label } = CATEGORY_DETAILS[category];
  return (
    <View style={styles.label}>
      <Icon name={icon} size={15} color={category} />
      <Text variant="small" color="textSecondary" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
