import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { currentPath, openApp, press, setOnline, type } from '../support/app';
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
    { verified: true, ingredients: 'Aqua', tags: ['redness'], imageUrls: fresh.photoUrls },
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
  await press('Dismiss');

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
  standIn.context.barcodeReader.read.mockResolvedValue(['4005900136107']);
  const request = await actions.open(shopper, { barcode: TWO_WAY.digits });
  await openApp(`/staff/requests/${request.id}`, { as: moderator });
  await screen.findByText('Photo 1 shows a different barcode: 4005900136107');
  await press('Approve');
  await screen.findByText('Choose one.');
  await press('UPC-E', 'radio');
  await press('Approve');
  await heading('All clear');
  expect([(await scan(TWO_WAY.upcE)).length, await scan(TWO_WAY.ean8)]).toEqual([1, []]);
});

test("a product edit keeps what was typed through a colleague's change, and shows in the history", async () => {
  const product = await standIn.seed.product({ name: 'Old' });
  await openApp(`/staff/products/${product.id}`, { as: moderator });
  await type('Product name', 'New');
  await standIn.seed.changeProduct(product.id, { brand: 'Theirs' });
  await press('Save changes');
  await screen.findByText(/This changed after you opened it/);
  await screen.findByDisplayValue('Theirs');
  await press('Save changes');
  await screen.findByText('Product name: Old → New');

  await press('Withdraw badge');
  await press('Confirm');
  await screen.findByText('Badge withdrawn');
  expect(await scan(product.barcode)).toMatchObject([{ name: 'New', brand: 'Theirs', verified: false }]);
});
