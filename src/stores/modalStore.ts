import { createStore, type StoreApi } from 'zustand';

export interface ModalState {
  /** The open sheets, dialogs and overlays, topmost last. */
  modalIds: string[];
}

export function createModalStore(): StoreApi<ModalState> {
  return createStore<ModalState>(() => ({ modalIds: [] }));
}
