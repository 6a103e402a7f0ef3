import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterChips } from '@/components/cases/FilterChips';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { CoverScreen } from '@/components/common/CoverScreen';
import { SceneArt } from '@/components/common/SceneArt';
import { Section } from '@/components/common/Section';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Text } from '@/components/common/Text';
import { WrapRow } from '@/components/common/WrapRow';
import { OriginLine } from '@/components/search/OriginLine';
import { OriginPicker } from '@/components/search/OriginPicker';
import { BudgetSlider } from '@/components/trips/BudgetSlider';
import { spacing } from '@/constants/theme';
import { useOrigin } from '@/hooks/location/useOrigin';
import { useSurpriseTrip } from '@/hooks/trips/useSurpriseTrip';
import type { ScreenProps } from '@/models/navigation';
import type { SurpriseRequest } from '@/models/trip';
import { EMPTY_FILTER } from '@/stores/filterStore';
import { toEndpoint } from '@/utils/trip';

const COVER_HEIGHT_RATIO = 0.28;
const MODE_OPTIONS = [
  { value: 'distance', label: 'Distance' },
  { value: 'time', label: 'Time' },
] as const;

export function SurpriseScreen({ navigation }: ScreenProps<'Surprise'>): ReactElement {
  const { origin, chooseOrigin } = useOrigin();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [mode, setMode] = useState<SurpriseRequest['mode']>('time');
  const [distanceMi, setDistanceMi] = useState(100);
  const [durationH, setDurationH] = useState(3);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const { isPending, runMutation } = useSurpriseTrip(({ id }) =>
    navigation.replace('TripDetail', { tripId: id }),
  );

  function buildTrip(): void {
    if (origin.status !== 'known') return setIsPickerOpen(true);
    runMutation({
      origin: toEndpoint(origin.coordinates),
      categories: filter.categories,
      accessType: filter.isOpenAnyTime ? 'any_time' : undefined,
      ...(mode === 'time' ? { mode, durationH } : { mode, distanceMi }),
    });
  }

  return (
    <CoverScreen
      isModal
      title="Surprise Me"
      cover={<SceneArt scene="dinosaur" />}
      coverHeightRatio={COVER_HEIGHT_RATIO}
      footer={
        <Button
          icon="dice"
          label="Build my trip"
          isLoading={isPending || origin.status === 'locating'}
          onPress={buildTrip}
        />
      }
    >
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          Surprise Me
        </Text>
        <OriginLine
          prefix="Starting from"
          origin={origin}
          onPress={() => setIsPickerOpen(true)}
          style={styles.origin}
        />
      </View>
      <View style={styles.budget}>
        <SegmentedControl label="Plan by" options={MODE_OPTIONS} value={mode} onChange={setMode} />
        <BudgetSlider
          mode={mode}
          value={mode === 'time' ? durationH : distanceMi}
          onChange={mode === 'time' ? setDurationH : setDistanceMi}
        />
      </View>
      <Section title="What are you in the mood for?">
        <WrapRow>
          <Chip
            label="Anything"
            isSelected={filter.categories.length === 0}
            onPress={() => setFilter({ ...filter, categories: [] })}
          />
          <FilterChips filter={filter} onChange={setFilter} />
        </WrapRow>
      </Section>
      {isPickerOpen && (
        <OriginPicker onSelect={chooseOrigin} onClose={() => setIsPickerOpen(false)} />
      )}
    </CoverScreen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs },
  origin: { justifyContent: 'center' },
  budget: { gap: spacing.sm },
});
