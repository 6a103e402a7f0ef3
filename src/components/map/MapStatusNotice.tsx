import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import type { MapStatus } from '@/models/map';

import { Notice } from '../common/Notice';

const STATUS_TITLES = {
  missing_token: 'This build has no Mapbox token',
  tiles_failed: 'The map didn’t load',
};

interface MapStatusNoticeProps {
  status: Exclude<MapStatus, 'ready'>;
  onShowList: () => void;
}

export function MapStatusNotice({ status, onShowList }: MapStatusNoticeProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.container, { top: insets.top + spacing.sm }]}>
      <Notice
        tone="warning"
        icon="map-outline"
        title={STATUS_TITLES[status]}
        message="Search and the lists still work."
        action={{ label: 'Show the list', onPress: onShowList }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg },
});
