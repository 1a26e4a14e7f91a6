export { default as SheetSurface } from './SheetSurface';

/** A phone has the sheet in its one bundle, so there is nothing to fetch ahead. */
export function preloadSheet() {}
