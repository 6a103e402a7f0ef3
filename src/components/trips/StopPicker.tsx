import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useSearchText } from '@/hooks/common/useSearchText';
import { useStopSearchOrigin } from '@/hooks/trips/useStopSearchOrigin';
import { useTripEditor } from '@/hooks/trips/useTripEditor';
import type { CaseSummary } from '@/models/case';
import type { Trip } from '@/models/trip';
import { formatDistance } from '@/utils/format';

import { ScrollBody } from '../common/ScrollBody';
import { SearchField } from '../common/SearchField';
import { SegmentedControl } from '../common/SegmentedControl';
import { MissingOriginState } from '../nearby/MissingOriginState';
import { OriginLine } from '../search/OriginLine';
import { OriginPicker } from '../search/OriginPicker';
import { CandidateRow } from './CandidateRow';
import { NearbyCandidates, SavedCandidates, SearchedCandidates } from './StopCandidateLists';

const SOURCE_OPTIONS = [
  { value: 'nearby', label: 'Nearby' },
  { value: 'saved', label: 'Saved' },
] as const;

/** Lists nearby, saved or searched cases, each with a button that adds it to `trip`. */
export function StopPicker({ trip }: { trip: Trip }): ReactElement {
  const { addStop, removeStop, isOverFreeLimit } = useTripEditor(trip);
  const { origin, chooseOrigin } = useStopSearchOrigin(trip);
  const { inputText, searchText, setInputText } = useSearchText();
  const [source, setSource] = useState<'nearby' | 'saved'>('nearby');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function renderRow(candidate: CaseSummary & { distanceM?: number }): ReactElement {
    const isStop = trip.stopIds.includes(candidate.id);
    return (
      <CandidateRow
        caseSummary={candidate}
        detail={candidate.distanceM === undefined ? undefined : formatDistance(candidate.distanceM)}
        isStop={isStop}
        isToggleDisabled={isStop && isOverFreeLimit}
        onToggle={() => (isStop ? removeStop(candidate) : addStop(candidate))}
      />
    );
  }

  function renderList(): ReactElement {
    if (searchText !== '')
      return <SearchedCandidates searchText={searchText} renderRow={renderRow} />;
    if (source === 'saved') return <SavedCandidates renderRow={renderRow} />;
    if (origin.status === 'known')
      return <NearbyCandidates center={origin.coordinates} renderRow={renderRow} />;
    return (
      <ScrollBody>
        <MissingOriginState status={origin.status} onChoosePlace={() => setIsPickerOpen(true)} />
      </ScrollBody>
    );
  }

  return (
    <>
      <View style={styles.controls}>
        <SearchField placeholder="Search cases" value={inputText} onChangeText={setInputText} />
        {searchText === '' && (
          <SegmentedControl
            label="Cases to list"
            options={SOURCE_OPTIONS}
            value={source}
            onChange={setSource}
          />
        )}
        {searchText === '' && source === 'nearby' && (
          <OriginLine prefix="Closest to" origin={origin} onPress={() => setIsPickerOpen(true)} />
        )}
      </View>
      {renderList()}
      {isPickerOpen && (
        <OriginPicker onSelect={chooseOrigin} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
