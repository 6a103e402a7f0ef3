import { useFocusEffect } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SharedFilterBar } from '@/components/cases/FilterBar';
import { ScrollBody } from '@/components/common/ScrollBody';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { TabScreen } from '@/components/common/TabScreen';
import { MissingOriginState } from '@/components/nearby/MissingOriginState';
import { NearbyList } from '@/components/nearby/NearbyList';
import { OriginLine } from '@/components/search/OriginLine';
import { OriginPicker } from '@/components/search/OriginPicker';
import { NEARBY_RADII_MI } from '@/constants/limits';
import { spacing } from '@/constants/theme';
import { useStores } from '@/hooks/common/useRuntime';
import { useOrigin } from '@/hooks/location/useOrigin';
import { useRefreshPosition } from '@/hooks/location/usePosition';

const RADIUS_OPTIONS = NEARBY_RADII_MI.map((value) => ({ value, label: `${value} mi` }));

export function NearbyScreen(): ReactElement {
  const { preferences } = useStores();
  const radiusMi = useStore(preferences, (state) => state.nearbyRadiusMi);
  const { origin, chooseOrigin } = useOrigin();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  useFocusEffect(useRefreshPosition());

  function setRadius(nearbyRadiusMi: number): void {
    preferences.setState({ nearbyRadiusMi });
  }

  function openPicker(): void {
    setIsPickerOpen(true);
  }

  return (
    <TabScreen
      title="Nearby"
      subtitle={
        <OriginLine prefix={`Within ${radiusMi} miles of`} origin={origin} onPress={openPicker} />
      }
    >
      <View style={styles.controls}>
        <View style={styles.radius}>
          <SegmentedControl
            label="Radius"
            options={RADIUS_OPTIONS}
            value={radiusMi}
            onChange={setRadius}
          />
        </View>
        <SharedFilterBar />
      </View>
      {origin.status === 'known' ? (
        <NearbyList origin={origin.coordinates} radiusMi={radiusMi} onRadiusChange={setRadius} />
      ) : (
        <ScrollBody>
          <MissingOriginState status={origin.status} onChoosePlace={openPicker} />
        </ScrollBody>
      )}
      {isPickerOpen && (
        <OriginPicker onSelect={chooseOrigin} onClose={() => setIsPickerOpen(false)} />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingVertical: spacing.xs },
  radius: { paddingHorizontal: spacing.lg },
});
