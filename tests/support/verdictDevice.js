import { randomUUID } from 'node:crypto';
import { API_PREFIX } from '../../domain/media.js';
import { apiCall } from '../../services/apiCall.js';
import { manifestSchema } from '../../services/catalogCopy/createCatalogCopy.js';
import { createVerdicts, savedVerdictsSchema } from '../../services/verdicts/createVerdicts.js';

/**
 * A device whose verdicts are stored in memory. `open()` starts the app afresh on what it has stored, and the app that
 * ran before can then store nothing more. `beforeStep(kind)` runs before each call and each change to a copy's storage,
 * and may throw to interrupt it. `send(path, options)` makes the calls, and `now()` is the clock.
 */
export function createVerdictDevice(origin) {
  const device = {
    disk: new Map(),
    stored: {},
    calls: [],
    filesRead: 0,
    beforeStep() {},
    send: (path, options) => apiCall(origin + API_PREFIX + path, options),
    now: Date.now,
  };
  let running;
  const read = (name, schema) => (device.stored[name] ? schema.parse(JSON.parse(device.stored[name])) : null);
  const write = (name, value) => (device.stored[name] = JSON.stringify(value));
  device.manifest = () => read('catalog', manifestSchema);

  device.open = async () => {
    const step =
      (kind, work) =>
      async (...parts) => {
        await device.beforeStep(kind);
        if (running !== verdicts) throw new Error('The app was closed');
        return work(...parts);
      };
    const files = {
      fileNames: async () => [...device.disk.keys()],
      async readText(name) {
        device.filesRead += 1;
        return device.disk.get(name) ?? null;
      },
      writeFile: step('storage', (name, text) => device.disk.set(name, text)),
      removeFile: step('storage', (name) => device.disk.delete(name)),
    };
    const verdicts = createVerdicts({
      saved: {
        read: async () => read('verdicts', savedVerdictsSchema),
        change: async (revise) =>
          running === verdicts && write('verdicts', revise(read('verdicts', savedVerdictsSchema))),
      },
      copyParts: (name) => ({
        files,
        manifests: {
          read: async () => read(name, manifestSchema),
          write: step('storage', (manifest) => write(name, manifest)),
        },
        newId: randomUUID,
      }),
      callApi: step('call', (path, options) => {
        device.calls.push({ path, ...options.query });
        return device.send(path, options);
      }),
      now: () => device.now(),
      onChange() {},
      onReply() {},
    });
    running = verdicts;
    await verdicts.load();
    return verdicts;
  };
  return device;
}
