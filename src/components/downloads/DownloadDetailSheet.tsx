import { useState, type ReactElement } from 'react';

import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useDeleteDownload, useRefreshDownload } from '@/hooks/downloads/useDownloadMutations';
import type { Download } from '@/models/download';
import { formatTimeAgo } from '@/utils/format';

import { RowGroup } from '../common/Card';
import { DestructiveDialog } from '../common/DestructiveDialog';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { DownloadContents } from './DownloadContents';

interface DownloadDetailSheetProps {
  download: Download;
  onClose: () => void;
}

export function DownloadDetailSheet({ download, onClose }: DownloadDetailSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const refreshDownload = useRefreshDownload();
  const deleteDownload = useDeleteDownload();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function handleRefresh(): void {
    refreshDownload.mutate(download.id);
    onClose();
  }

  if (isConfirmingDelete) {
    return (
      <DestructiveDialog
        title="Delete this download?"
        message={`“${download.name}” will need a connection again. Your saved cases and trips stay.`}
        confirmLabel="Delete download"
        onConfirm={() => deleteDownload.mutate(download.id)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={download.name} onClose={onClose}>
      <DownloadContents plan={download} hasTiles={download.hasTiles} />
      <RowGroup>
        <ListRow
          kind="action"
          icon="refresh"
          title="Refresh"
          subtitle={
            isOnline ? `Updated ${formatTimeAgo(download.updatedAt)}` : 'Needs a connection'
          }
          isDisabled={!isOnline}
          onPress={handleRefresh}
        />
        <ListRow
          kind="destructive"
          icon="trash-outline"
          title="Delete"
          onPress={() => setIsConfirmingDelete(true)}
        />
      </RowGroup>
    </Sheet>
  );
}
