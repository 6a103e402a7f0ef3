import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { spacing } from '@/constants/theme';
import { useCasesInView } from '@/hooks/cases/useCaseQueries';
import { useBackHandler } from '@/hooks/common/useBackHandler';
import { useStores } from '@/hooks/common/useRuntime';
import type { BoundingBox } from '@/models/geo';
import { EMPTY_FILTER, isFilterActive } from '@/stores/filterStore';

import { CaseRow } from '../cases/CaseRow';
import { EmptyState } from '../common/EmptyState';
import { PagedList } from '../common/PagedList';
import { SheetFrame } from '../common/SheetFrame';
import { SheetHeader } from '../common/SheetHeader';
import { TabBarMask } from '../common/TabBarMask';

const SNAP_POINTS = ['66%', '100%'];

interface CaseListSheetProps {
  title: string;
  bbox: BoundingBox;
  onClose: () => void;
}

/** The cases inside `bbox`. The map stays usable above the sheet. */
export function CaseListSheet({ title, bbox, onClose }: CaseListSheetProps): ReactElement {
  const filterStore = useStores().filter;
  const filter = useStore(filterStore);
  const query = useCasesInView({ bbox, filter });
  const SheetScrollView = useBottomSheetScrollableCreator();
  useBackHandler(onClose, useIsFocused());

  const emptyAction = isFilterActive(filter)
    ? { label: 'Clear filters', onPress: () => filterStore.setState(EMPTY_FILTER) }
    : { label: 'Back to the map', onPress: onClose };

  return (
    <>
      <SheetFrame snapPoints={SNAP_POINTS} enableDynamicSizing={false} onClose={onClose}>
        <View style={styles.header}>
          <SheetHeader title={title} onClose={onClose} />
        </View>
        <PagedList
          label={title}
          query={query}
          renderScrollComponent={SheetScrollView}
          renderRow={(caseSummary) => <CaseRow caseSummary={caseSummary} />}
          empty={
            <EmptyState
              icon="map-outline"
              title="Nothing strange here"
              message="Zoom out or move the map."
              action={emptyAction}
            />
          }
        />
      </SheetFrame>
      <TabBarMask />
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingLeft: spacing.lg, paddingRight: spacing.sm } });
