export { default as SheetSurface } from './SheetSurface';
