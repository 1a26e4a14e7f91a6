import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { currentPath, openApp, press, restartApp, setOnline, type } from '../support/app';
import { TWO_WAY, requestActions } from '../support/requestActions';

let shopper;
let moderator;
let actions;

beforeEach(async () => {
  shopper = await standIn.signIn();
  moderator = await standIn.signIn({ isModerator: true });
  actions = requestActions(standIn);
  jest.spyOn(standIn.context.barcodeReader, 'read').mockResolvedValue([]);
});

const scan = async (barcode) => (await shopper.get(`/products?barcode=${barcode}`)).body.items;
const heading = (name) => screen.findByRole('heading', { name });

test('a shopper is told that the Staff tab is restricted', async () => {
  await openApp('/staff', { as: shopper });
  await heading('Staff only');
  expect(standIn.calls.filter(({ url }) => url.includes('/staff/'))).toEqual([]);
});

test('acceptance check 4: each decision leads to the next, until the queue is clear', async () => {
  await standIn.seed.config({ pointsActive: true });
  const listed = await standIn.seed.product({ name: 'Night Oil', brand: 'Fernleaf' });
  const fresh = await actions.open(shopper);
  const linked = await actions.open(shopper, { name: 'Night oil 30 ml' });
  const refused = await actions.open(shopper, { name: 'Crisps' });
  await openApp('/staff', { as: moderator });

  await press(/^Calm Cream/);
  await type('Ingredients', 'Aqua');
  await press('Redness', 'checkbox');
  expect(screen.getByRole('checkbox', { name: 'Publish photo 1' })).not.toBeChecked();
  await press('Publish photo 1', 'checkbox');
  await press('Ingredient list', 'checkbox');
  await press('Approve');
  await press('Link to Night Oil, Fernleaf');
  await heading('Night oil 30 ml');
  await screen.findByDisplayValue('Night Oil');
  await press('Approve');
  await heading('Crisps');
  await press('Reject');
  await press('Send rejection');
  await screen.findByText('Fill this in.');
  await press(/isn't a skincare or related product/);
  await press('Send rejection');
  await heading('All clear');

  expect(await scan(fresh.barcode)).toMatchObject([
    {
      verified: true,
      ingredients: 'Aqua',
      tags: ['redness'],
      imageUrls: fresh.photoUrls,
      checks: ['ingredients'],
    },
  ]);
  expect(await scan(linked.barcode)).toMatchObject([{ id: listed.id, name: 'Night Oil' }]);
  expect((await actions.reread(shopper, refused)).status).toBe('rejected');
  expect((await shopper.get('/me')).body.points).toBe(40);
});

test("a question leads to the next person's request for the barcode, and its note can be reused", async () => {
  const first = await actions.open(shopper);
  await actions.open(await standIn.signIn(), { barcode: first.barcode, name: 'Calming Cream' });
  await openApp('/staff', { as: moderator });
  await press(/^Calm Cream, Fernleaf, 2 people asking/);
  await press('Ask');
  fireEvent.changeText((await screen.findAllByLabelText('Note to the sender')).at(-1), 'Show the batch code');
  await press('Save this note as a reason', 'checkbox');
  await press('Send question');

  await heading('Calming Cream');
  await press('Ask');
  await press('Remove saved reason: Show the batch code');
  await waitFor(async () => expect((await moderator.get('/staff/reasons')).body.items).toEqual([]));
  expect((await actions.reread(shopper, first)).moderatorNote).toBe('Show the batch code');
});

test('a stale decision fails visibly, at once or when it leaves the outbox', async () => {
  const [first, second] = [await actions.open(shopper), await actions.open(shopper, { name: 'Night Oil' })];
  await openApp(`/staff/requests/${first.id}`, { as: moderator });
  await heading('Calm Cream');
  await actions.decide(moderator, first, 'reject', { note: 'No' });
  await press('Approve');
  await screen.findByText(/This changed after you opened it/);
  await screen.findByText('This request has been decided.');
  await press('Discard my change');

  await press('Next request');
  await heading('Night Oil');
  await waitFor(() => expect(screen.queryByRole('button', { name: /^Skip/ })).toBeNull());
  await setOnline(false);
  await press('Approve');
  await waitFor(() => expect(currentPath()).toBe('/staff'));
  await actions.decide(moderator, second, 'reject', { note: 'No' });
  await setOnline(true);
  await screen.findByRole('button', { name: /^Approval: Night Oil, This changed/ });
});

test('digits valid both ways need a choice, and a photo of another barcode is pointed out', async () => {
  standIn.context.barcodeReader.read.mockResolvedValue([{ keys: ['4005900136107'] }]);
  const request = await actions.open(shopper, { barcode: TWO_WAY.digits });
  await openApp(`/staff/requests/${request.id}`, { as: moderator });
  await screen.findByText('Photo 1 shows a different barcode: 4005900136107');
  await press('Approve');
  await screen.findByText('Choose one.');
  await screen.findByText('Needs your attention: Barcode');
  await press('UPC-E', 'radio');
  await press('Approve');
  await heading('All clear');
  expect([(await scan(TWO_WAY.upcE)).length, await scan(TWO_WAY.ean8)]).toEqual([1, []]);
});

test('what was typed survives linking, unlinking and a restart, and the note goes on to Reject', async () => {
  await standIn.seed.product({ name: 'Calm Cream Rich', brand: 'Fernleaf', ingredients: 'Cera' });
  const request = await actions.open(shopper);
  const path = `/staff/requests/${request.id}`;
  await openApp(path, { as: moderator });
  await type('Note to the sender', 'Thank you');
  await type('Ingredients', 'Aqua');
  await press('Publish photo 1', 'checkbox');

  async function expectKept(name) {
    await screen.findByDisplayValue(name);
    expect(screen.getByLabelText('Ingredients')).toHaveDisplayValue('Aqua');
    expect(screen.getByLabelText('Note to the sender')).toHaveDisplayValue('Thank you');
    expect(screen.getByRole('checkbox', { name: 'Publish photo 1' })).toBeChecked();
  }
  await press('Link to Calm Cream Rich, Fernleaf');
  await expectKept('Calm Cream Rich');
  await restartApp(path);
  await expectKept('Calm Cream Rich');
  await press("Don't link");
  await expectKept('Calm Cream');

  await press('Reject');
  await press('Send rejection');
  await heading('All clear');
  expect((await actions.reread(shopper, request)).moderatorNote).toBe('Thank you');
});

test('a withdrawn badge and a warning are shown, and approving takes a confirmation', async () => {
  const { id, barcode } = await standIn.seed.product({ categoryId: null });
  await moderator.post(`/staff/products/${id}/warnings`, { kind: 'recall', text: 'Mould was found.' });
  const request = await actions.open(shopper, { barcode });
  await openApp(`/staff/requests/${request.id}`, { as: moderator });
  await screen.findByText(/^Badge withdrawn on/);
  await screen.findByText('Mould was found.');

  await press('Approve');
  await heading('Verify it despite this?');
  expect(await scan(barcode)).toMatchObject([{ verified: false }]);
  await press('Verify anyway');
  await heading('All clear');
  expect(await scan(barcode)).toMatchObject([{ verified: true, categoryId: request.categoryId }]);
});

test('rejecting a group never returns to a request that the server still lists', async () => {
  const { id, barcode } = await actions.open(shopper, { name: 'First' });
  for (const name of ['Second', 'Third']) await actions.open(await standIn.signIn(), { barcode, name });
  standIn.faults.add({ kind: 'refuse', code: 'busy', method: 'POST', path: '/staff/requests' });
  await openApp(`/staff/requests/${id}`, { as: moderator });

  for (const name of ['First', 'Second', 'Third']) {
    await heading(name);
    await press('Reject');
    await press(/isn't a skincare or related product/);
    await press('Send rejection');
  }
  await waitFor(() => expect(currentPath()).toBe('/staff'));
});

test('a refused decision on a deleted request can be dismissed from the queue', async () => {
  const request = await actions.open(shopper);
  await openApp(`/staff/requests/${request.id}`, { as: moderator });
  await heading('Calm Cream');
  await setOnline(false);
  await press('Approve');
  await waitFor(() => expect(currentPath()).toBe('/staff'));
  await shopper.delete('/me');
  await setOnline(true);

  await press('Dismiss Approval: Calm Cream');
  await waitFor(() => expect(screen.queryByText('Approval: Calm Cream')).toBeNull());
});
