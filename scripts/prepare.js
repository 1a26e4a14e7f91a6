// npm runs this before packing and when installing from git, where the package needs its web build.
// It also runs after a plain install in a checkout, which should not have to wait for one.
import path from 'node:path';
import { ROOT, runScript } from './support.js';

const { npm_command: command, INIT_CWD: startedIn = '' } = process.env;
const isInCheckout = path.join(startedIn, path.sep).startsWith(ROOT);

if (!isInCheckout || command === 'pack' || command === 'publish') {
  await runScript('scripts/install.js');
  await runScript('scripts/buildWeb.js');
}
