import { createShelf } from './createShelf.js';
import { deliver } from './deliver.js';
import { backoffMs, findSuperseded, frontOfEachSubject, presentEntry, stateOf } from './entries.js';

const SENDS_AT_ONCE = 6;

/**
 * The queue that every write goes through. Entries go out in order per subject, only under their owner's
 * session, and leave only when the server has answered for them or the user discards them.
 *
 * `records` ({ loadAll, save, remove }) and `photos` ({ form, remove }) are the device's storage; `clock`
 * ({ now, after }) is its time; `refresh(resources)` reloads what a write changed.
 */
export function createOutbox({
  commands,
  records,
  photos,
  callApi,
  getSession,
  refresh,
  clock,
  random,
  newId,
  onChange,
  onDone,
  onError,
}) {
  const shelf = createShelf({ commands, records, photos, onChange: publish });
  const nowText = () => new Date(clock.now()).toISOString();
  const outcomeListeners = new Map();
  let cancelTimer = () => {};
  let isStopped = false;

  function publish() {
    if (!isStopped) onChange(shelf.all().map((entry) => presentEntry(entry, clock.now())));
  }

  function announce(entry, outcome) {
    outcomeListeners.get(entry.record.id)?.(outcome);
    outcomeListeners.delete(entry.record.id);
    if (outcome.status !== 'waiting' && !isStopped)
      onDone({ entry: presentEntry(entry, clock.now()), ...outcome });
  }

  async function attempt(entry, token) {
    const command = commands[entry.record.command];
    const update = (changes) => shelf.update(entry, changes);
    const outcome = await deliver({ entry, command, token, callApi, photos, update });

    if (outcome.status === 'failed') await update({ refusal: outcome.error });
    if (outcome.status === 'sent' || outcome.status === 'settled') {
      await shelf.erase(entry);
      Object.assign(entry, { isSent: true, reply: outcome.reply });
    }
    return outcome;
  }

  async function send(entry, token) {
    Object.assign(entry, { isSending: true, mayHaveArrived: true, tries: entry.tries + 1 });
    const outcome = await attempt(entry, token).catch((error) => {
      onError(error);
      return { status: 'waiting' };
    });
    const setback = outcome.status === 'waiting' ? outcome.error : null;
    Object.assign(entry, { isSending: false, setback, dueAt: clock.now() + backoffMs(entry.tries, random) });
    announce(entry, outcome);
    sendDue();
    if (outcome.status === 'waiting' || isStopped) return;

    // A sent entry stays listed until the screens hold the server's version, so nothing flickers back.
    await refresh(commands[entry.record.command].affects ?? []);
    if (entry.isSent) await shelf.remove((other) => other === entry);
  }

  // Screens show only the latest desired state, so these would block it with nothing for the user to press.
  function dropSuperseded() {
    const superseded = findSuperseded(shelf.all(), commands, clock.now());
    if (superseded.length > 0)
      shelf
        .remove((entry) => superseded.includes(entry))
        .then(sendDue)
        .catch(onError);
  }

  function sendDue() {
    cancelTimer();
    if (isStopped) return;
    dropSuperseded();
    const { token, user } = getSession();
    const now = clock.now();
    const waiting = frontOfEachSubject(shelf.all(), user?.id).filter(
      (entry) => stateOf(entry, now) === 'waiting',
    );
    const freeSlots = SENDS_AT_ONCE - shelf.all().filter((entry) => entry.isSending).length;
    const [due, later] = [
      waiting.filter(({ dueAt = 0 }) => dueAt <= now),
      waiting.filter(({ dueAt }) => dueAt > now),
    ];

    for (const entry of due.slice(0, freeSlots)) send(entry, token).catch(onError);
    if (later.length > 0)
      cancelTimer = clock.after(Math.min(...later.map(({ dueAt }) => dueAt)) - now, sendDue);
    publish();
  }

  /** Tries everything that waits right now: for a reconnect, a return to the app or a sign-in. */
  function wake() {
    for (const entry of shelf.all()) entry.dueAt = 0;
    sendDue();
  }

  /** Resolves once the write is on the device. `outcome` then resolves when its first try ends. */
  async function enqueue(name, input, { replaces } = {}) {
    const command = commands[name];
    const payload = command.schema.parse(input);
    const subject = command.subject(payload);
    const ownerId = getSession().user.id;
    const id = newId();
    const outcome = new Promise((resolve) => outcomeListeners.set(id, resolve));

    // An entry that may be on its way to the server is left to finish, or it could land after this one.
    const isOutdated = ({ record, mayHaveArrived, isSending }) =>
      record.ownerId === ownerId &&
      record.subject === subject &&
      (record.refusal || !mayHaveArrived) &&
      !isSending;
    const entry = await shelf.add(
      {
        id,
        ownerId,
        command: name,
        subject,
        payload,
        createdAt: nowText(),
        confirmedAt: nowText(),
        uploads: {},
        refusal: null,
      },
      (other) => other.record.id === replaces || (command.replacesEarlier && isOutdated(other)),
    );
    sendDue();
    return { entry: presentEntry(entry, clock.now()), outcome };
  }

  /** Sends a waiting or failed entry again now, or confirms a stale one. */
  async function retry(id) {
    const entry = shelf.all().find(({ record }) => record.id === id);
    if (!entry) return;
    await shelf.update(entry, { refusal: null, confirmedAt: nowText() });
    Object.assign(entry, { dueAt: 0, tries: 0 });
    sendDue();
  }

  return {
    loaded: shelf.loaded.then(sendDue),
    enqueue,
    retry,
    wake,
    discard: (id) => shelf.remove(({ record }) => record.id === id).then(sendDue),
    forget: (ownerId) => shelf.remove(({ record }) => record.ownerId === ownerId),
    stop() {
      isStopped = true;
      cancelTimer();
    },
  };
}
