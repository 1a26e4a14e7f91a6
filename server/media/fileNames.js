export const isPhoto = (name) => name.endsWith('.jpg');
export const thumbnailName = (name) => name.replace(/\.jpg$/, '.thumbnail.jpg');

/** Every file that is kept for a media record. */
export const fileNamesOf = (name) => (isPhoto(name) ? [name, thumbnailName(name)] : [name]);

/** The media record that a file belongs to. */
export const recordNameOf = (fileName) => fileName.replace(/\.thumbnail\.jpg$/, '.jpg');

/** Whether this service could have given a file its name. */
export const isMediaFileName = (name) => /^[\w-]{1,64}\.(thumbnail\.jpg|jpg|mp4|webm)$/.test(name);

/** Whether a store's method failed because there is no such file. */
export const isMissingFile = (error) => ['ENOENT', 'NoSuchKey', 'NotFound'].includes(error.code);
