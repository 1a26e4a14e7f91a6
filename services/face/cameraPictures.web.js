/** A browser's picture is a string in memory, so there is no file to erase. */
export function eraseCameraPictures() {}
