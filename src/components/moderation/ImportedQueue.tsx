import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CategoryLabel } from '@/components/cases/CategoryLabel';
import { DestructiveDialog } from '@/components/common/DestructiveDialog';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { PagedList } from '@/components/common/PagedList';
import { SearchField } from '@/components/common/SearchField';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { WrapRow } from '@/components/common/WrapRow';
import { spacing } from '@/constants/theme';
import { useSearchText } from '@/hooks/common/useSearchText';
import { useDiscardImportedDraft } from '@/hooks/moderation/useModerationMutations';
import { useQueue } from '@/hooks/moderation/useModerationQueries';
import type { CaseDraftSummary } from '@/models/moderation';
import { listImportedDrafts } from '@/services/api/importedDrafts';

export function ImportedQueue(): ReactElement {
  const { inputText, searchText, setInputText } = useSearchText();
  const [draftToDiscard, setDraftToDiscard] = useState<CaseDraftSummary>();
  const query = useQueue(['imported', searchText], (api, request) =>
    listImportedDrafts(api, searchText, request),
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField placeholder="Search drafts" value={inputText} onChangeText={setInputText} />
      </View>
      <PagedList
        label="Imported drafts"
        query={query}
        onRefresh={query.refetch}
        renderRow={(draft) => <DraftRow draft={draft} onDiscard={() => setDraftToDiscard(draft)} />}
        empty={
          searchText === '' ? (
            <EmptyState
              scene="curiosity_cabinet"
              title="No imported drafts"
              message="Places from an imported list wait here until a moderator completes them."
            />
          ) : (
            <EmptyState
              icon="search"
              title="No matches"
              message={`No draft’s title matches “${searchText}”.`}
              action={{ label: 'Show all drafts', onPress: () => setInputText('') }}
            />
          )
        }
      />
      {draftToDiscard && (
        <DiscardDraftDialog draft={draftToDiscard} onClose={() => setDraftToDiscard(undefined)} />
      )}
    </>
  );
}

function DraftRow({
  draft,
  onDiscard,
}: {
  draft: CaseDraftSummary;
  onDiscard: () => void;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate('CompleteDraft', { draftId: draft.id })}
        style={styles.target}
      >
        <Text variant="label" numberOfLines={2}>
          {draft.title}
        </Text>
        <WrapRow>
          {draft.category && <CategoryLabel category={draft.category} />}
          <Text variant="small" color="textSecondary" numberOfLines={1}>
            {draft.locality}
          </Text>
        </WrapRow>
      </Touchable>
      <IconButton icon="trash-outline" label={`Discard ${draft.title}`} onPress={onDiscard} />
    </View>
  );
}

function DiscardDraftDialog({
  draft,
  onClose,
}: {
  draft: CaseDraftSummary;
  onClose: () => void;
}): ReactElement {
  const discard = useDiscardImportedDraft(draft.id);
  return (
    <DestructiveDialog
      title="Discard this draft?"
      message={`“${draft.title}” won’t come back, even if its file is imported again.`}
      confirmLabel="Discard draft"
      onConfirm={discard.mutate}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  target: { flex: 1, gap: 2, paddingLeft: spacing.lg, paddingVertical: spacing.md },
});
