import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { closeApp, currentPath, openApp, press, restartApp, setOnline, type } from '../support/app';

const FORM = { subject: 'Wrong brand', category: 'content', message: 'The brand is misspelled.' };

async function fillForm() {
  await type('Subject', FORM.subject);
  await press('Content', 'radio');
  await type('Message', FORM.message);
}

async function reply(text) {
  await type('Reply', text);
  await press('Send reply');
}

test('acceptance check 12: a staff reply answers the ticket and shows in its thread', async () => {
  const shopper = await standIn.signIn();
  const moderator = await standIn.signIn({ isModerator: true });
  await openApp('/tickets', { as: shopper });
  await press('New ticket');
  await fillForm();
  await press('Send ticket');
  await screen.findByText("We'll reply here.");
  const [{ id }] = (await moderator.get('/staff/tickets')).body.items;
  await moderator.post(`/staff/tickets/${id}/reply`, { body: 'Fixed, thank you.' });

  await press('Back');
  await press(/^Wrong brand, Answered, New reply/);
  await screen.findByText('Fixed, thank you.');
  expect(screen.getByText('Answered')).toBeOnTheScreen();
  await waitFor(async () => expect((await shopper.get('/tickets/unread-count')).body.count).toBe(0));

  await reply('One more thing');
  await screen.findByText('Open');
  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('');
});

test('a ticket written offline waits through a restart and is sent once', async () => {
  const shopper = await standIn.signIn();
  await openApp('/tickets/new', { as: shopper });
  await press('Send ticket');
  await screen.findByText('Choose one.');
  expect(screen.getAllByText('Fill this in.')).toHaveLength(2);
  await setOnline(false);
  await fillForm();
  await press('Send ticket');
  await waitFor(() => expect(currentPath()).toBe('/tickets'));

  await restartApp('/tickets');
  await screen.findByText('Waiting to send');
  await setOnline(true);
  await screen.findByRole('button', { name: /^Wrong brand, Open/ });
  expect((await shopper.get('/tickets')).body.items).toHaveLength(1);
});

test('a moderator replies, and cannot close over a message that they have not seen', async () => {
  const shopper = await standIn.signIn();
  const { id } = (await shopper.post('/tickets', FORM)).body;
  await openApp(`/staff/tickets/${id}`, { as: await standIn.signIn({ isModerator: true }) });
  await reply('Which product?');
  await screen.findByText('Answered');

  await press('Close ticket');
  await shopper.post(`/tickets/${id}/messages`, { body: 'The night cream' });
  await press('Yes, close it');
  await screen.findByText('The ticket has a new message, so it was not closed.');
  await screen.findByText('The night cream');

  await press('Close ticket');
  await press('Yes, close it');
  await screen.findByText('This ticket is closed. Only the shopper can reopen it.');
  expect(screen.queryByLabelText('Reply')).toBeNull();
});

test('a half-typed reply outlasts a restart, and comes back when it is refused', async () => {
  const shopper = await standIn.signIn();
  const { id } = (await shopper.post('/tickets', FORM)).body;
  await openApp(`/tickets/${id}`, { as: shopper });
  await type('Reply', 'Half a thou');
  await restartApp(`/tickets/${id}`);
  await screen.findByDisplayValue('Half a thou');

  await setOnline(false);
  await reply('Half a thought');
  await screen.findByText('Waiting to send');
  await waitFor(() => expect(screen.getByLabelText('Reply')).toHaveDisplayValue(''));
  standIn.faults.add({ kind: 'refuse', code: 'ticket_full', method: 'POST', times: 1 });
  await setOnline(true);
  await screen.findByDisplayValue('Half a thought');

  await reply('A whole thought');
  await waitFor(async () => expect((await shopper.get(`/tickets/${id}`)).body.messages).toHaveLength(2));
  await restartApp(`/tickets/${id}`);
  await screen.findByText('A whole thought');
  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('');
  expect(screen.queryByText('Not sent')).toBeNull();
});

test("a moderator's reply leaves an unseen follow-up open, and their typing outlasts a colleague's close", async () => {
  const shopper = await standIn.signIn();
  const { id } = (await shopper.post('/tickets', FORM)).body;
  await openApp(`/staff/tickets/${id}`, { as: await standIn.signIn({ isModerator: true }) });
  await type('Reply', 'Fixed.');
  await shopper.post(`/tickets/${id}/messages`, { body: 'The name too' });
  await press('Send reply');
  await screen.findByText(/The shopper wrote again meanwhile/);
  await screen.findByText('The name too');

  await type('Reply', 'About the na');
  const colleague = await standIn.signIn({ isModerator: true });
  await colleague.post(`/staff/tickets/${id}/close`, { version: 3 });
  await restartApp(`/staff/tickets/${id}`);
  await screen.findByText('This ticket is closed. Only the shopper can reopen it.');
  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('About the na');
});

test('the Tickets count follows its queue', async () => {
  const shopper = await standIn.signIn();
  await shopper.post('/tickets', FORM);
  await openApp('/staff', { as: await standIn.signIn({ isModerator: true }) });
  await press('Tickets, 1', 'tab');
  await screen.findByRole('button', { name: /^Wrong brand/ });
  await shopper.post('/tickets', FORM);
  await press('Answered', 'radio');
  await screen.findByRole('tab', { name: 'Tickets, 2' });
});

test('a ticket about a review opens filled in and shows staff the review, and a slow send moves nobody', async () => {
  const shopper = await standIn.signIn();
  const product = await standIn.seed.product();
  await shopper.put(`/products/${product.id}/review`, { stars: 2, text: 'It stung for an hour.' });
  await openApp('/tickets', { as: shopper });
  await screen.findByText('How can we help?');
  act(() => router.push({ pathname: '/tickets/new', params: { reviewOf: product.id, name: 'Night Balm' } }));
  await screen.findByDisplayValue('My review of Night Balm');
  await type('Message', 'Why was it hidden?');
  standIn.faults.add({ kind: 'slow', delayMs: 1500, method: 'POST', path: '/tickets' });
  await press('Send ticket');
  await press('Back');
  await screen.findByRole('button', { name: /^My review of Night Balm, Open/ });
  expect(currentPath()).toBe('/tickets');

  const [{ id }] = (await shopper.get('/tickets')).body.items;
  await closeApp();
  await openApp(`/staff/tickets/${id}`, { as: await standIn.signIn({ isModerator: true }) });
  await screen.findByText('It stung for an hour.');
});
