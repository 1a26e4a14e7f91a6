/** A multipart body with JPEG bytes as `file`. A phone's Blob cannot hold bytes, so Expo's fetch asks the part for them. */
export function bytesForm(bytes) {
  const form = new FormData();
  form.append('file', { name: 'photo.jpg', type: 'image/jpeg', bytes: async () => bytes });
  return form;
}
