import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { WrapRow } from './WrapRow';

/** Two items at opposite edges. The second moves to its own line when they do not both fit. */
export function SplitRow({ children }: PropsWithChildren): ReactElement {
  return <WrapRow style={styles.row}>{children}</WrapRow>;
}

const styles = StyleSheet.create({ row: { justifyContent: 'space-between', rowGap: 2 } });
