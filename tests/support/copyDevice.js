import { randomUUID } from 'node:crypto';
import { API_PREFIX } from '../../domain/media.js';
import { apiCall } from '../../services/apiCall.js';
import { createCatalogCopy } from '../../services/catalogCopy/createCatalogCopy.js';

/**
 * A device whose catalog copy is kept in memory. `open()` starts the app afresh on what it has stored.
 * `beforeStep(kind)` runs before each call and each change to storage, and may throw to interrupt it.
 */
export function createCopyDevice(origin) {
  const device = { disk: new Map(), manifest: null, calls: [], filesRead: 0, beforeStep() {} };
  const step =
    (kind, work) =>
    async (...parts) => {
      await device.beforeStep(kind);
      return work(...parts);
    };

  device.open = () =>
    createCatalogCopy({
      files: {
        fileNames: async () => [...device.disk.keys()],
        async readText(name) {
          device.filesRead += 1;
          return device.disk.get(name) ?? null;
        },
        writeFile: step('storage', (name, text) => device.disk.set(name, text)),
        removeFile: step('storage', (name) => device.disk.delete(name)),
      },
      manifests: {
        read: async () => device.manifest,
        write: step('storage', (manifest) => (device.manifest = manifest)),
      },
      callApi: step('call', (path, options) => {
        device.calls.push({ path, ...options.query });
        return apiCall(origin + API_PREFIX + path, options);
      }),
      now: () => Date.now(),
      newId: randomUUID,
      onProgress() {},
    });
  return device;
}
