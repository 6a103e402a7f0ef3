import { Children, Fragment, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/hooks/common/useTheme';

/** A padded surface for free-form content. */
export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles(createStyles);
  return <View style={[styles.surface, styles.rounded, styles.padded, style]} {...props} />;
}

/** A surface that draws a separator between its children. */
export function RowGroup({ children, style, ...props }: ViewProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.surface, styles.rounded, style]} {...props}>
      {Children.map(Children.toArray(children), (child, index) => (
        <Fragment>
          {index > 0 && <View style={styles.separator} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

interface RowGroupCellProps extends ViewProps {
  index: number;
  rowCount: number;
}

/** One row of a virtualized list, drawn so that the rows together look like a `RowGroup`. */
export function RowGroupCell({ index, rowCount, children }: RowGroupCellProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View
      style={[styles.surface, index === 0 && styles.first, index === rowCount - 1 && styles.last]}
    >
      {index > 0 && <View style={styles.separator} />}
      {children}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    surface: { backgroundColor: colors.surface, overflow: 'hidden' },
    rounded: { borderRadius: radii.card },
    padded: { padding: spacing.lg, gap: spacing.md },
    first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
    last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
    separator: {
      height: StyleSheet.hairlineWidth,
      marginLeft: spacing.lg,
      backgroundColor: colors.border,
    },
  });
