import { lazy } from 'react';

// The sheet brings reanimated and gesture-handler, as large as the rest of the first screen. Keep this its only
// import: Metro moves whatever two chunks share into the common chunk, which every page waits for.
export const preloadSheet = () => import('./SheetSurface');

export const SheetSurface = lazy(preloadSheet);
