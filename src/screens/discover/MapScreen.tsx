import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from '@/components/common/RoundButton';
import { MapCoverageNotice } from '@/components/downloads/CoverageNotice';
import { CaseListSheet } from '@/components/map/CaseListSheet';
import { CasePreviewCard } from '@/components/map/CasePreviewCard';
import { MapButtons } from '@/components/map/MapButtons';
import { MapControls } from '@/components/map/MapControls';
import { MapOverlay } from '@/components/map/MapOverlay';
import { MapStatusNotice } from '@/components/map/MapStatusNotice';
import { SearchOverlay } from '@/components/search/SearchOverlay';
import { useBottomInset } from '@/hooks/common/useBottomInset';
import { useRuntime } from '@/hooks/common/useRuntime';
import { useTrackedPosition } from '@/hooks/location/usePosition';
import { useMapContent } from '@/hooks/map/useMapContent';
import { useMapPanel } from '@/hooks/map/useMapPanel';
import { useOriginCamera } from '@/hooks/map/useOriginCamera';
import type { MapStatus, MapViewHandle } from '@/models/map';

export function MapScreen(): ReactElement {
  const { MapView } = useRuntime();
  const mapRef = useRef<MapViewHandle>(null);
  const { initialCamera, moveCamera } = useOriginCamera(mapRef);
  const userPosition = useTrackedPosition();
  const [status, setStatus] = useState<MapStatus>('ready');
  const [panelHeight, setPanelHeight] = useState(0);
  const insets = { top: useSafeAreaInsets().top, bottom: useBottomInset() + panelHeight };

  const { panel, openPanel, closePanel, showCase, showPlace, showCluster } =
    useMapPanel(moveCamera);
  const selectedCase = panel.kind === 'preview' ? panel.caseSummary : undefined;
  const { viewport, setViewport, pins, clusters, selectedPin, offlineCoverage } =
    useMapContent(selectedCase);

  function previewCase(caseId: string): void {
    const caseSummary = pins.find((pin) => pin.id === caseId);
    if (caseSummary) openPanel({ kind: 'preview', caseSummary });
  }

  function openList(): void {
    openPanel({ kind: 'list' });
  }

  return (
    <View style={styles.screen}>
      <MapView
        ref={mapRef}
        accessibilityLabel="Map of cases"
        initialCamera={initialCamera}
        insets={insets}
        pins={pins}
        clusters={clusters}
        selectedPin={selectedPin}
        userPosition={userPosition}
        onViewportChange={setViewport}
        onPinPress={previewCase}
        onClusterPress={showCluster}
        onBackgroundPress={closePanel}
        onStatusChange={setStatus}
      />
      {status !== 'ready' && offlineCoverage !== 'none' ? (
        <MapStatusNotice status={status} onShowList={openList} />
      ) : (
        offlineCoverage && <MapCoverageNotice coverage={offlineCoverage} />
      )}
      <MapOverlay
        onPanelHeightChange={setPanelHeight}
        buttons={
          selectedCase ? (
            <RoundButton icon="close" label="Close preview" onPress={closePanel} />
          ) : (
            <MapButtons bbox={viewport?.bbox} onListPress={openList} onLocated={moveCamera} />
          )
        }
      >
        {selectedCase ? (
          <CasePreviewCard caseSummary={selectedCase} onClose={closePanel} />
        ) : (
          <MapControls onSearchPress={() => openPanel({ kind: 'search' })} />
        )}
      </MapOverlay>
      {panel.kind === 'list' && viewport && (
        <CaseListSheet title="Cases in view" bbox={viewport.bbox} onClose={closePanel} />
      )}
      {panel.kind === 'cluster' && (
        <CaseListSheet title="Cases at this spot" bbox={panel.bbox} onClose={closePanel} />
      )}
      {panel.kind === 'search' && (
        <SearchOverlay onSelectPlace={showPlace} onSelectCase={showCase} onClose={closePanel} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
