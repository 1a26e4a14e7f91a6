import { useVerdictStore } from '../../stores/verdicts';
import { createLogger } from '../../utils/logger';
import { callApi } from '../api';
import { manifestSchema } from '../catalogCopy/createCatalogCopy';
import { exclusively } from '../exclusively';
import { fileNames, readText, removeFile, writeFile } from '../files';
import { newId } from '../ids';
import { readStored, writeStored } from '../storage';
import { unwrapStored, wrapStored } from '../storedFormat';
import { createVerdicts, savedVerdictsSchema } from './createVerdicts';

const FILE = 'verdicts.json';
const log = createLogger('verdicts');
const replyListeners = new Set();

const readSaved = async () => unwrapStored(await readText(FILE).catch(() => null), savedVerdictsSchema);

const saved = {
  read: readSaved,
  // A full disk must not get between the shopper and a verdict.
  change: (revise) =>
    exclusively(FILE, async () => writeFile(FILE, wrapStored(revise(await readSaved())))).catch(log.error),
};

const copyParts = (name) => ({
  files: { fileNames, readText, removeFile, writeFile },
  manifests: {
    read: () => readStored(`${name}Copy`, manifestSchema),
    write: (manifest) => writeStored(`${name}Copy`, manifest),
  },
  newId,
});

/** This device's keeper of verdicts, once `loadVerdicts` has been called. */
export let verdicts;

export function loadVerdicts() {
  const keeper = createVerdicts({
    saved,
    copyParts,
    callApi,
    now: () => Date.now(),
    onChange: (state) => keeper === verdicts && useVerdictStore.setState(state),
    onReply: () => replyListeners.forEach((listener) => listener()),
  });
  verdicts = keeper;
  return keeper.load();
}

/** Calls `listener` after each reply that carried products. Returns a function that stops. */
export function onProductReply(listener) {
  replyListeners.add(listener);
  return () => replyListeners.delete(listener);
}
