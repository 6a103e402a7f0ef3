import type { ReactElement } from 'react';

import { SubmitCaseButton } from '@/components/submissions/SubmitCaseButton';
import { useLocateUser } from '@/hooks/map/useMapCamera';
import type { CameraTarget } from '@/models/map';

import { RoundButton } from '../common/RoundButton';

interface MapButtonsProps {
  onListPress: () => void;
  onLocated: (target: CameraTarget) => void;
}

export function MapButtons({ onListPress, onLocated }: MapButtonsProps): ReactElement {
  const { isLocating, locateUser } = useLocateUser(onLocated);
  return (
    <>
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
