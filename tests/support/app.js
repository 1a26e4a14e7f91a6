import { act, cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { store } from 'expo-router/build/global-state/router-store';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { writeSessionText } from '../../services/secureSession';
import { writeStored } from '../../services/storage';
import { network } from './device/network';

// Expo Router's own renderRouter forces fake timers, which a real server cannot follow.
async function launch(path) {
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  render(<ExpoRoot context={getMockContext('./app')} location={path} />);
  await waitFor(() => expect(screen.queryAllByText(/./).length).toBeGreaterThan(0));
}

/** Starts the whole app at `path`, past onboarding unless told otherwise, signed in when `as` is a session. */
export async function openApp(path = '/', { as: session, onboarded = true } = {}) {
  if (onboarded) await writeStored('preferences', { disclaimerAck: true });
  if (session) await writeSessionText(JSON.stringify({ token: session.token, user: session.user }));
  await launch(path);
}

export async function closeApp() {
  cleanup();
  await new Promise(setImmediate);
}

/** Closes the app and starts it again on what the device has stored. */
export async function restartApp(path = '/') {
  await closeApp();
  await launch(path);
}

/** Takes the phone's signal away, or gives it back. */
export const setOnline = (isOnline) => act(async () => network.setOnline(isOnline));

export const currentPath = () => store.getRouteInfo().pathname;

/** Presses a control as soon as it is there and enabled. */
export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));

export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
