import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ACCESS_TYPE_DETAILS, VERIFICATION_DETAILS } from '@/constants/caseLabels';
import { CATEGORY_DETAILS } from '@/constants/categories';
import { spacing } from '@/constants/theme';
import { useDistanceLabel } from '@/hooks/location/useDistanceLabel';
import type { CaseSummary } from '@/models/case';
import { joinDetails } from '@/utils/format';

import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { WrapRow } from '../common/WrapRow';

/** A longer title would push the actions off a small phone at the larger size. */
const LARGE_TITLE_MAX_LENGTH = 40;

export function CaseHeading({ caseSummary }: { caseSummary: CaseSummary }): ReactElement {
  const distanceLabel = useDistanceLabel(caseSummary);
  const { icon, label } = CATEGORY_DETAILS[caseSummary.category];
  return (
    <View style={styles.heading}>
      <Text
        role="heading"
        variant={caseSummary.title.length > LARGE_TITLE_MAX_LENGTH ? 'heading' : 'title'}
        align="center"
      >
        {caseSummary.title}
      </Text>
      <Text variant="small" color="textSecondary" align="center">
        <Icon name={icon} size={15} color={caseSummary.category} />{' '}
        {joinDetails(label, caseSummary.locality, distanceLabel)}
      </Text>
      <WrapRow style={styles.badges}>
        <Badge {...VERIFICATION_DETAILS[caseSummary.verification]} />
        {caseSummary.accessType && <Badge {...ACCESS_TYPE_DETAILS[caseSummary.accessType]} />}
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  badges: { justifyContent: 'center', marginTop: spacing.xs },
});
