import { useEffect, useRef, useState } from 'react';
import { photoScanSchema, READING_SIDE_PIXELS } from '../domain/photoScan';
import { callApi } from '../services/api';
import { bytesForm } from '../services/photos/form';
import { pickPhotos } from '../services/photos/picker';
import { shrinkPhoto } from '../services/photos/shrink';
import { createLogger } from '../utils/logger';

const log = createLogger('photoScan');

const IDLE = { status: 'idle' };
const READING = { status: 'reading' };

async function readPhoto(bytes, signal) {
  try {
    const { barcodes } = await callApi('/barcodes/read', {
      method: 'POST',
      body: bytesForm(bytes),
      schema: photoScanSchema,
      signal,
    });
    return barcodes.length > 0 ? { status: 'found', barcodes } : { status: 'noneFound' };
  } catch (error) {
    // The photo stays in memory only, and only for a retry.
    return { status: 'failed', error, bytes };
  }
}

/**
 * Picks a photo and has the server read it. `status` is `idle`, `reading`, `found` (with `barcodes`),
 * `noneFound`, `unopenable` or `failed` (with `error`). `abandon` stops whatever is under way.
 */
export function usePhotoScan() {
  const [{ bytes, ...state }, setState] = useState(IDLE);
  const attempt = useRef(null);
  useEffect(() => () => attempt.current?.abort(), []);

  function beginAttempt() {
    attempt.current?.abort();
    attempt.current = new AbortController();
    const { signal } = attempt.current;
    return { signal, show: (next) => signal.aborted || setState(next) };
  }

  async function choosePhoto() {
    const { signal, show } = beginAttempt();
    try {
      const { assets } = await pickPhotos({ source: 'library' });
      if (assets.length === 0) return;
      show(READING);
      const shrunk = await shrinkPhoto(assets[0], READING_SIDE_PIXELS);
      if (!signal.aborted) show(await readPhoto(shrunk, signal));
    } catch (error) {
      log.warn('The photo could not be opened', error);
      show({ status: 'unopenable' });
    }
  }

  async function retry() {
    const { signal, show } = beginAttempt();
    show(READING);
    show(await readPhoto(bytes, signal));
  }

  const abandon = () => attempt.current?.abort();

  return { ...state, choosePhoto, retry, abandon, reset: () => setState(IDLE) };
}
