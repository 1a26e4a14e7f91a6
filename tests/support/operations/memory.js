import { readFileSync } from 'node:fs';

const SAMPLING_MS = 10;

// A process can end between being listed and being read.
function readProcessFile(path) {
  try {
    return readFileSync(`/proc/${path}`, 'utf8');
  } catch {
    return '';
  }
}

const megabytesOf = (pid, field) =>
  Number(new RegExp(`${field}:\\s+(\\d+)`).exec(readProcessFile(`${pid}/status`))?.[1] ?? 0) / 1024;

/** Watches a Linux process. Returns a function that stops, and gives the peak resident MB of it and its children. */
export function watchMemory(pid) {
  let peak = 0;
  const sampling = setInterval(() => {
    const command = readProcessFile(`${pid}/cmdline`);
    // A child shares its parent's program files and, until it starts its own command, all of its memory.
    const children = readProcessFile(`${pid}/task/${pid}/children`)
      .split(' ')
      .filter((child) => child && readProcessFile(`${child}/cmdline`) !== command);
    peak = Math.max(
      peak,
      children.reduce((sum, child) => sum + megabytesOf(child, 'RssAnon'), megabytesOf(pid, 'VmRSS')),
    );
  }, SAMPLING_MS).unref();

  return () => {
    clearInterval(sampling);
    return Math.round(Math.max(peak, megabytesOf(pid, 'VmHWM')));
  };
}
