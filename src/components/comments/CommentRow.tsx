import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { WrapRow } from '@/components/common/WrapRow';
import { spacing } from '@/constants/theme';
import type { CaseComment } from '@/models/community';
import { formatTimeAgo } from '@/utils/format';

import { UserLine } from './UserLine';

interface CommentRowProps {
  comment: CaseComment;
  onMenuPress: (comment: CaseComment) => void;
}

export function CommentRow({ comment, onMenuPress }: CommentRowProps): ReactElement {
  const { authorName, createdAt, hidden, text } = comment;
  return (
    <View style={styles.row}>
      <UserLine displayName={authorName} detail={formatTimeAgo(createdAt)} style={styles.header}>
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for the comment by ${authorName}`}
          onPress={() => onMenuPress(comment)}
        />
      </UserLine>
      <Text selectable color={hidden ? 'textSecondary' : 'text'}>
        {text}
      </Text>
      {hidden && (
        <WrapRow>
          <Badge tone="warning" icon="eye-off" label="Hidden. Only you can see it." />
        </WrapRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
  header: { marginRight: -spacing.md },
});
