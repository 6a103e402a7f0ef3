import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsCompactScreen } from '@/hooks/common/useIsCompactScreen';
import { useLibraryCaseIds } from '@/hooks/library/useLibrary';
import { useTripCount } from '@/hooks/trips/useTrips';
import type { User } from '@/models/account';
import { formatCount, joinDetails } from '@/utils/format';

import { Avatar } from '../common/Avatar';
import { RoundButton } from '../common/RoundButton';
import { Text } from '../common/Text';

/** The longest name that fits on one line at the larger size. */
const LARGE_NAME_MAX_LENGTH = 13;

export function ProfileHeader({ user }: { user: User | null }): ReactElement {
  const navigation = useNavigation();
  const isCompact = useIsCompactScreen();
  const foundCount = useLibraryCaseIds('found').length;
  const savedCount = useLibraryCaseIds('saved').length;
  const tripCount = useTripCount();
  const displayName = user?.displayName ?? 'Explorer';
  return (
    <View style={styles.header}>
      <Avatar displayName={displayName} size={isCompact ? 40 : 58} />
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={isCompact || displayName.length > LARGE_NAME_MAX_LENGTH ? 'heading' : 'title'}
          numberOfLines={2}
        >
          {displayName}
        </Text>
        <Text variant="small" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {user
            ? joinDetails(
                `${foundCount} Found`,
                `${savedCount} saved`,
                formatCount(tripCount, 'trip'),
              )
            : 'Not signed in'}
        </Text>
      </View>
      <RoundButton
        icon="settings-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.xs },
  titles: { flex: 1 },
});
