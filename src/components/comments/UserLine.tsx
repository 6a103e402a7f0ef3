import type { PropsWithChildren, ReactElement } from 'react';
import {
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
  useWindowDimensions,
} from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Text } from '@/components/common/Text';
import { spacing } from '@/constants/theme';

/** Larger text needs the avatar's width for the name. */
const AVATAR_MAX_FONT_SCALE = 1.5;

interface UserLineProps extends PropsWithChildren {
  displayName: string;
  detail: string;
  style?: StyleProp<ViewStyle>;
}

/** A user's avatar and name. `children` sit at the trailing edge. */
export function UserLine({ displayName, detail, style, children }: UserLineProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.line, style]}>
      {fontScale <= AVATAR_MAX_FONT_SCALE && <Avatar displayName={displayName} size={38} />}
      <View style={styles.text}>
        <Text variant="label" numberOfLines={2}>
          {displayName}
        </Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </View>
      {children}
    </View>
  );
}

/** A `UserLine` that is a whole row of a list. */
export function UserRow(props: UserLineProps): ReactElement {
  return <UserLine style={styles.row} {...props} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
