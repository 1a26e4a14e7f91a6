import { randomUUID } from 'node:crypto';
import { commands } from '../../services/outbox/commands.js';
import { createOutbox } from '../../services/outbox/createOutbox.js';
import { recordSchema } from '../../services/outbox/entries.js';

const SIGNED_OUT = { token: null, user: null };
const never = () => new Promise(() => {});
const nextTurn = () => new Promise(setImmediate);

/**
 * A phone that runs the real outbox on in-memory storage and a clock that moves only when told.
 * `transport(path, options)` is its network. After `kill`, the old app can touch neither.
 */
export function createPhone({ transport, random = () => 1 }) {
  const phone = {
    session: SIGNED_OUT,
    disk: new Map(),
    photos: new Map(),
    entries: [],
    errors: [],
    nowMs: Date.now(),
  };
  let app;
  let callsInFlight = 0;

  async function callApi(path, options) {
    callsInFlight += 1;
    try {
      return await transport(path, options);
    } catch (error) {
      if (error.code === 'unauthorized' && phone.session.token === options.token) phone.session = SIGNED_OUT;
      throw error;
    } finally {
      callsInFlight -= 1;
    }
  }

  function photoForm(name) {
    if (!phone.photos.has(name)) return null;
    const form = new FormData();
    form.append('file', new Blob([phone.photos.get(name)]), name);
    return form;
  }

  function launch() {
    const launched = { timers: new Set() };
    app = launched;
    const whileAlive =
      (work) =>
      async (...parts) => {
        await nextTurn();
        return app === launched ? work(...parts) : never();
      };
    const save = (record) => {
      if (phone.isDiskFull) throw new Error('No space left');
      phone.disk.set(record.id, JSON.stringify(record));
    };

    phone.outbox = createOutbox({
      commands,
      records: {
        loadAll: whileAlive(() =>
          [...phone.disk.values()].reverse().map((text) => recordSchema.parse(JSON.parse(text))),
        ),
        save: whileAlive(save),
        remove: whileAlive(({ id }) => phone.disk.delete(id)),
      },
      photos: { form: whileAlive(photoForm), remove: whileAlive((name) => phone.photos.delete(name)) },
      callApi: whileAlive(callApi),
      getSession: () => phone.session,
      refresh: async () => {},
      clock: {
        now: () => phone.nowMs,
        after(milliseconds, action) {
          const timer = { dueAt: phone.nowMs + milliseconds, action };
          launched.timers.add(timer);
          return () => launched.timers.delete(timer);
        },
      },
      random,
      newId: randomUUID,
      onChange: (entries) => app === launched && Object.assign(phone, { entries }),
      onDone() {},
      onError: (error) => phone.errors.push(error),
    });
  }

  launch();
  return Object.assign(phone, {
    /** Kills the app wherever it is, and starts it again. */
    kill: launch,
    signIn(session) {
      phone.session = session ?? SIGNED_OUT;
      phone.outbox.wake();
    },
    pass(milliseconds) {
      phone.nowMs += milliseconds;
      for (const timer of [...app.timers]) if (timer.dueAt <= phone.nowMs) timer.action();
    },
    /** Waits until nothing more happens unless time passes. */
    async settle() {
      await phone.outbox.loaded;
      const isBusy = () =>
        callsInFlight > 0 || phone.entries.some(({ state }) => state === 'sending' || state === 'sent');
      do await (callsInFlight > 0 ? new Promise((resolve) => setTimeout(resolve, 1)) : nextTurn());
      while (isBusy());
    },
  });
}
