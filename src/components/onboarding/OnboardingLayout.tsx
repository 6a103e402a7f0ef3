import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { darkTheme, radii, spacing } from '@/constants/theme';
import { useIsCompactScreen } from '@/hooks/common/useIsCompactScreen';
import type { CoverScene } from '@/models/case';

import { ThemeProvider } from '../app/ThemeProvider';
import { Fade } from '../common/Fade';
import { SceneArt } from '../common/SceneArt';
import { Text } from '../common/Text';

interface OnboardingLayoutProps extends PropsWithChildren {
  scene: CoverScene;
  title: string;
}

/** A night scene under the wordmark, with a card at the bottom. It is dark in both appearances. */
export function OnboardingLayout({ scene, title, children }: OnboardingLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactScreen();
  const isFocused = useIsFocused();
  return (
    <ThemeProvider theme={darkTheme}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView
        bounces={false}
        style={styles.screen}
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top + spacing.md, paddingBottom: insets.bottom + spacing.sm },
        ]}
      >
        <Text variant="display" align="center" maxFontSizeMultiplier={1} style={styles.wordmark}>
          Lorepike
        </Text>
        <View style={styles.art}>
          <SceneArt scene={scene} contentPosition={{ top: '20%' }} />
          <Fade color="night" edge="top" style={styles.topFade} />
          <Fade color="night" edge="bottom" style={styles.bottomFade} />
        </View>
        <View style={[styles.card, isCompact && styles.compactCard]}>
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          {children}
        </View>
      </ScrollView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: darkTheme.colors.night },
  content: { flexGrow: 1 },
  wordmark: { zIndex: 1, fontSize: 40, lineHeight: 50 },
  art: { flex: 1, minHeight: 124, marginTop: -spacing.xxl, marginBottom: -spacing.xl },
  topFade: { top: -1, height: '28%' },
  bottomFade: { bottom: -1, height: '16%' },
  card: {
    gap: spacing.lg,
    marginHorizontal: spacing.md,
    padding: spacing.lg + spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: darkTheme.colors.surface,
  },
  compactCard: { gap: spacing.md, padding: spacing.lg },
});
