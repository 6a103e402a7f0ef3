import type { ReactElement } from 'react';

import { SubmitCaseButton } from '@/components/submissions/SubmitCaseButton';
import { useLocateUser } from '@/hooks/map/useLocateUser';
import type { BoundingBox } from '@/models/geo';
import type { CameraTarget } from '@/models/map';

import { RoundButton } from '../common/RoundButton';
import { DownloadAreaButton } from '../downloads/DownloadAreaButton';

interface MapButtonsProps {
  bbox: BoundingBox | undefined;
  onListPress: () => void;
  onLocated: (target: CameraTarget) => void;
}

export function MapButtons({ bbox, onListPress, onLocated }: MapButtonsProps): ReactElement {
  const { isLocating, locateUser } = useLocateUser(onLocated);
  return (
    <>
      <DownloadAreaButton bbox={bbox} />
      <RoundButton icon="list" label="List cases in view" onPress={onListPress} />
      <SubmitCaseButton />
      <RoundButton
        icon="navigate-outline"
        label="Show my location"
        isLoading={isLocating}
        onPress={locateUser}
      />
    </>
  );
}
