import { useState, type ReactElement } from 'react';

import { useDownloadJobs, useDownloads } from '@/hooks/downloads/useDownloads';
import type { Download, DownloadTarget } from '@/models/download';
import type { Trip } from '@/models/trip';
import { getCoverage } from '@/utils/boundingBox';
import { formatPercent } from '@/utils/format';
import { getAccessPoint } from '@/utils/geo';
import { getListedStops } from '@/utils/trip';

import { ActionTile } from '../common/ActionTile';
import { DownloadDetailSheet } from './DownloadDetailSheet';
import { NewDownloadSheet } from './NewDownloadSheet';

/** False once an edit has moved the route out of the trip's download. */
function coversTrip({ tripId, boxes }: Download, trip: Trip): boolean {
  return (
    tripId === trip.id && trip.corridorBoxes.every((bbox) => getCoverage(bbox, boxes) === 'full')
  );
}

function toDownloadTarget(trip: Trip): DownloadTarget {
  const accessPoints = getListedStops(trip).map(getAccessPoint);
  return { boxes: trip.corridorBoxes, trip: { id: trip.id, name: trip.name, accessPoints } };
}

export function TripDownloadTile({ trip }: { trip: Trip }): ReactElement {
  const [openSheet, setOpenSheet] = useState<'new' | 'detail' | null>(null);
  const download = useDownloads().find((candidate) => coversTrip(candidate, trip));
  const job = useDownloadJobs().find(({ plan }) => plan.tripId === trip.id);
  const idleLabel = download ? 'On phone' : 'Download';

  return (
    <>
      <ActionTile
        variant={download ? 'success' : 'secondary'}
        icon={download ? 'checkmark-circle' : 'arrow-down-circle-outline'}
        label={job ? formatPercent(job.progress) : idleLabel}
        isDisabled={!download && trip.corridorBoxes.length === 0}
        onPress={() => setOpenSheet(download ? 'detail' : 'new')}
      />
      {openSheet === 'new' && (
        <NewDownloadSheet
          title="Download this trip"
          description="Keep your stops, and everything within 10 miles of the route, for when the signal goes."
          target={toDownloadTarget(trip)}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'detail' && download && (
        <DownloadDetailSheet download={download} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
