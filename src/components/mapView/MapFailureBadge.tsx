import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../common/Badge';

export function MapFailureBadge({ top }: { top: number }): ReactElement {
  return (
    <View style={[styles.badge, { top }]}>
      <Badge tone="warning" icon="alert-circle" label="The map didn’t load" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', alignSelf: 'center', pointerEvents: 'none' },
});
