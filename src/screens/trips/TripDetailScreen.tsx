import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from '@/components/common/RoundButton';
import { SCREEN_HEADER_HEIGHT, ScreenHeader } from '@/components/common/ScreenHeader';
import { AlongTheWay } from '@/components/trips/AlongTheWay';
import { Itinerary } from '@/components/trips/Itinerary';
import { TripActions } from '@/components/trips/TripActions';
import { TripMap } from '@/components/trips/TripMap';
import { TripMenu } from '@/components/trips/TripMenu';
import { TripProgressCard } from '@/components/trips/TripProgressCard';
import { TripSheet } from '@/components/trips/TripSheet';
import { useScreenTrip } from '@/hooks/trips/useScreenTrip';
import { useTripSync } from '@/hooks/trips/useTrips';
import type { ScreenProps } from '@/models/navigation';

const SPLIT_HEIGHT_RATIO = 0.61;
/** Shows the heading and the action tiles. */
const COLLAPSED_HEIGHT = 160;

export function TripDetailScreen({ route }: ScreenProps<'TripDetail'>): ReactElement | null {
  const { tripId } = route.params;
  const trip = useScreenTrip(tripId);
  const insets = useSafeAreaInsets();
  const splitHeight = Math.round(useSafeAreaFrame().height * SPLIT_HEIGHT_RATIO);
  const collapsedHeight = COLLAPSED_HEIGHT + insets.bottom;
  const [isCollapsed, setIsCollapsed] = useState(false);
  useTripSync(tripId);
  if (!trip) return null;

  const mapInsets = {
    top: insets.top + SCREEN_HEADER_HEIGHT / 2,
    bottom: isCollapsed ? collapsedHeight : splitHeight,
  };
  return (
    <View style={styles.screen}>
      <TripMap trip={trip} insets={mapInsets} />
      <ScreenHeader
        actions={
          <TripMenu
            trip={trip}
            renderButton={(openMenu) => (
              <RoundButton icon="ellipsis-horizontal" label="More" onPress={openMenu} />
            )}
          />
        }
      />
      <TripSheet
        tripId={tripId}
        collapsedHeight={collapsedHeight}
        splitHeight={splitHeight}
        onCollapsedChange={setIsCollapsed}
      >
        <Itinerary
          trip={trip}
          header={
            <>
              <TripActions trip={trip} />
              <TripProgressCard trip={trip} />
            </>
          }
          footer={<AlongTheWay trip={trip} />}
        />
      </TripSheet>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
