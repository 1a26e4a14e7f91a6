import { create } from 'zustand';

/** A Report sheet that is to open: `{ targetType, targetId, from }`, where `from` is its screen's path. */
export const useWantedReport = create(() => ({ wanted: null }));
