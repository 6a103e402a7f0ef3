import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { CaseSummary, MapMarkers } from '@/models/case';
import type { Coverage } from '@/models/download';
import type { MapPin, MapViewport } from '@/models/map';

import { useMapMarkers } from '../cases/useCaseQueries';
import { useDebouncedState } from '../common/useDebouncedState';
import { useStores } from '../common/useRuntime';
import { useLibraryCaseIds } from '../library/useLibrary';

const VIEWPORT_DEBOUNCE_MS = 250;

interface MapContent {
  viewport: MapViewport | undefined;
  setViewport: (viewport: MapViewport) => void;
  pins: (CaseSummary & MapPin)[];
  clusters: MapMarkers['clusters'];
  selectedPin: MapPin | undefined;
  offlineCoverage: Coverage | undefined;
}

function toPin(caseSummary: CaseSummary, foundIds: string[]): CaseSummary & MapPin {
  return { ...caseSummary, isFound: foundIds.includes(caseSummary.id) };
}

/** The markers of the visible box, loaded once the camera has rested. */
export function useMapContent(selectedCase: CaseSummary | undefined): MapContent {
  const filter = useStore(useStores().filter);
  const foundIds = useLibraryCaseIds('found');
  const [viewport, setViewport] = useDebouncedState<MapViewport | undefined>(
    undefined,
    VIEWPORT_DEBOUNCE_MS,
  );

  const { markers, offlineCoverage } = useMapMarkers(viewport && { bbox: viewport.bbox, filter });

  const pins = useMemo(
    () => markers.pins.map((caseSummary) => toPin(caseSummary, foundIds)),
    [foundIds, markers.pins],
  );
  const selectedPin = useMemo(
    () => selectedCase && toPin(selectedCase, foundIds),
    [foundIds, selectedCase],
  );

  return { viewport, setViewport, pins, clusters: markers.clusters, selectedPin, offlineCoverage };
}
