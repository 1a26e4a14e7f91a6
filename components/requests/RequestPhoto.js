import { useKeptPhoto } from '../../hooks/usePhotos';
import { isOnDevice } from '../../services/outbox/commands/request';
import { radii } from '../../utils/theme';
import Picture from '../Picture';

/** A thumbnail of a request's photo, whether it is still on the device or already on the server. */
export default function RequestPhoto({ photo, ...picture }) {
  const isLocal = isOnDevice(photo);
  const uri = useKeptPhoto(isLocal ? photo : null);
  const origin = isLocal ? { source: uri ? { uri } : undefined } : { url: photo };
  return <Picture thumbnail isPrivate radius={radii.md} {...origin} {...picture} />;
}
