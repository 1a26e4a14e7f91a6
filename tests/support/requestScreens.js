import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { picker } from './device/pictures';

/** Presses a control as soon as it is there and enabled. */
export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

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
