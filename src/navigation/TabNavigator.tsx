import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useSessionKey } from '@/hooks/account/useSession';
import { useInterruptedFormRecovery } from '@/hooks/photos/usePhotoPicker';
import type { TabParamList } from '@/models/navigation';
import { ProfileScreen } from '@/screens/account/ProfileScreen';
import { MapScreen } from '@/screens/discover/MapScreen';
import { NearbyScreen } from '@/screens/discover/NearbyScreen';
import { SavedScreen } from '@/screens/library/SavedScreen';
import { TripsScreen } from '@/screens/trips/TripsScreen';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const sessionKey = useSessionKey();
  useInterruptedFormRecovery();

  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Group navigationKey={sessionKey}>
        <Tab.Screen name="Map" component={MapScreen} />
        <Tab.Screen name="Nearby" component={NearbyScreen} />
        <Tab.Screen name="Trips" component={TripsScreen} />
        <Tab.Screen name="Saved" component={SavedScreen} />
      </Tab.Group>
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
