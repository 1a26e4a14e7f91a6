import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { Client } from 'minio';
import { OperatorError } from '../errors.js';
import { isMissingFile } from './fileNames.js';

const ANSWER_TIMEOUT_MS = 20_000;
// The client holds one part of a video in memory.
const PART_BYTES = 8 * 1024 * 1024;

// The client has no time limit of its own. A download has none once it begins, since its reader sets the pace.
const impatient = (transport) => ({
  request(options, onResponse) {
    const request = transport.request({ ...options, timeout: ANSWER_TIMEOUT_MS }, onResponse);
    const giveUp = () => request.destroy(Object.assign(new Error('No answer'), { code: 'ETIMEDOUT' }));
    return request.once('timeout', giveUp).once('response', () => request.off('timeout', giveUp));
  },
});

function connect(url, { S3_ACCESS_KEY, S3_SECRET_KEY, S3_REGION }) {
  const useSSL = url.protocol === 'https:';
  return new Client({
    endPoint: url.hostname,
    port: Number(url.port),
    useSSL,
    accessKey: S3_ACCESS_KEY,
    secretKey: S3_SECRET_KEY,
    region: S3_REGION,
    partSize: PART_BYTES,
    transport: impatient(useSSL ? https : http),
    // The phone's outbox does the retrying.
    retryOptions: { disableRetry: true },
  });
}

/** Media files in the S3-compatible bucket at `S3_URL`, with the methods of `diskFiles`. */
export async function s3Files(settings) {
  const url = new URL(settings.S3_URL);
  const bucket = url.pathname.replaceAll('/', '');
  const client = connect(url, settings);

  const exists = await client.bucketExists(bucket).catch((error) => {
    const advice = 'Check S3_URL, S3_ACCESS_KEY, S3_SECRET_KEY and S3_REGION.';
    throw new OperatorError(`Cannot use the bucket at ${url} (${error.code ?? error.message}). ${advice}`);
  });
  if (!exists) throw new OperatorError(`There is no bucket "${bucket}" at ${url.origin}. Create it first.`);

  return {
    async put(name, content, byteSize) {
      const storing = client.putObject(bucket, name, content, byteSize);
      if (Buffer.isBuffer(content)) return void (await storing);
      // The client does not listen for the failure of a stream that it sends in parts.
      await Promise.all([storing, once(content, 'end')]);
    },

    read: (name, range) =>
      range
        ? client.getPartialObject(bucket, name, range.start, range.end - range.start + 1)
        : client.getObject(bucket, name),

    has: (name) =>
      client
        .statObject(bucket, name)
        .then(Boolean, (error) => (isMissingFile(error) ? false : Promise.reject(error))),

    remove: (name) => client.removeObject(bucket, name),

    // An object appears whole or not at all.
    async removeUnfinished() {},

    async *list() {
      for await (const { name } of client.listObjectsV2(bucket)) if (name) yield { name };
    },
  };
}
