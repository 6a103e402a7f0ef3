import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_DETAILS } from '@/constants/categories';
import { spacing } from '@/constants/theme';
import { useDistanceLabel } from '@/hooks/location/useDistanceLabel';
import type { CaseSummary } from '@/models/case';
import { joinDetails } from '@/utils/format';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

export function CaseHeading({ caseSummary }: { caseSummary: CaseSummary }): ReactElement {
  const distanceLabel = useDistanceLabel(caseSummary);
  const { icon, label } = CATEGORY_DETAILS[caseSummary.category];
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title" align="center" maxFontSizeMultiplier={1.4}>
        {caseSummary.title}
      </Text>
      <Text variant="small" color="textSecondary" align="center">
        <Icon name={icon} size={15} color={caseSummary.category} />{' '}
        {joinDetails(label, caseSummary.locality, distanceLabel)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
});
