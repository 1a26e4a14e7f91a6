import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

export const resolveInstalled = createRequire(import.meta.url).resolve;

/** Runs a program in the project's root with this terminal, and rejects unless it succeeds. */
export async function run(program, args, options = {}) {
  const [code, signal] = await once(
    spawn(program, args, { cwd: ROOT, stdio: 'inherit', ...options }),
    'close',
  );
  if (code !== 0) throw new Error(`${[program, ...args].join(' ')} ended with ${signal ?? `code ${code}`}`);
}

/** Runs Expo's command line, which then neither calls nor reports to Expo's servers. */
export function runExpo(args, { env, ...options } = {}) {
  return run(process.execPath, [resolveInstalled('expo/bin/cli'), ...args], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });
}

/** Runs one of the project's scripts. It reports its own failure, so this process only ends with it. */
export async function runScript(script) {
  await run(process.execPath, [script]).catch(() => process.exit(1));
}
