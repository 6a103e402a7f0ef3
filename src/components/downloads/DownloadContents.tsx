import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { useRuntime } from '@/hooks/common/useRuntime';
import type { DownloadPlan, TilePlan } from '@/models/download';
import { formatBytes, formatCount, joinDetails } from '@/utils/format';

import { RowGroup } from '../common/Card';
import { InfoRow } from '../common/InfoRow';

const DETAIL_DESCRIPTIONS: Record<TilePlan['detail'], string> = {
  streets: 'Down to street level.',
  streets_at_stops: 'Main roads, and streets at each stop.',
  main_roads: 'Main roads and towns. A smaller area also gets streets.',
};

interface DownloadContentsProps {
  plan: Pick<DownloadPlan, 'estimate' | 'tilePlan'>;
  /** False for a finished download that has no map. */
  hasTiles?: boolean;
}

/** What a download holds, with the size of each part. */
export function DownloadContents({ plan, hasTiles = true }: DownloadContentsProps): ReactElement {
  const { tileStore } = useRuntime();
  const { estimate, tilePlan } = plan;

  function getMissingMapReason(): string {
    if (!tileStore) return 'This build has no Mapbox token.';
    return tilePlan
      ? 'It didn’t download. Refresh to try again.'
      : 'Your other downloads use all the room for maps.';
  }

  return (
    <RowGroup>
      <InfoRow
        icon="book"
        iconColor="haunting"
        title={joinDetails(
          formatCount(estimate.caseCount, 'case'),
          formatBytes(estimate.sizeBytes),
        )}
        description={`Stories, access notes and ${formatCount(estimate.placeCount, 'place name')} to search.`}
        style={styles.row}
      />
      {tilePlan && hasTiles ? (
        <InfoRow
          icon="map"
          iconColor="cryptid"
          title={joinDetails('Map', `about ${formatBytes(tilePlan.estimatedBytes)}`)}
          description={`${DETAIL_DESCRIPTIONS[tilePlan.detail]} The map’s size is an estimate.`}
          style={styles.row}
        />
      ) : (
        <InfoRow
          icon="alert-circle"
          iconColor="warning"
          title="No offline map"
          description={`${getMissingMapReason()} Cases, lists and search still work.`}
          style={styles.row}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.lg } });
