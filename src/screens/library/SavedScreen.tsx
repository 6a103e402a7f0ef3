import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SessionExpiredNotice } from '@/components/account/SessionExpiredNotice';
import { CaseRow } from '@/components/cases/CaseRow';
import { RowList } from '@/components/common/RowList';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { TabScreen } from '@/components/common/TabScreen';
import { EmptyLibraryState } from '@/components/library/EmptyLibraryState';
import { ShareLibraryButton } from '@/components/library/ShareLibraryButton';
import { spacing } from '@/constants/theme';
import { useIsSessionExpired } from '@/hooks/account/useSession';
import { useManualRefresh } from '@/hooks/common/useManualRefresh';
import { useRuntime } from '@/hooks/common/useRuntime';
import { useLibraryCases } from '@/hooks/library/useLibrary';
import { usePosition } from '@/hooks/location/usePosition';
import type { Library } from '@/models/library';
import { getDistanceM } from '@/utils/geo';

const LIST_OPTIONS = [
  { value: 'saved', label: 'Saved' },
  { value: 'found', label: 'Found' },
] as const;

export function SavedScreen(): ReactElement {
  const [list, setList] = useState<keyof Library>('saved');
  const cases = useLibraryCases(list);
  const position = usePosition().data;
  const isSessionExpired = useIsSessionExpired();
  const refreshLibrary = useManualRefresh(useRuntime().syncEngine.synchronize);

  return (
    <TabScreen title="Saved" actions={<ShareLibraryButton list={list} cases={cases} />}>
      <View style={styles.tabs}>
        <SegmentedControl label="List" options={LIST_OPTIONS} value={list} onChange={setList} />
      </View>
      <RowList
        key={list}
        label={list === 'saved' ? 'Saved cases' : 'Found cases'}
        items={cases}
        onRefresh={refreshLibrary}
        header={isSessionExpired && <SessionExpiredNotice />}
        renderRow={(caseSummary) => (
          <CaseRow
            caseSummary={caseSummary}
            distanceM={position && getDistanceM(position, caseSummary)}
          />
        )}
        empty={<EmptyLibraryState list={list} />}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
