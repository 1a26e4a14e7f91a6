import assert from 'node:assert/strict';
import { test } from 'node:test';
import { z } from 'zod';
import { isTransient } from '../../domain/errors.js';
import { apiCall } from '../../services/apiCall.js';
import { standInFor } from '../support/standIn.js';

test("only our API's own answer counts as one", async (t) => {
  const { origin, faults } = await standInFor(t);
  async function failure(fault, options = {}) {
    if (fault) faults.add({ times: 1, ...fault });
    const error = await apiCall(`${origin}/api/v1/config`, options).catch((thrown) => thrown);
    return [error.code, isTransient(error)];
  }

  assert.deepEqual(await failure({ kind: 'offline' }), ['unreachable', true]);
  assert.deepEqual(await failure({ kind: 'portal' }), ['unreachable', true]);
  assert.deepEqual(await failure({ kind: 'slow', delayMs: 60_000 }, { timeoutMs: 200 }), [
    'unreachable',
    true,
  ]);
  assert.deepEqual(await failure(null, { schema: z.object({ items: z.array(z.unknown()) }) }), [
    'unreachable',
    true,
  ]);
  assert.deepEqual(await failure({ kind: 'refuse', code: 'internal' }), ['internal', true]);
  assert.deepEqual(await failure({ kind: 'refuse', code: 'stale_version' }), ['stale_version', false]);
});

test('a call that was cancelled beforehand never leaves', async (t) => {
  const { origin, calls } = await standInFor(t);
  await assert.rejects(apiCall(`${origin}/api/v1/config`, { signal: AbortSignal.abort() }));
  assert.deepEqual(calls, []);
});

test('a busy server says when to come back, and the headers of any reply are passed on', async (t) => {
  const { origin, faults } = await standInFor(t);
  const waits = [];
  const call = () =>
    apiCall(`${origin}/api/v1/config`, { onHeaders: (headers) => waits.push(headers.get('retry-after')) });

  faults.add({ kind: 'refuse', code: 'busy', times: 1 });
  await assert.rejects(call(), { code: 'busy', retryAfterMs: 2000 });
  faults.add({ kind: 'refuse', code: 'internal', times: 1 });
  await assert.rejects(call(), { code: 'internal', retryAfterMs: undefined });
  await call();
  assert.deepEqual(waits, ['2', null, null]);
});
