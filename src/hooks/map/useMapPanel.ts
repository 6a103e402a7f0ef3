import { useState } from 'react';

import { TOWN_ZOOM } from '@/constants/map';
import type { CaseSummary, Place } from '@/models/case';
import type { BoundingBox } from '@/models/geo';
import type { CameraTarget } from '@/models/map';
import { isListedCase } from '@/utils/case';
import { canSplitCluster } from '@/utils/mapCamera';

import { useUserCase } from '../cases/useUserCases';
import { useStores } from '../common/useRuntime';

const STATE_ZOOM = 5;
const CASE_ZOOM = 11;

/** What the Map screen shows over the map. */
type MapPanel =
  | { kind: 'controls' | 'search' | 'list' }
  | { kind: 'preview'; caseSummary: CaseSummary }
  | { kind: 'cluster'; bbox: BoundingBox };

interface MapPanelControls {
  panel: MapPanel;
  openPanel: (panel: MapPanel) => void;
  closePanel: () => void;
  showCase: (caseSummary: CaseSummary) => void;
  showPlace: (place: Place) => void;
  showCluster: (bbox: BoundingBox) => void;
}

/** A preview follows the phone's copy of its case, so that it never directs to an unlisted one. */
function usePanelState(): [MapPanel, (panel: MapPanel) => void] {
  const [panel, setPanel] = useState<MapPanel>({ kind: 'controls' });
  const caseSummary = useUserCase(panel.kind === 'preview' ? panel.caseSummary.id : undefined);
  if (!caseSummary) return [panel, setPanel];
  return [
    isListedCase(caseSummary) ? { kind: 'preview', caseSummary } : { kind: 'controls' },
    setPanel,
  ];
}

export function useMapPanel(moveCamera: (target: CameraTarget) => void): MapPanelControls {
  const { preferences } = useStores();
  const [panel, openPanel] = usePanelState();

  function closePanel(): void {
    openPanel({ kind: 'controls' });
  }

  function showCase(caseSummary: CaseSummary): void {
    openPanel({ kind: 'preview', caseSummary });
    moveCamera({ center: caseSummary, zoom: CASE_ZOOM });
  }

  function showPlace(place: Place): void {
    closePanel();
    preferences.setState({ startPlace: place });
    moveCamera({ center: place, zoom: place.kind === 'state' ? STATE_ZOOM : TOWN_ZOOM });
  }

  function showCluster(bbox: BoundingBox): void {
    if (!canSplitCluster(bbox)) return openPanel({ kind: 'cluster', bbox });
    closePanel();
    moveCamera({ bbox });
  }

  return { panel, openPanel, closePanel, showCase, showPlace, showCluster };
}
