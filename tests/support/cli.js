import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const CLI = fileURLToPath(new URL('../../server/cli.js', import.meta.url));

/** Runs the command line to its end: `{ status, stdout, stderr }`. */
export function runCli(commandArguments, environment) {
  return new Promise((resolve) => {
    const options = { env: { ...process.env, ...environment }, maxBuffer: Infinity };
    execFile(process.execPath, [CLI, ...commandArguments], options, (error, stdout, stderr) =>
      resolve({ status: error?.code ?? 0, stdout, stderr }),
    );
  });
}

/** Starts a Node program that prints "running at ORIGIN", and waits for that line. */
export function startProcess(nodeArguments, environment) {
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const lines = [];

  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return (await exited)[0];
  }

  return new Promise((resolve, reject) => {
    exited.then(([status]) =>
      reject(new Error(`The server ended with status ${status} before it listened.`)),
    );
    createInterface({ input: child.stdout }).on('line', (line) => {
      lines.push(line);
      const origin = /running at (\S+)/.exec(line)?.[1];
      if (origin) resolve({ origin, pid: child.pid, lines, stop });
    });
  });
}

/** Starts `serve` as its own process on a free port: `{ origin, pid, lines, stop(signal) }`. */
export const startServer = (environment, serveArguments = []) =>
  startProcess([CLI, 'serve', ...serveArguments], environment);
