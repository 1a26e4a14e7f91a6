import { router, useLocalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { z } from 'zod';
import { openFileUri } from '../services/files';
import { mediaSource } from '../services/media';
import { isOnDevice } from '../services/outbox/commands/request';
import { keepPhoto, removePhoto } from '../services/photos/kept';
import { pickPhotos, recoverPickedPhotos } from '../services/photos/picker';
import { ownerKey, readStored, removeStored, writeStored } from '../services/storage';
import { createLogger } from '../utils/logger';
import { usePendingWrites } from './useOutbox';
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

const log = createLogger('photos');
// Holds the address of a form for as long as its photo picker is open.
const returnKey = (ownerId) => ownerKey(ownerId, 'draft/picker-return');

async function reopenForm(ownerId) {
  const address = await readStored(returnKey(ownerId), addressSchema);
  if (!address) return;
  await removeStored(returnKey(ownerId));
  router.navigate(address);
}

/** At start-up, reopens the form that was waiting for a photo when Android closed the app behind the picker. */
export function usePickerReturn() {
  const ownerId = useSession().user?.id;
  useEffect(() => {
    if (ownerId) reopenForm(ownerId).catch(log.error);
  }, [ownerId]);
}

/** The schema of a form's `photos`: the slots that hold one. */
export const filledSlots = z.array(z.string().nullable()).transform((slots) => slots.filter(Boolean));

/**
 * Fills and empties the form's `photos`: a list of slots, null where empty. `problem` is 'denied', 'unreadable'
 * or null. The file of a photo that a queued write holds is never deleted here.
 */
export function usePhotoSlots({ form }) {
  const { user } = useSession();
  const pathname = usePathname();
  const { recoverInto, ...params } = useLocalSearchParams();
  const borrowed = usePendingWrites().flatMap(({ photoNames }) => photoNames);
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
      const address = { pathname, params: { ...params, recoverInto: String(slots[0]) } };
      await writeStored(returnKey(user.id), address).catch(log.error);
      const picking = pickPhotos({ source, limit: slots.length });
      const { status, assets } = await picking.finally(() =>
        removeStored(returnKey(user.id)).catch(log.error),
      );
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
