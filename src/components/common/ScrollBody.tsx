import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { spacing, type Theme } from '@/constants/theme';
import { useBottomInset } from '@/hooks/common/useBottomInset';
import { useStyles } from '@/hooks/common/useTheme';

import { Fade } from './Fade';

interface ScrollBodyProps extends ScrollViewProps {
  /** Pinned below the content, and above the keyboard while that is open. */
  footer?: ReactNode;
}

/** Padded, scrolling content that keeps the focused field above the keyboard. */
export function ScrollBody({
  footer,
  contentContainerStyle,
  ...props
}: ScrollBodyProps): ReactElement {
  const styles = useStyles(createStyles);
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = spacing.lg + (footer ? 0 : bottomInset);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
        {...props}
      />
      {Boolean(footer) && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={[styles.footer, { paddingBottom: bottomInset }]}
        >
          <Fade color="background" edge="bottom" style={styles.footerFade} />
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={styles.footerContent}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
    footer: { backgroundColor: colors.background },
    footerFade: { top: -spacing.lg, height: spacing.lg },
    footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  });
