import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { COMMENT_LENGTH } from '@/constants/limits';
import { fonts, MIN_TOUCH_SIZE, radii, spacing, type Theme, typography } from '@/constants/theme';
import { useCommentDraft } from '@/hooks/comments/useCommentDraft';
import { useBottomInset } from '@/hooks/common/useBottomInset';
import { useStyles, useTheme } from '@/hooks/common/useTheme';
import { countCharacters, formatRemainingCharacters } from '@/utils/text';

import { PostingNotice } from './PostingNotice';

const MAX_VISIBLE_LINE_COUNT = 4;

interface CommentComposerProps {
  caseId: string;
  onSent: () => void;
}

export function CommentComposer({ caseId, onSent }: CommentComposerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useStyles(createStyles);
  const bottomInset = useBottomInset();
  const { text, setText, isSending, sendComment } = useCommentDraft(caseId, onSent);
  const characterCount = countCharacters(text.trim());
  const isLengthValid =
    characterCount >= COMMENT_LENGTH.min && characterCount <= COMMENT_LENGTH.max;
  const counterText = formatRemainingCharacters(text, COMMENT_LENGTH.max);

  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      style={[styles.composer, { paddingBottom: bottomInset + spacing.sm }]}
    >
      <PostingNotice offlineMessage="Comments need a connection. Your text is kept." />
      {counterText !== undefined && (
        <Text
          aria-live="polite"
          variant="caption"
          color={isLengthValid ? 'textSecondary' : 'error'}
        >
          {counterText}
        </Text>
      )}
      <View style={styles.inputRow}>
        <TextInput
          multiline
          numberOfLines={text === '' ? 1 : MAX_VISIBLE_LINE_COUNT}
          aria-label="Comment"
          placeholder="Add a comment"
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={1.5}
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        <View
          style={[
            styles.sendDisc,
            { backgroundColor: isLengthValid ? colors.primary : colors.track },
          ]}
        >
          <IconButton
            icon="arrow-up"
            label="Send comment"
            color={isLengthValid ? 'onFill' : 'text'}
            isLoading={isSending}
            isDisabled={!isLengthValid || isSending}
            onPress={sendComment}
          />
        </View>
      </View>
    </KeyboardStickyView>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    composer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
    input: {
      flex: 1,
      minHeight: MIN_TOUCH_SIZE,
      maxHeight: 132,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      paddingBottom: spacing.md,
      borderRadius: radii.panel,
      backgroundColor: colors.surface,
      color: colors.text,
      fontFamily: fonts.regular,
      fontSize: typography.body.fontSize,
    },
    sendDisc: { borderRadius: radii.pill },
  });
