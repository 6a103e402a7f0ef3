import { useState, type ReactElement } from 'react';

import { useNewDownloadJob } from '@/hooks/downloads/useDownloads';
import type { BoundingBox } from '@/models/geo';
import { getBoxSize } from '@/utils/boundingBox';
import { formatDistance } from '@/utils/format';

import { RoundButton } from '../common/RoundButton';
import { NewDownloadSheet } from './NewDownloadSheet';

function describeArea(bbox: BoundingBox): string {
  const { widthM, heightM } = getBoxSize(bbox);
  return `Keep everything in view, ${formatDistance(widthM)} by ${formatDistance(heightM)}, for when the signal goes.`;
}

/** `bbox` is the map's view, which is undefined until the map has been laid out. */
export function DownloadAreaButton({ bbox }: { bbox: BoundingBox | undefined }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isDownloading = useNewDownloadJob() !== undefined;
  return (
    <>
      <RoundButton
        icon="arrow-down-circle-outline"
        label="Download this area"
        isLoading={isDownloading}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && bbox && (
        <NewDownloadSheet
          title="Download this area"
          description={describeArea(bbox)}
          target={{ boxes: [bbox] }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
