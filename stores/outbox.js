import { create } from 'zustand';

/** The queued writes of every account on this device. Screens read their own through `usePendingWrites`. */
export const useOutboxStore = create(() => ({ entries: [] }));
