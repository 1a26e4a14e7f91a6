import { useEffect, useState } from 'react';
import { openFileUri } from '../services/files';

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
