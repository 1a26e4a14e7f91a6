import path from 'node:path';
import { ROOT } from '../../scripts/support.js';
import { listFiles } from '../../scripts/web/sources.js';

const APP = path.join(ROOT, 'app');

/** The route of every screen in app/, such as `/product/[id]`. */
export const ROUTES = listFiles(APP)
  .filter((file) => path.basename(file) !== '_layout.js')
  .map((file) => `/${path.relative(APP, file).replaceAll(path.sep, '/')}`)
  .map((file) => file.replace('/(tabs)', '').replace(/(\/index)?\.js$/, '') || '/');
