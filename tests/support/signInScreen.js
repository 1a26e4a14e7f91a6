import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SIGN_IN_PATH } from '../../domain/signIn';
import { currentPath } from './app';

/** Waits for the sign-in screen, asks for a code for `email`, and waits for the code field. */
export async function askForCode(email) {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  await screen.findByLabelText('6-digit code');
}

export async function typeCode(code) {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
}

export const signInClosed = () => waitFor(() => expect(currentPath()).not.toBe(SIGN_IN_PATH));

/** Signs in by email on the sign-in screen, which must be open or opening, and waits until it has closed. */
export async function signInThroughScreen(email = 'shopper@example.com') {
  await askForCode(email);
  await typeCode(standIn.lastCode(email));
  await signInClosed();
}
