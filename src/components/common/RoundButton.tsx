import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/theme';

import { Glass } from './Glass';
import { IconButton, type IconButtonProps } from './IconButton';

/** An `IconButton` on a glass disc, for headers and for controls that float over a map. */
export function RoundButton(props: IconButtonProps): ReactElement {
  return (
    <Glass style={styles.disc}>
      <IconButton color="text" {...props} />
    </Glass>
  );
}

const styles = StyleSheet.create({ disc: { borderRadius: MIN_TOUCH_SIZE / 2 + 1 } });
