import { screen, waitFor } from '@testing-library/react-native';
import { press, type } from './app';
import { picker } from './device/pictures';

export const expectPhotoCount = (count) =>
  waitFor(() => expect(screen.queryAllByRole('button', { name: /^Remove photo/ })).toHaveLength(count));

/** Fills in the open Submission Form, with that many photos from the library. */
export async function fillSubmission(photoCount) {
  picker.assets = Array(photoCount).fill(await standIn.seed.photo());
  await press('Choose from library');
  await expectPhotoCount(photoCount);
  await type('Product name', 'Calm Cream');
  await type('Brand', 'Fernleaf');
  await press('Serums', 'radio');
}
