// The sheet brings reanimated and gesture-handler, as large as the rest of the first screen. Keep this its only
// import: Metro moves whatever two chunks share into the common chunk, which every page waits for.
import { lazy, useState } from 'react';

let loaded = null;

export async function preloadSheet() {
  const module = await import('./SheetSurface');
  loaded = module.default;
  return module;
}

const LazySurface = lazy(preloadSheet);

// React holds back a component that has suspended for 300 ms, which a preloaded sheet can skip.
export function SheetSurface(props) {
  const [Surface] = useState(() => loaded ?? LazySurface);
  return <Surface {...props} />;
}
