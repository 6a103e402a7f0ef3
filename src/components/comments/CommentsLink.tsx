import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RowGroup } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { useCommentCount } from '@/hooks/comments/useComments';

export function CommentsLink({ caseId }: { caseId: string }): ReactElement {
  const navigation = useNavigation();
  const commentCount = useCommentCount(caseId);
  return (
    <RowGroup>
      <ListRow
        icon="chatbubble-outline"
        title="Comments"
        value={commentCount?.toLocaleString('en-US')}
        onPress={() => navigation.navigate('Comments', { caseId })}
      />
    </RowGroup>
  );
}
