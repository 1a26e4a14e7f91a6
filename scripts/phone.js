// Starts the API where a phone on the same network can reach it, and Metro for a development build.
// Further arguments go to `expo start`.
import { run, runExpo, runScript } from './support.js';

await runScript('scripts/install.js');

const { HOST = '0.0.0.0', PORT = '4000' } = process.env;
console.log(`Serving the API on ${HOST}:${PORT}. Sign-in codes are printed here.`);

const stop = new AbortController();
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stop.abort());

const api = run(process.execPath, ['server/cli.js', 'serve', '--sample'], {
  env: { ...process.env, HOST, PORT },
  stdio: ['ignore', 'inherit', 'inherit'],
  signal: stop.signal,
});
const metro = runExpo(['start', '--dev-client', '--scheme', 'skincareverify', ...process.argv.slice(2)], {
  signal: stop.signal,
});

try {
  await Promise.race([api, metro]);
} catch (error) {
  if (!stop.signal.aborted) {
    console.error(error.message);
    process.exitCode = 1;
  }
} finally {
  stop.abort();
}
