import { useLocalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { z } from 'zod';
import { openFileUri } from '../services/files';
import { mediaSource } from '../services/media';
import { isOnDevice } from '../services/outbox/commands/request';
import { keepPhoto, removePhoto } from '../services/photos/kept';
import { pickPhotos, recoverPickedPhotos } from '../services/photos/picker';
import { createLogger } from '../utils/logger';
import { useDraft } from './useForms';
import { useSession } from './useSession';

/** A source that stays the same object between renders, since a new one makes the picture load again. */
export function useMediaSource(url, { thumbnail, isPrivate } = {}) {
  return useMemo(() => mediaSource(url, { thumbnail, isPrivate }), [url, thumbnail, isPrivate]);
}

/** An address that shows a photo kept on the device, or null until it is known. */
export function useKeptPhoto(name) {
  const [opened, setOpened] = useState({});

  useEffect(() => {
    if (!name) return undefined;
    const opening = openFileUri(name);
    opening.then(({ uri }) => setOpened({ name, uri }));
    return () => void opening.then(({ release }) => release());
  }, [name]);

  return name && opened.name === name ? opened.uri : null;
}

const addressSchema = z.object({ pathname: z.string(), params: z.record(z.string(), z.string()) });

/**
 * The form to go back to if Android closes the app behind the photo picker. It is stored only while a picker
 * is open, so an `address` at start-up means that this happened.
 */
export function usePickerReturn() {
  const { draft, saveDraft, clearDraft } = useDraft('picker-return', addressSchema);
  return { address: draft, remember: saveDraft, forget: clearDraft };
}

const log = createLogger('photos');

/**
 * Fills and empties the form's `photos`: a list of slots, null where empty. `problem` is 'denied', 'unreadable'
 * or null. The files of `borrowed` photos belong to a queued write, and are never deleted here.
 */
export function usePhotoSlots({ form, borrowed }) {
  const { user } = useSession();
  const pathname = usePathname();
  const { recoverInto, ...params } = useLocalSearchParams();
  const pickerReturn = usePickerReturn();
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState(null);

  const emptySlots = () => form.getValues('photos').flatMap((photo, slot) => (photo ? [] : [slot]));

  function put(slot, photo) {
    const photos = form.getValues('photos').map((other, index) => (index === slot ? photo : other));
    form.setValue('photos', photos, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
  }

  // One photo that cannot be read does not cost the others.
  async function fill(slots, assets) {
    for (const [index, asset] of assets.slice(0, slots.length).entries()) {
      try {
        put(slots[index], await keepPhoto(asset, user.id));
      } catch (error) {
        log.warn('A photo could not be kept', error);
        setProblem('unreadable');
      }
    }
  }

  async function pick(source, slots) {
    setProblem(null);
    setIsBusy(true);
    try {
      await pickerReturn.remember({ pathname, params: { ...params, recoverInto: String(slots[0]) } });
      const picking = pickPhotos({ source, limit: slots.length });
      const { status, assets } = await picking.finally(pickerReturn.forget);
      if (status === 'denied') setProblem('denied');
      await fill(slots, assets);
    } catch (error) {
      log.warn('The picker failed', error);
      setProblem('unreadable');
    } finally {
      setIsBusy(false);
    }
  }

  const fillRecovered = useEffectEvent(({ assets }) => {
    const slots = emptySlots().filter((slot) => slot >= Number(recoverInto));
    return fill(slots, assets);
  });
  useEffect(() => {
    if (!recoverInto) return;
    recoverPickedPhotos().then(
      (result) => fillRecovered(result),
      () => setProblem('unreadable'),
    );
  }, [recoverInto]);

  function deleteFiles(photos) {
    const own = photos.filter((photo) => photo && isOnDevice(photo) && !borrowed.includes(photo));
    return Promise.all(own.map(removePhoto));
  }

  function remove(slot) {
    const photo = form.getValues('photos')[slot];
    put(slot, null);
    return deleteFiles([photo]);
  }

  return {
    isBusy,
    problem,
    remove,
    takePhoto: (slot) => pick('camera', [slot]),
    chooseFromLibrary: () => pick('library', emptySlots()),
    deleteFiles: () => deleteFiles(form.getValues('photos')),
  };
}
