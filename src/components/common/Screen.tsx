import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** A stack screen: a header above a `ScrollBody` or a list. */
export function Screen({
  children,
  ...headerProps
}: PropsWithChildren<ScreenHeaderProps>): ReactElement {
  return (
    <View style={styles.screen}>
      <ScreenHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
