import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/hooks/common/useTheme';
import { useTripProgress } from '@/hooks/trips/useTripProgress';
import type { Trip } from '@/models/trip';
import { getListedStops, getRouteLegs } from '@/utils/trip';
import { formatTripTotals } from '@/utils/tripFormat';

import { Badge } from '../common/Badge';
import { IconButton } from '../common/IconButton';
import { SceneArt } from '../common/SceneArt';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { WrapRow } from '../common/WrapRow';
import { RouteSketch } from './RouteSketch';
import { TripMenu } from './TripMenu';

const PICTURE_HEIGHT = 124;

export function TripCard({ trip }: { trip: Trip }): ReactElement {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { isStarted } = useTripProgress(trip);
  return (
    <View>
      <Touchable onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}>
        <View style={styles.pictures}>
          <SceneArt
            scene={getListedStops(trip)[0]?.coverScene ?? 'lonely_road'}
            style={styles.art}
          />
          {getRouteLegs(trip).length > 0 && (
            <View style={styles.sketch}>
              <RouteSketch trip={trip} />
            </View>
          )}
        </View>
        <View style={styles.details}>
          <Text variant="heading" numberOfLines={2} style={styles.name}>
            {trip.name}
          </Text>
          <WrapRow>
            <Text variant="small" color="textSecondary">
              {formatTripTotals(trip)}
            </Text>
            {isStarted && <Badge tone="success" icon="navigate" label="On the road" />}
          </WrapRow>
        </View>
      </Touchable>
      <View style={styles.menuButton}>
        <TripMenu
          trip={trip}
          renderButton={(openMenu) => (
            <IconButton
              icon="ellipsis-horizontal"
              label={`More for ${trip.name}`}
              onPress={openMenu}
            />
          )}
        />
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    pictures: {
      height: PICTURE_HEIGHT,
      flexDirection: 'row',
      margin: spacing.xs,
      marginBottom: 0,
      borderRadius: radii.thumbnail,
      overflow: 'hidden',
    },
    art: { flex: 4 },
    sketch: { flex: 7, backgroundColor: colors.mapLand },
    details: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    name: { marginRight: spacing.xxl },
    menuButton: { position: 'absolute', top: PICTURE_HEIGHT + spacing.sm, right: spacing.xs },
  });
