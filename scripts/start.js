// From a fresh clone to a running app: installs, builds the web app when stale, and serves it with sample content.
import { runScript } from './support.js';

await runScript('scripts/install.js');
await runScript('scripts/buildWeb.js');

// The server runs in this process, so that a signal meant to stop it reaches it.
process.argv.splice(2, 0, 'serve', '--sample');
await import('../server/cli.js');
