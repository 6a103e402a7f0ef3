import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/common/RoundButton';
import { SearchOverlay } from '@/components/search/SearchOverlay';
import { spacing } from '@/constants/theme';
import { useLocateUser } from '@/hooks/map/useLocateUser';
import { NEIGHBORHOOD_ZOOM } from '@/hooks/submissions/usePickerCamera';
import type { Coordinates } from '@/models/geo';

import { CoordinatesDialog } from './CoordinatesDialog';

interface PointPickerToolsProps {
  onMove: (center: Coordinates, zoom?: number) => void;
}

/** Three ways to move the crosshair without dragging the map. */
export function PointPickerTools({ onMove }: PointPickerToolsProps): ReactElement {
  const [openTool, setOpenTool] = useState<'search' | 'coordinates'>();
  const { isLocating, locateUser } = useLocateUser(
    (target) => 'center' in target && onMove(target.center),
  );

  function closeTool(): void {
    setOpenTool(undefined);
  }

  function selectPoint(center: Coordinates, zoom?: number): void {
    closeTool();
    onMove(center, zoom);
  }

  return (
    <View style={styles.tools}>
      <RoundButton
        icon="keypad-outline"
        label="Type coordinates"
        onPress={() => setOpenTool('coordinates')}
      />
      <RoundButton icon="search" label="Search for a town" onPress={() => setOpenTool('search')} />
      <RoundButton
        icon="navigate"
        color="link"
        label="Use my location"
        isLoading={isLocating}
        onPress={locateUser}
      />
      {openTool === 'search' && (
        <SearchOverlay
          onSelectPlace={(place) => selectPoint(place, NEIGHBORHOOD_ZOOM)}
          onClose={closeTool}
        />
      )}
      {openTool === 'coordinates' && (
        <CoordinatesDialog onSubmit={selectPoint} onClose={closeTool} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', alignSelf: 'flex-end', gap: spacing.sm },
});
