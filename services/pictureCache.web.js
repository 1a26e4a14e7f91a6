/** Empties the service worker's cache of pictures. Pages on plain HTTP have none. */
export const clearPictureCache = async () => window.caches?.delete('pictures');
