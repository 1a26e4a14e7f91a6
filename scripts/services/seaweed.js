import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, open, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as wait } from 'node:timers/promises';
import { Client } from 'minio';
import { freePorts } from './freePort.js';

const HOST = '127.0.0.1';
const START_LIMIT_MS = 90_000;
const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [
  `-${part}.port`,
  `-${part}.port.grpc`,
]);
const FLAGS = [
  `-ip=${HOST}`,
  `-ip.bind=${HOST}`,
  '-master.telemetry=false',
  '-master.raftHashicorp',
  '-master.volumeSizeLimitMB=64',
  '-volume.max=100',
  '-volume.minFreeSpace=100MiB',
  '-s3',
  '-s3.port.iceberg=0',
];

/**
 * Starts a throwaway SeaweedFS on free loopback ports. The program is `weed` on the PATH, or the one that
 * `WEED` names. `createBucket()` resolves to the settings for an empty bucket.
 */
export async function startSeaweed() {
  const folder = await mkdtemp(path.join(tmpdir(), 'skincare-seaweed-'));
  const inFolder = (name) => path.join(folder, name);
  const keys = { accessKey: randomUUID(), secretKey: randomUUID() };
  const identities = [{ name: 'api', credentials: [keys], actions: ['Admin', 'Read', 'Write', 'List'] }];
  await writeFile(inFolder('s3.json'), JSON.stringify({ identities }));

  const ports = await freePorts(PORT_FLAGS.length);
  const flags = [
    ...FLAGS,
    ...PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`),
    `-dir=${folder}`,
    `-s3.config=${inFolder('s3.json')}`,
    `-s3.localSocket=${inFolder('s3.sock')}`,
    `-filer.localSocket=${inFolder('filer.sock')}`,
  ];
  const log = await open(inFolder('server.log'), 'w');
  const child = spawn(process.env.WEED || 'weed', ['server', ...flags], {
    cwd: folder,
    stdio: ['ignore', log.fd, log.fd],
  });
  await Promise.all([once(child, 'spawn'), log.close()]).catch((cause) => {
    throw new Error('SeaweedFS is not installed. Put "weed" on the PATH, or its path in WEED.', { cause });
  });
  const exited = once(child, 'exit');
  const client = new Client({ endPoint: HOST, port: ports[0], useSSL: false, region: 'us-east-1', ...keys });

  async function createBucket() {
    const bucket = `media-${randomUUID()}`;
    await client.makeBucket(bucket);
    // The gateway answers before the store behind it can take a file.
    await client.putObject(bucket, 'probe', 'x'.repeat(4096));
    await client.removeObject(bucket, 'probe');
    return {
      S3_URL: `http://${HOST}:${ports[0]}/${bucket}`,
      S3_ACCESS_KEY: keys.accessKey,
      S3_SECRET_KEY: keys.secretKey,
    };
  }

  async function stop() {
    child.kill('SIGKILL');
    await exited;
    await rm(folder, { recursive: true, force: true });
  }

  for (
    const giveUpAt = Date.now() + START_LIMIT_MS;
    child.exitCode === null && Date.now() < giveUpAt;
    await wait(200)
  ) {
    if (await createBucket().catch(() => null)) return { createBucket, stop };
  }
  const output = await readFile(inFolder('server.log'), 'utf8');
  await stop();
  throw new Error(`SeaweedFS did not start.\n${output.slice(-2000)}`);
}
