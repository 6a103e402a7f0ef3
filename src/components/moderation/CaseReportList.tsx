import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RowGroup } from '@/components/common/Card';
import { InfoRow } from '@/components/common/InfoRow';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { REPORT_REASON_DETAILS } from '@/constants/communityLabels';
import { spacing } from '@/constants/theme';
import type { CaseReport } from '@/models/community';
import { formatCount, formatTimeAgo } from '@/utils/format';

export function CaseReportList({ reports }: { reports: CaseReport[] }): ReactElement | null {
  if (reports.length === 0) return null;
  return (
    <Section title={formatCount(reports.length, 'open report')}>
      <RowGroup>
        {reports.map(({ id, reason, note, createdAt }) => (
          <InfoRow
            key={id}
            icon={REPORT_REASON_DETAILS[reason].icon}
            iconColor="error"
            title={REPORT_REASON_DETAILS[reason].label}
            description={note}
            style={styles.row}
          >
            <Text variant="caption" color="textSecondary">
              {formatTimeAgo(createdAt)}
            </Text>
          </InfoRow>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.lg } });
