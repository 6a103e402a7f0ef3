import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import { type ConditionsStore, DEFAULT_CONDITIONS } from '../simulation/deviceConditions';

declare global {
  interface Window {
    /** For scripts: `previewConditions.setState({ network: 'offline' })`. */
    previewConditions: ConditionsStore;
  }
}

// The app in the phone frame shares the store of the page that holds the controls.
window.previewConditions =
  window.frameElement?.ownerDocument.defaultView?.previewConditions ??
  createStore(persist(() => DEFAULT_CONDITIONS, { name: 'previewConditions' }));

export const { previewConditions } = window;
