import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { displayName as nameField, pointsEntrySchema } from '../domain/profile';
import { needsUser } from '../services/outbox/entries';
import { keepPhoto } from '../services/photos/kept';
import { pickPhotos } from '../services/photos/picker';
import { savePreferences } from '../services/preferences';
import { useSessionStore } from '../stores/session';
import { useAction, useApiList } from './useApi';
import { useDraftForm } from './useForms';
import { discardWrite, queueWrite, usePendingWrites } from './useOutbox';
import { useKeptPhoto } from './usePhotos';

// A `photo` is the name of a file on the device, null for no picture, or this for the one on the server.
const SERVER_PHOTO = '';
const nameSchema = z.object({ displayName: nameField });
const photoSchema = z.object({ photo: z.string().nullable() });

function useAvatar(user, { displayName, photo }) {
  const uri = useKeptPhoto(photo);
  return {
    name: displayName,
    url: photo === null ? null : user.avatarUrl,
    source: uri ? { uri } : undefined,
  };
}

/** The user's name and picture with unsent changes laid over them. `avatar` holds Avatar's props. */
export function useShownProfile(user) {
  const changes = usePendingWrites('profile.');
  const unsent = changes.filter((entry) => !needsUser(entry)).map(({ payload }) => payload);
  const { displayName = user.displayName, photo = SERVER_PHOTO } = Object.assign({}, ...unsent);
  return { displayName, photo, avatar: useAvatar(user, { displayName, photo }), changes };
}

const isUnsaved = ({ draft }) => draft.changed.length > 0 && !draft.isQueued;

/**
 * Edit profile. The name and the photo are separate writes, so each has its own draft, and neither leaves the
 * device before `saving`. That resolves to false when the server refuses the name.
 */
export function useProfileForm(user) {
  const { displayName, photo: shownPhoto, changes } = useShownProfile(user);
  const nameForm = useDraftForm(nameSchema, { name: 'profile/name', start: { displayName } });
  const photoForm = useDraftForm(photoSchema, { name: 'profile/photo', start: { photo: shownPhoto } });
  const photo = useWatch({ control: photoForm.control, name: 'photo' });
  const unsavedForms = [nameForm, photoForm].filter(isUnsaved);

  const refusedName = changes.find(({ command, state }) => command === 'profile.name' && state === 'failed');
  const typedName = useWatch({ control: nameForm.control, name: 'displayName' });
  const dropRefusedName = () => refusedName && discardWrite(refusedName.id);

  const saving = useAction(async (name) => {
    if (!isUnsaved(nameForm)) await dropRefusedName();
    else {
      const { outcome } = await nameForm.queue('profile.name', name);
      if ((await outcome).status === 'failed') return false;
    }
    if (isUnsaved(photoForm)) await photoForm.queue('profile.avatar', { photo });
    return true;
  });

  return {
    nameForm,
    photoForm,
    nameRefusal: refusedName?.payload.displayName === typedName.trim() ? refusedName.error : null,
    avatar: useAvatar(user, { displayName, photo }),
    saving,
    hasUnsaved: unsavedForms.length > 0,
    discard: () => Promise.all([dropRefusedName(), ...unsavedForms.map(({ draft }) => draft.discard())]),
  };
}

/** Picks a picture from the camera or library. Resolves to the picker's `status` and, if one was picked, the `photo`. */
export async function pickAvatar(source) {
  const { status, assets } = await pickPhotos({ source });
  if (status !== 'picked') return { status };
  const photo = await keepPhoto(assets[0], useSessionStore.getState().user.id).catch((error) => {
    throw Object.assign(error, { code: 'not_an_image' });
  });
  return { status, photo };
}

/** Sets the region of the account or, for a guest, of this device. */
export function saveRegion(region) {
  return useSessionStore.getState().user
    ? queueWrite('profile.region', { region })
    : savePreferences({ region });
}

export function usePointsHistory() {
  return useApiList({
    resource: 'points',
    path: '/me/points',
    item: pointsEntrySchema,
    isPrivate: true,
    persist: true,
    refreshOnFocus: true,
  });
}
