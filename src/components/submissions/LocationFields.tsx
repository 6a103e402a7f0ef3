import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { RowGroup } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Text } from '@/components/common/Text';
import {
  ACCESS_TOO_FAR_MESSAGE,
  type CaseFormControl,
  isAccessPointTooFar,
} from '@/models/caseForm';
import type { Coordinates } from '@/models/geo';
import { formatAccessDistance, formatCoordinates } from '@/utils/coordinates';

import { PointPicker } from './PointPicker';
import { PointsPreview } from './PointsPreview';

/** The pin and the access point: a map of both, and a row that opens the picker for each. */
export function LocationFields({ control }: { control: CaseFormControl }): ReactElement {
  const pin = useController({ control, name: 'point' });
  const access = useController({ control, name: 'accessPoint' });
  const category = useWatch({ control, name: 'category' }) ?? 'strange_story';
  const [openPicker, setOpenPicker] = useState<'pin' | 'access'>();
  const point = pin.field.value;
  const accessPoint = access.field.value;
  const errorMessage = isAccessPointTooFar(point, accessPoint)
    ? ACCESS_TOO_FAR_MESSAGE
    : (pin.fieldState.error ?? (accessPoint ? undefined : access.fieldState.error))?.message;

  function showPicker(picker: 'pin' | 'access'): void {
    setOpenPicker(point ? picker : 'pin');
  }

  function closePicker(): void {
    setOpenPicker(undefined);
  }

  function confirmPin(coordinates: Coordinates): void {
    pin.field.onChange(coordinates);
    setOpenPicker(accessPoint ? undefined : 'access');
  }

  function confirmAccessPoint(coordinates: Coordinates): void {
    access.field.onChange(coordinates);
    closePicker();
  }

  return (
    <>
      <RowGroup>
        {point && <PointsPreview category={category} point={point} accessPoint={accessPoint} />}
        <ListRow
          icon="location"
          title="Case pin"
          subtitle={point ? formatCoordinates(point) : 'Where the story happened'}
          onPress={() => showPicker('pin')}
        />
        <ListRow
          icon="car"
          title="Access point"
          subtitle={
            point && accessPoint
              ? formatAccessDistance(point, accessPoint)
              : 'A safe, public place to stop'
          }
          onPress={() => showPicker('access')}
        />
      </RowGroup>
      {errorMessage !== undefined && (
        <Text role="alert" variant="small" color="error">
          {errorMessage}
        </Text>
      )}
      {openPicker === 'pin' && (
        <PointPicker
          category={category}
          initialPoint={point}
          onConfirm={confirmPin}
          onClose={closePicker}
        />
      )}
      {openPicker === 'access' && (
        <PointPicker
          category={category}
          casePoint={point}
          initialPoint={isAccessPointTooFar(point, accessPoint) ? point : (accessPoint ?? point)}
          onConfirm={confirmAccessPoint}
          onClose={closePicker}
        />
      )}
    </>
  );
}
