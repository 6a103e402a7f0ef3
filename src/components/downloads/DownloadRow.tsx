import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useRuntime } from '@/hooks/common/useRuntime';
import { useDownloadJobs } from '@/hooks/downloads/useDownloads';
import type { CoverScene } from '@/models/case';
import type { Download, DownloadJob } from '@/models/download';
import { formatDownloadSize } from '@/utils/download';
import { formatCount, formatTimeAgo, joinDetails } from '@/utils/format';

import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { SceneArt } from '../common/SceneArt';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { WrapRow } from '../common/WrapRow';
import { DownloadDetailSheet } from './DownloadDetailSheet';
import { DownloadProgress } from './DownloadProgress';

interface RowContentProps extends PropsWithChildren {
  name: string;
  scene?: CoverScene;
}

function RowContent({ name, scene = 'lonely_road', children }: RowContentProps): ReactElement {
  return (
    <>
      <SceneArt scene={scene} style={styles.art} />
      <View style={styles.details}>
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        {children}
      </View>
    </>
  );
}

interface DownloadJobRowProps {
  job: DownloadJob;
  scene?: CoverScene;
}

export function DownloadJobRow({ job, scene }: DownloadJobRowProps): ReactElement {
  const { downloadManager } = useRuntime();
  return (
    <View style={[styles.row, styles.jobRow]}>
      <RowContent name={job.plan.name} scene={scene}>
        <DownloadProgress progress={job.progress} />
      </RowContent>
      <IconButton
        icon="close-circle"
        label={`Cancel ${job.plan.name}`}
        onPress={() => downloadManager.cancelDownload(job.plan.id)}
      />
    </View>
  );
}

export function DownloadRow({ download }: { download: Download }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const refreshJob = useDownloadJobs().find(({ plan }) => plan.id === download.id);
  if (refreshJob) return <DownloadJobRow job={refreshJob} scene={download.coverScene} />;

  const caseCountLabel = formatCount(download.estimate.caseCount, 'case');
  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)} style={styles.row}>
        <RowContent name={download.name} scene={download.coverScene}>
          <Text variant="small" color="textSecondary">
            {joinDetails(caseCountLabel, formatDownloadSize(download))}
          </Text>
          <WrapRow>
            <Text variant="small" color="textSecondary">
              Updated {formatTimeAgo(download.updatedAt)}
            </Text>
            {download.tripId !== undefined && <Badge tone="info" icon="car" label="Trip" />}
            {!download.hasTiles && <Badge tone="warning" label="No map" />}
          </WrapRow>
        </RowContent>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Touchable>
      {isSheetOpen && (
        <DownloadDetailSheet download={download} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  jobRow: { paddingRight: 0 },
  art: { width: 62, height: 62, borderRadius: radii.thumbnail },
  details: { flex: 1, gap: 2 },
});
