import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useDistanceLabel } from '@/hooks/location/useDistanceLabel';
import type { CaseSummary } from '@/models/case';
import { joinDetails } from '@/utils/format';

import { Text } from '../common/Text';
import { WrapRow } from '../common/WrapRow';
import { CategoryLabel } from './CategoryLabel';

export function CaseHeading({ caseSummary }: { caseSummary: CaseSummary }): ReactElement {
  const distanceLabel = useDistanceLabel(caseSummary);
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title" align="center" maxFontSizeMultiplier={1.4}>
        {caseSummary.title}
      </Text>
      <WrapRow style={styles.details}>
        <CategoryLabel category={caseSummary.category} />
        <Text variant="small" color="textSecondary" align="center">
          {joinDetails(caseSummary.locality, distanceLabel)}
        </Text>
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  details: { justifyContent: 'center', columnGap: spacing.md, rowGap: 0 },
});
