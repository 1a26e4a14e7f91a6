import { pointsEntrySchema } from '../domain/profile';
import { keepPhoto } from '../services/photos/kept';
import { pickPhotos } from '../services/photos/picker';
import { savePreferences } from '../services/preferences';
import { useSessionStore } from '../stores/session';
import { useApiList } from './useApi';
import { queueWrite, usePendingWrites } from './useOutbox';
import { useKeptPhoto } from './usePhotos';

/** The user's name and picture with unsent changes laid over them. `avatar` holds Avatar's props. */
export function useShownProfile(user) {
  const changes = usePendingWrites('profile.');
  const latest = (command) => changes.findLast((entry) => entry.command === command)?.payload;
  const displayName = latest('profile.name')?.displayName ?? user.displayName;

  const avatarChange = latest('profile.avatar');
  const uri = useKeptPhoto(avatarChange?.photo);
  const isRemoved = avatarChange?.photo === null;
  const avatar = {
    name: displayName,
    url: isRemoved ? null : user.avatarUrl,
    source: uri ? { uri } : undefined,
  };
  return { displayName, avatar, changes };
}

export const saveName = ({ displayName }) => queueWrite('profile.name', { displayName });

export const removeAvatar = () => queueWrite('profile.avatar', { photo: null });

/** Picks a picture from the camera or library and queues it. Resolves to the picker's status. */
export async function chooseAvatar(source) {
  const { status, assets } = await pickPhotos({ source });
  if (status !== 'picked') return status;
  const photo = await keepPhoto(assets[0], useSessionStore.getState().user.id).catch((error) => {
    throw Object.assign(error, { code: 'not_an_image' });
  });
  await queueWrite('profile.avatar', { photo });
  return status;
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
