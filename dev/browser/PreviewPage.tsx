import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { FONT_ASSETS } from '@/constants/fontAssets';
import type { LocationPermission } from '@/models/geo';

import { DEFAULT_CONDITIONS, NETWORK_MODES } from '../simulation/deviceConditions';
import { PositionControl } from './PositionControl';
import { previewConditions } from './previewConditions';
import { RadioGroup } from './RadioGroup';
import { StoreControls } from './StoreControls';

const PERMISSIONS: LocationPermission[] = ['undetermined', 'denied', 'approximate', 'precise'];

function reinstallApp(): void {
  const { subscriptionExpiresAt } = previewConditions.getState();
  localStorage.clear();
  // The store account is not on the phone, so its plan outlives the app.
  previewConditions.setState({ ...DEFAULT_CONDITIONS, subscriptionExpiresAt });
  window.location.assign('/');
}

export function PreviewPage(): ReactElement {
  const conditions = useStore(previewConditions);
  useFonts(FONT_ASSETS);

  return (
    <main className="preview">
      {/* In its own window, the app's dimensions, modals and sheets are those of a phone. */}
      <iframe title="Lorepike" src={window.location.href} />
      <aside>
        <header>
          <h1>Lorepike</h1>
          <p>
            These controls stand in for the phone. Sign in as <b>free</b>, <b>premium</b> or{' '}
            <b>moderator</b>@lorepike.test. The terminal prints the code.
          </p>
        </header>
        <PositionControl />
        <RadioGroup
          label="Location permission"
          options={PERMISSIONS}
          value={conditions.permission}
          onChange={(permission) => previewConditions.setState({ permission })}
        />
        <RadioGroup
          label="Network"
          options={NETWORK_MODES}
          value={conditions.network}
          onChange={(network) => previewConditions.setState({ network })}
        />
        <StoreControls />
        <button onClick={reinstallApp}>Reinstall the app</button>
        <small>Map data: US Census Bureau, Natural Earth, GeoNames (CC BY 4.0)</small>
      </aside>
    </main>
  );
}
