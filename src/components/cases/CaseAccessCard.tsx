import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { Case } from '@/models/case';
import { formatCoordinates } from '@/utils/coordinates';
import { formatDate } from '@/utils/format';
import { getAccessPoint } from '@/utils/geo';

import { RowGroup } from '../common/Card';
import { InfoRow } from '../common/InfoRow';
import { Text } from '../common/Text';
import { CasePointsMap } from './CasePointsMap';

export function CaseAccessCard({ fullCase }: { fullCase: Case }): ReactElement {
  const { accessNote, accessCheckedAt, safetyNote } = fullCase;
  return (
    <RowGroup>
      <View>
        <CasePointsMap caseSummary={fullCase} />
        <InfoRow
          icon="car"
          iconColor="link"
          title="Public access"
          description={accessNote}
          style={styles.row}
        >
          <Text selectable variant="smallLabel">
            {formatCoordinates(getAccessPoint(fullCase))}
          </Text>
          <Text variant="caption" color={accessCheckedAt === null ? 'textSecondary' : 'success'}>
            {accessCheckedAt === null
              ? 'No moderator has checked these access details yet.'
              : `Access checked by a moderator on ${formatDate(accessCheckedAt)}.`}
          </Text>
        </InfoRow>
      </View>
      <InfoRow icon="shield-checkmark" iconColor="uap" title="Stay safe" style={styles.row}>
        {safetyNote !== null && (
          <Text variant="smallLabel" color="warning">
            {safetyNote}
          </Text>
        )}
        <Text variant="small" color="textSecondary">
          Respect private property, posted rules, local laws and your surroundings.
        </Text>
      </InfoRow>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.lg } });
