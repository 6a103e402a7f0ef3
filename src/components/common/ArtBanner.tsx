import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/hooks/common/useTheme';
import type { CoverScene } from '@/models/case';

import { Fade } from './Fade';
import { Icon } from './Icon';
import { SceneArt } from './SceneArt';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { WrapRow } from './WrapRow';

interface ArtBannerProps {
  scene: CoverScene;
  title: string;
  message: string;
  /** Omit it for a banner that only shows a state. */
  onPress?: () => void;
  /** Shows the Premium lock. */
  isLocked?: boolean;
}

export function ArtBanner({
  scene,
  title,
  message,
  onPress,
  isLocked = false,
}: ArtBannerProps): ReactElement {
  const styles = useStyles(createStyles);
  const content = (
    <>
      <View style={styles.art}>
        <SceneArt scene={scene} />
        <Fade color="night" edge="left" style={styles.fade} />
      </View>
      <View style={styles.text}>
        <WrapRow>
          <Text variant="heading" color="onFill" maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          {isLocked && <Icon name="lock-closed" size={15} color="onFill" />}
        </WrapRow>
        <Text variant="small" color="onFill" maxFontSizeMultiplier={1.4}>
          {message}
        </Text>
      </View>
    </>
  );

  if (!onPress) return <View style={styles.banner}>{content}</View>;
  return (
    <Touchable
      aria-label={isLocked ? `${title}, needs Premium` : title}
      accessibilityHint={message}
      onPress={() => onPress()}
      style={styles.banner}
    >
      {content}
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    banner: {
      minHeight: 108,
      justifyContent: 'center',
      borderRadius: radii.card,
      backgroundColor: colors.night,
      overflow: 'hidden',
    },
    art: { position: 'absolute', top: 0, right: 0, bottom: 0, width: '44%' },
    fade: { left: -1, width: '55%', height: '100%' },
    text: { width: '60%', gap: spacing.xs, paddingLeft: spacing.lg, paddingVertical: spacing.lg },
  });
