import { useNavigation } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { READING_SIDE_PIXELS, photoScanSchema } from '../domain/photoScan';
import { t } from '../i18n';
import { callApi } from '../services/api';
import { bytesForm } from '../services/photos/form';
import { pickPhotos } from '../services/photos/picker';
import { shrinkPhoto } from '../services/photos/shrink';
import { currentScan, startScan } from '../services/scanner/currentScan';
import { showToast } from '../stores/toast';
import { createLogger } from '../utils/logger';

const log = createLogger('photoScan');

// An upload may otherwise take minutes, but here the shopper is watching.
const TIMEOUT_MS = 60_000;
const IDLE = { status: 'idle' };
const READING = { status: 'reading' };

async function readPhoto(bytes, signal) {
  try {
    const { codes } = await callApi('/barcodes/read', {
      method: 'POST',
      body: bytesForm(bytes),
      schema: photoScanSchema,
      timeoutMs: TIMEOUT_MS,
      signal,
    });
    return codes.length > 0 ? { status: 'found', codes } : { status: 'noneFound' };
  } catch (error) {
    // The photo stays in memory only, and only for a retry.
    return { status: 'failed', error, bytes };
  }
}

/**
 * Has the server read a picked photo or a still from the camera, in a sheet. `status` is `idle`, `reading`, `found`
 * (with `codes`), `noneFound`, `unopenable` or `failed` (with `error`). A confirmed code is scanned in `finish`, once
 * the sheet has left the screen.
 */
export function usePhotoScan() {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState(null);
  const [{ bytes, ...reading }, setReading] = useState(IDLE);
  const attempt = useRef(null);
  useEffect(() => () => attempt.current?.abort(), []);

  function beginAttempt() {
    attempt.current?.abort();
    attempt.current = new AbortController();
    const { signal } = attempt.current;
    const show = (next) => signal.aborted || setReading(next);
    async function send(photo) {
      show(READING);
      if (!signal.aborted) show(await readPhoto(photo, signal));
    }
    return { show, send };
  }

  async function choosePhoto() {
    const { show, send } = beginAttempt();
    try {
      const { assets } = await pickPhotos({ source: 'library' });
      if (assets.length === 0) return;
      show(READING);
      await send(await shrinkPhoto(assets[0], READING_SIDE_PIXELS));
    } catch (error) {
      log.warn('The photo could not be opened', error);
      show({ status: 'unopenable' });
    }
  }

  async function readStill(takePicture) {
    // The live camera goes on reading meanwhile, and may get there first.
    const isWanted = () => navigation.isFocused() && !currentScan();
    try {
      const still = await shrinkPhoto(await takePicture(), READING_SIDE_PIXELS);
      if (!isWanted()) return;
      setSheet({ isOpen: true, isStill: true });
      beginAttempt().send(still);
    } catch (error) {
      log.warn('The picture could not be taken', error);
      if (isWanted()) showToast(t('photoScan.camera.takeFailed'));
    }
  }

  function closeWith(code) {
    attempt.current?.abort();
    setSheet({ ...sheet, isOpen: false, code });
  }

  return {
    ...reading,
    isOnScreen: sheet !== null,
    isOpen: Boolean(sheet?.isOpen),
    isStill: Boolean(sheet?.isStill),
    open: () => setSheet({ isOpen: true }),
    choosePhoto,
    readStill,
    retry: () => beginAttempt().send(bytes),
    confirm: closeWith,
    close: () => closeWith(null),
    finish() {
      setSheet(null);
      setReading(IDLE);
      if (sheet.code) startScan(sheet.code);
    },
  };
}
