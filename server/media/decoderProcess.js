// glibc keeps the memory of a decode for the thread that ran it, so a server that decodes photos itself grows
// by hundreds of megabytes. Only a process's starting environment can turn that off, hence a second process.
import { fork } from 'node:child_process';
import { once } from 'node:events';

const PROGRAM = new URL('./decoder.js', import.meta.url);
const ALLOCATOR = { MALLOC_ARENA_MAX: '1', MALLOC_MMAP_THRESHOLD_: '1048576' };
const IDLE_LIMIT_MS = 60_000;
const JOB_LIMIT_MS = 45_000;

let decoder;
let lastJob = Promise.resolve();

function startDecoder() {
  const child = fork(PROGRAM, {
    env: { ...process.env, ...ALLOCATOR },
    execArgv: ['--expose-gc'],
    serialization: 'advanced',
    stdio: ['pipe', 'ignore', 'ignore', 'ipc'],
  });
  const ended = new AbortController();
  const end = () => {
    ended.abort();
    child.kill('SIGKILL');
  };
  child.on('exit', end).on('error', end);
  // An idle decoder must not keep a command or a stopping server alive. It ends when its parent does.
  for (const handle of [child, child.channel, child.stdin?.on('error', end)]) handle?.unref();
  return { child, end, signal: ended.signal };
}

async function runJob(bytes, rendering) {
  clearTimeout(decoder?.idling);
  if (!decoder || decoder.signal.aborted) decoder = startDecoder();
  const { child, end, signal } = decoder;
  const overdue = setTimeout(end, JOB_LIMIT_MS);
  try {
    // The photo goes by the pipe, since a message would copy it.
    child.send({ rendering, byteCount: bytes.length });
    child.stdin.write(bytes);
    const [{ result }] = await once(child, 'message', { signal });
    return result;
  } finally {
    clearTimeout(overdue);
    decoder.idling = setTimeout(end, IDLE_LIMIT_MS).unref();
  }
}

/** `render` of renderings.js in the decoder process, one photo at a time. Rejects if that process dies. */
export function renderApart(bytes, rendering) {
  const job = lastJob.then(() => runJob(bytes, rendering));
  lastJob = Promise.allSettled([job]).then(() => undefined);
  return job;
}
