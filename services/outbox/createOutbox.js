import { createEntryList } from './createEntryList.js';
import { deliver } from './deliver.js';
import { backoffMs, findSuperseded, frontOfEachSubject, presentEntry, stateOf } from './entries.js';

const SENDS_AT_ONCE = 6;

/**
 * The queue that every write goes through. Entries go out in order per subject, only under their owner's
 * session, and leave only when the server has answered for them or the user discards them.
 *
 * `records` ({ loadAll, save, remove }) and `photos` ({ form, remove }) are the device's storage; `clock`
 * ({ now, after }) is its time; `refresh(resources)` reloads what a write changed. An entry for which
 * `hasUnfinishedEdit(id)` holds at start-up is held, as by `hold`.
 */
export function createOutbox({
  commands,
  records,
  photos,
  hasUnfinishedEdit = () => false,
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
  const list = createEntryList({ commands, records, photos, hasUnfinishedEdit, onChange: publish });
  const nowText = () => new Date(clock.now()).toISOString();
  const outcomeListeners = new Map();
  let cancelTimer = () => {};
  let isStopped = false;

  function publish() {
    if (list.isLoaded() && !isStopped) onChange(list.all().map((entry) => presentEntry(entry, clock.now())));
  }

  function announce(entry, outcome) {
    outcomeListeners.get(entry.record.id)?.(outcome);
    outcomeListeners.delete(entry.record.id);
    if (outcome.status !== 'waiting' && !isStopped)
      onDone({ entry: presentEntry(entry, clock.now()), ...outcome });
  }

  async function attempt(entry, token) {
    const command = commands[entry.record.command];
    const update = (changes) => list.update(entry, changes);
    const outcome = await deliver({ entry, command, token, callApi, photos, update });

    if (outcome.status === 'failed') await update({ refusal: outcome.error });
    if (outcome.status === 'sent' || outcome.status === 'settled') {
      await list.erase(entry);
      Object.assign(entry, { isSent: true, reply: outcome.reply });
    }
    return outcome;
  }

  async function send(entry, token) {
    Object.assign(entry, { isSending: true, tries: entry.tries + 1 });
    const outcome = await attempt(entry, token).catch((error) => {
      onError(error);
      return { status: 'waiting' };
    });
    const setback = outcome.status === 'waiting' ? outcome.error : null;
    const notBefore = outcome.retryAfterMs ? clock.now() + outcome.retryAfterMs : 0;
    const dueAt = Math.max(notBefore, clock.now()) + backoffMs(entry.tries, random);
    Object.assign(entry, { isSending: false, setback, notBefore, dueAt });
    announce(entry, outcome);
    sendDue();
    if (outcome.status === 'waiting' || isStopped) return;

    // A sent entry stays listed until the screens hold the server's version, so nothing flickers back.
    await refresh(commands[entry.record.command].affects ?? []);
    if (entry.isSent) await list.remove((other) => other === entry);
  }

  // Screens show only a subject's newest entry, so nobody could clear an older one that is stuck in front of it.
  function dropSuperseded() {
    const superseded = findSuperseded(list.all(), commands, clock.now());
    if (superseded.length > 0)
      list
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
    const inLine = list
      .all()
      .filter(({ record }) => !(record.refusal && commands[record.command].stepsAsideIfRefused));
    const waiting = frontOfEachSubject(inLine, user?.id).filter((entry) => stateOf(entry, now) === 'waiting');
    const freeSlots = SENDS_AT_ONCE - list.all().filter((entry) => entry.isSending).length;
    const [due, later] = [
      waiting.filter(({ dueAt = 0 }) => dueAt <= now),
      waiting.filter(({ dueAt }) => dueAt > now),
    ];

    for (const entry of due.slice(0, freeSlots)) send(entry, token).catch(onError);
    if (later.length > 0)
      cancelTimer = clock.after(Math.min(...later.map(({ dueAt }) => dueAt)) - now, sendDue);
    publish();
  }

  /** Skips the backoff after a reconnect, a return to the app or a sign-in. The server's Retry-After still holds. */
  function wake() {
    for (const entry of list.all()) entry.dueAt = entry.notBefore;
    sendDue();
  }

  const find = (id) => list.all().find(({ record }) => record.id === id);

  // An edited write does not upload again the photos that it keeps.
  function uploadsOf(id, photoNames = []) {
    const uploads = Object.entries(find(id)?.record.uploads ?? {});
    return Object.fromEntries(uploads.filter(([name]) => photoNames.includes(name)));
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
    const entry = await list.add(
      {
        id,
        ownerId,
        command: name,
        subject,
        payload,
        createdAt: nowText(),
        confirmedAt: nowText(),
        uploads: uploadsOf(replaces, command.photos?.(payload)),
        refusal: null,
      },
      (other) => other.record.id === replaces || (command.replacesEarlier && isOutdated(other)),
    );
    sendDue();
    return { entry: presentEntry(entry, clock.now()), outcome };
  }

  /** Keeps an entry back while the user edits it, or lets it go again. */
  function hold(id, isHeld) {
    const entry = find(id);
    if (!entry) return;
    entry.isHeld = isHeld;
    sendDue();
  }

  /** Sends a waiting, held or failed entry now, or confirms a stale one. */
  async function retry(id) {
    const entry = find(id);
    if (!entry) return;
    await list.update(entry, { refusal: null, confirmedAt: nowText() });
    Object.assign(entry, { dueAt: 0, tries: 0, isHeld: false });
    sendDue();
  }

  return {
    loaded: list.loaded.then(sendDue),
    enqueue,
    hold,
    retry,
    wake,
    discard: (id) => list.remove(({ record }) => record.id === id).then(sendDue),
    forget: (ownerId) => list.remove(({ record }) => record.ownerId === ownerId),
    stop() {
      isStopped = true;
      cancelTimer();
    },
  };
}
