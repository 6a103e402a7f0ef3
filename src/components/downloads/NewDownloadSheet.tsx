import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactElement } from 'react';

import { useRuntime } from '@/hooks/common/useRuntime';
import { useStartDownload } from '@/hooks/downloads/useDownloadMutations';
import { useDownloadPlan } from '@/hooks/downloads/useDownloadPlan';
import { useDownloads, useNewDownloadJob } from '@/hooks/downloads/useDownloads';
import type { DownloadJob, DownloadTarget } from '@/models/download';
import { getErrorMessage } from '@/services/api/errorMessages';
import { hasStatus } from '@/services/api/errors';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { Sheet } from '../common/Sheet';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { Text } from '../common/Text';
import { DownloadContents } from './DownloadContents';
import { DownloadProgress } from './DownloadProgress';

interface NewDownloadSheetProps {
  title: string;
  description: string;
  target: DownloadTarget;
  onClose: () => void;
}

function DownloadSteps({ description, target, onClose }: NewDownloadSheetProps): ReactElement {
  const { data: plan, error, refetch } = useDownloadPlan(target);
  const job = useNewDownloadJob(target.trip?.id);
  const startDownload = useStartDownload();

  if (job) return <ProgressStep job={job} />;
  if (plan) {
    return (
      <>
        <Text color="textSecondary">{description}</Text>
        <DownloadContents plan={plan} />
        <Button
          icon="arrow-down-circle"
          label="Start download"
          onPress={() => startDownload.mutate({ ...plan, id: randomUUID() })}
        />
      </>
    );
  }
  if (!error) {
    return (
      <Skeleton>
        <SkeletonBlock height={190} />
        <SkeletonBlock height={50} />
      </Skeleton>
    );
  }
  if (!hasStatus(error, 422)) return <ErrorState error={error} onRetry={refetch} />;
  return (
    <EmptyState
      icon="scan-outline"
      title="Too much for one download"
      message={`${getErrorMessage(error)} ${target.trip ? 'Download it in parts from the Map.' : 'Zoom in and try again.'}`}
      action={{ label: 'OK', onPress: onClose }}
    />
  );
}

function ProgressStep({ job }: { job: DownloadJob }): ReactElement {
  const { downloadManager } = useRuntime();
  return (
    <>
      <Text color="textSecondary">You can keep browsing. Leave Lorepike open until it’s done.</Text>
      <DownloadContents plan={job.plan} />
      <DownloadProgress progress={job.progress} />
      <Button
        variant="secondary"
        label="Cancel download"
        onPress={() => downloadManager.cancelDownload(job.plan.id)}
      />
    </>
  );
}

/** Shows the size of `target`, then the progress. Closing the sheet does not cancel the download. */
export function NewDownloadSheet(props: NewDownloadSheetProps): ReactElement {
  const { title, target, onClose } = props;
  const job = useNewDownloadJob(target.trip?.id);
  const [downloadId, setDownloadId] = useState<string>();
  if (job && job.plan.id !== downloadId) setDownloadId(job.plan.id);

  const isComplete = useDownloads().some(({ id }) => id === downloadId);
  useEffect(() => {
    if (isComplete) onClose();
  }, [isComplete, onClose]);

  return (
    <Sheet title={title} onClose={onClose}>
      <DownloadSteps {...props} />
    </Sheet>
  );
}
