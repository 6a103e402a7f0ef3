import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Fade } from '@/components/common/Fade';
import { SceneArt } from '@/components/common/SceneArt';
import { Text } from '@/components/common/Text';
import { radii, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/hooks/common/useTheme';

export function SubmitCaseIntro(): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.banner}>
      <View style={styles.art}>
        <SceneArt scene="lighthouse" />
        <Fade color="night" edge="left" style={styles.fade} />
      </View>
      <View style={styles.text}>
        <Text variant="heading" color="onFill">
          Know a strange place?
        </Text>
        <Text variant="small" color="onFill" style={styles.message}>
          Share one that people may visit. Drafts save as you go.
        </Text>
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    banner: { borderRadius: radii.card, backgroundColor: colors.night, overflow: 'hidden' },
    art: { position: 'absolute', right: 0, width: '42%', height: '100%' },
    fade: { height: '100%' },
    text: { width: '82%', gap: spacing.xs, padding: spacing.lg },
    message: { width: '85%' },
  });
