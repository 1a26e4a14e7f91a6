import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as wait } from 'node:timers/promises';
import { isTransient } from '../../../domain/errors.js';
import { apiClient } from '../apiClient.js';
import { testBarcode, testPhoto } from '../seed.js';

// Each client then stays under the limits on open requests and on a ticket's length.
const STEPS_PER_CLIENT = 240;
const RETRY_PAUSE_MS = 300;
const PHOTO = await testPhoto();

const pick = (items, turn) => items[turn % items.length];

// Each action notes in `done` what the server acknowledged.
const ACTIONS = [
  async function openTicket({ send, done, label }) {
    const { id } = await send('POST', '/tickets', { subject: 'Help', category: 'other', message: label });
    done.messages.push([id, label]);
  },
  async function review({ send, done, label, product, step }) {
    const fields = { stars: 1 + (step % 5), text: `A review, written as ${label}.` };
    await send('PUT', `/products/${product.id}/review`, fields);
    done.reviews[product.id] = fields;
  },
  async function request({ send, done, number, step }) {
    const form = new FormData();
    form.append('file', new Blob([PHOTO]), 'photo.jpg');
    const photoUrls = [(await send('POST', '/media', form)).url];
    const fields = {
      barcode: testBarcode(step * 20 + (number % 20)),
      name: 'Cream',
      brand: 'Fernleaf',
      categoryId: 'serums',
    };
    done.requests.push([(await send('POST', '/requests', { ...fields, photoUrls })).id, photoUrls[0]]);
  },
  async function scan({ send, product }) {
    assert.equal((await send('GET', `/products?barcode=${product.barcode}`)).items[0].id, product.id);
  },
  async function favorite({ send, done, product }) {
    const isSaved = done.favorites.has(product.id);
    await send(isSaved ? 'DELETE' : 'PUT', `/favorites/product/${product.id}`);
    done.favorites[isSaved ? 'delete' : 'add'](product.id);
  },
  async function writeAgain({ send, done, label }) {
    const [ticketId] = done.messages.at(-1) ?? [];
    if (!ticketId) return;
    await send('POST', `/tickets/${ticketId}/messages`, { body: label });
    done.messages.push([ticketId, label]);
  },
];

/**
 * A bounded mixed load from one client for each session. Like the outbox, a client repeats a call under the
 * same key until it is answered. `origins()` lists the servers that are up; `signal` abandons the load.
 */
export function startLoad({ sessions, products, origins, signal }) {
  const counts = { writes: 0, dropped: 0, serverErrors: 0 };
  let isEnding = false;
  let failure;
  let turn = 0;

  async function send(token, method, path, body) {
    const headers = { 'idempotency-key': randomUUID() };
    for (; ; await wait(Math.random() * RETRY_PAUSE_MS, undefined, { signal: AbortSignal.any([signal]) })) {
      const origin = pick(origins(), (turn += 1));
      if (!origin) continue;
      const reply = await apiClient(origin, token)
        .call(method, path, body, headers)
        .catch(() => null);
      if (reply?.status < 300) {
        counts.writes += Number(method !== 'GET');
        return reply.body;
      }
      counts[reply ? 'serverErrors' : 'dropped'] += 1;
      if (!reply) continue;
      const { code, message } = reply.body.error ?? {};
      assert.ok(
        ['internal', 'busy'].includes(code) && isTransient(reply),
        `${method} ${path}: ${reply.status} ${message}`,
      );
    }
  }

  async function runClient({ token, user }, number) {
    const done = { userId: user.id, token, messages: [], requests: [], reviews: {}, favorites: new Set() };
    for (let step = 0; step < STEPS_PER_CLIENT && !isEnding; step += 1) {
      const details = {
        done,
        number,
        step,
        label: `${number}.${step}`,
        product: pick(products, number + step),
      };
      await pick(ACTIONS, number + step)({ ...details, send: (...call) => send(token, ...call) });
    }
    return done;
  }

  const running = Promise.all(sessions.map(runClient));
  running.catch((error) => (failure = error));

  return {
    counts,
    /** Waits until one of the counts has grown by `more`. */
    async until(count, more) {
      for (
        const target = counts[count] + more;
        counts[count] < target;
        await wait(5, undefined, { signal })
      ) {
        if (failure) throw failure;
      }
    },
    /** Lets every client finish the action in hand, and resolves to what each had acknowledged. */
    finish() {
      isEnding = true;
      return running;
    },
  };
}
