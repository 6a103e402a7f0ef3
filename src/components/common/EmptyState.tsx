import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Theme } from '@/constants/theme';
import { useIsCompactScreen } from '@/hooks/common/useIsCompactScreen';
import { useStyles } from '@/hooks/common/useTheme';
import type { Action } from '@/models/action';
import type { CoverScene } from '@/models/case';
import type { IconName } from '@/models/icon';

import { Button } from './Button';
import { Icon } from './Icon';
import { SceneArt } from './SceneArt';
import { Text } from './Text';

type EmptyStateProps = { title: string; message: string; action?: Action } & (
  { scene: CoverScene } | { icon: IconName }
);

export function EmptyState({ title, message, action, ...art }: EmptyStateProps): ReactElement {
  const styles = useStyles(createStyles);
  const isCompact = useIsCompactScreen();
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      {'scene' in art ? (
        <SceneArt scene={art.scene} style={[styles.scene, isCompact && styles.compactScene]} />
      ) : (
        <View style={[styles.glyph, isCompact && styles.compactGlyph]}>
          <Icon name={art.icon} size={isCompact ? 22 : 32} color="link" />
        </View>
      )}
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {action && <Button {...action} style={styles.button} />}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: {
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xl,
    },
    scene: { width: 148, height: 148, borderRadius: 74, marginBottom: spacing.md },
    compactContainer: { paddingHorizontal: 0, paddingVertical: spacing.sm },
    compactScene: { width: 84, height: 84, marginBottom: 0 },
    glyph: {
      width: 72,
      height: 72,
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: spacing.sm,
      borderRadius: radii.pill,
      backgroundColor: colors.linkFill,
    },
    compactGlyph: { width: 44, height: 44, marginBottom: 0 },
    button: { minWidth: 180, marginTop: spacing.md },
  });
