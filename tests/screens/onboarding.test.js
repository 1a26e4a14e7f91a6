import { fireEvent, screen } from '@testing-library/react-native';
import { currentPath, openApp, press, restartApp } from '../support/app';

async function readTheCards() {
  for (const title of ['Check before you buy', 'Not listed? Send it in', 'Find what suits you']) {
    await screen.findByRole('heading', { name: title });
    expect(screen.queryByRole('button', { name: 'I understand' })).toBeNull();
    await press('Next');
  }
}

test('three cards and the disclaimer lead to Home, and are shown once', async () => {
  await openApp('/', { onboarded: false });
  await readTheCards();
  expect(screen.getByText(/not a substitute for professional medical advice/)).toBeOnTheScreen();
  await press('I understand');
  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();

  await restartApp('/');
  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Staff' })).toBeNull();
});

test('a double tap on Next does not accept the disclaimer, so onboarding is shown again', async () => {
  await openApp('/', { onboarded: false });
  await press('Next');
  await press('Next');
  const button = screen.getByRole('button', { name: 'Next' });
  fireEvent.press(button);
  fireEvent.press(screen.getByRole('button', { name: 'I understand' }));
  await restartApp('/');
  expect(await screen.findByRole('heading', { name: 'Check before you buy' })).toBeOnTheScreen();
});

test('a link opened before onboarding lands where it pointed', async () => {
  await openApp('/learn', { onboarded: false });
  await readTheCards();
  await press('I understand');
  expect(await screen.findByRole('tab', { name: 'Learn', selected: true })).toBeOnTheScreen();
  expect(currentPath()).toBe('/learn');
});
