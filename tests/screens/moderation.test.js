import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { saveSellers } from '../../server/sellers/writer';
import { closeApp, currentPath, openApp, press, restartApp, setOnline, type } from '../support/app';
import { picker } from '../support/device/pictures';
import { expectPhotoCount } from '../support/requestScreens';
import { REVIEW_TEXT, reviewActions } from '../support/reviews';

const REWRITE = 'Rewritten on the other phone.';

let product;
let actions;

beforeEach(async () => {
  product = await standIn.seed.product();
  actions = reviewActions(standIn);
});

const shows = (text) => screen.findByText(text);
const gone = (text) => waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
const listedTexts = async () => (await actions.listed(product)).map(({ text }) => text);
const asModerator = async () => ({ as: await standIn.signIn({ isModerator: true }) });

test('offline, Edit opens the review that My reviews lists, and a delete spares a newer rewrite', async () => {
  const { author } = await actions.post(product);
  await openApp('/profile/reviews', { as: author });
  await shows(REVIEW_TEXT);
  await restartApp('/catalog');
  await shows(product.name);
  await restartApp('/profile/reviews');
  await shows(REVIEW_TEXT);
  await setOnline(false);
  await press(`Edit your review of ${product.name}`);
  expect(await screen.findByDisplayValue(REVIEW_TEXT)).toBeOnTheScreen();
  await press('Delete review');
  await press('Delete');
  await shows('Waiting to send');

  await actions.save(author, product, { text: REWRITE });
  await setOnline(true);
  await shows('Your review changed on another device');
  expect(await listedTexts()).toEqual([REWRITE]);
  await press('Delete it anyway');
  await shows('No reviews yet');
});

test('an edit queued offline does not republish a deleted review until its author chooses to', async () => {
  const { author } = await actions.post(product);
  await openApp(`/product/${product.id}`, { as: author });
  await shows('Your review');
  await setOnline(false);
  for (const text of ['A first edit, made offline.', 'A second edit, made offline.']) {
    fireEvent.press((await screen.findAllByRole('button', { name: 'Edit review' }))[0]);
    await type('Your review', text);
    await press('Save changes');
    await waitFor(() => expect(currentPath()).toBe(`/product/${product.id}`));
  }

  await author.delete(`/products/${product.id}/review`);
  await setOnline(true);
  await shows('You deleted this review on another device');
  expect(await listedTexts()).toEqual([]);
  await press("Use this device's");
  await waitFor(async () => expect(await listedTexts()).toEqual(['A second edit, made offline.']));
});

test('the figures come with the list, say what a hidden person adds, and a saved list sorts offline', async () => {
  const reader = await standIn.signIn();
  await actions.post(product, { stars: 5, text: 'The oldest and the best.', isSensitive: true });
  await openApp(`/product/${product.id}/reviews`, { as: reader });
  await press('Helpful', 'checkbox');
  await shows('Helpful · 1');

  const { userId } = await actions.post(product, { stars: 1 });
  await actions.post(product, { stars: 3, text: 'The newest of them.' });
  await press('Lowest', 'radio');
  await shows('3 reviews');

  await reader.put(`/me/hidden-reviewers/${userId}`);
  await restartApp(`/product/${product.id}/reviews`);
  await shows('The newest of them.');
  await screen.findByText(/^1 review by someone you have hidden/, {}, { timeout: 3000 });

  await setOnline(false);
  await press('Most helpful', 'radio');
  expect(screen.getAllByText(/^The (oldest|newest)/).map(({ props }) => props.children)).toEqual([
    'The oldest and the best.',
    'The newest of them.',
  ]);
  await press('Sensitive · 5.0 (1)', 'checkbox');
  await gone('The newest of them.');
});

test('an author is told why a review is held, and cannot edit one of a withdrawn product', async () => {
  const { author } = await actions.post(product, { text: 'Cheaper at https://spam.example' });
  await openApp('/profile/reviews', { as: author });
  await shows(/^This review seems to contain a link/);

  await standIn.seed.changeProduct(product.id, { hiddenAt: standIn.context.now() });
  await restartApp('/profile/reviews');
  await shows(/^Staff have withdrawn this listing/);
  expect(screen.queryByRole('button', { name: /^Edit/ })).not.toBeOnTheScreen();
});

test('a report names the wording on screen, and two notes written offline both reach staff', async () => {
  const { author } = await actions.post(product, { displayName: 'Mara' });
  await openApp(`/product/${product.id}/reviews`, { as: await standIn.signIn() });
  await shows(REVIEW_TEXT);
  await setOnline(false);
  await actions.save(author, product, { text: REWRITE });
  for (const note of ['First note', 'Second note']) {
    await press('Options for the review by Mara');
    await press(/^Report review/);
    await press('Spam', 'radio');
    await type(/^Note for moderators/, note);
    await press('Send report');
    await gone('Send report');
  }

  await setOnline(true);
  await gone(/^Your report/);
  const [{ reported, notes }] = await actions.queue((await asModerator()).as);
  expect(reported).toMatchObject([{ text: REVIEW_TEXT, isCurrent: false }]);
  expect(notes.map(({ note }) => note)).toEqual(['First note', 'Second note']);
});

test('Contact support on a hidden review opens a ticket about that review', async () => {
  const { id, author } = await actions.post(product);
  await (await asModerator()).as.post(`/staff/reviews/${id}/hide`, { reason: 'spam' });
  await openApp('/profile/reviews', { as: author });
  await press('Contact support');
  expect(await screen.findByDisplayValue(`My review of ${product.name}`)).toBeOnTheScreen();
});

test('the card that slides up after a decision is covered for a moment, and the decision can be undone', async () => {
  await actions.reportBy(3, await actions.post(product, { text: 'The first in the queue.' }));
  await actions.reportBy(3, await actions.post(product));
  await openApp('/staff', await asModerator());
  await press('Reports, 2', 'tab');
  fireEvent.press((await screen.findAllByRole('button', { name: 'Dismiss' }))[0]);
  await screen.findByTestId('settling-row');
  expect(await listedTexts()).toEqual(['The first in the queue.']);

  await press('Undo');
  await shows('Decision undone');
  expect(await listedTexts()).toEqual([]);
});

test('staff see why something was hidden, open a hidden seller, and are told when nothing is restored', async () => {
  const { as: moderator } = await asModerator();
  const seller = { id: 'shop', name: 'Shop', description: 'Small', addressText: '1 High Street', hours: '' };
  await standIn.context.transact((trx) =>
    saveSellers(trx, [{ ...seller, lat: 1, lng: 1, region: 'US', verified: true }]),
  );
  await actions.reportBy(1, seller, { targetType: 'seller' });
  await actions.decide(moderator, 'hide', seller, { reason: 'false_information' });
  const review = await actions.post(product);
  await moderator.post(`/staff/reviews/${review.id}/hide`, { reason: 'offensive' });
  await review.author.delete(`/products/${product.id}/review`);

  await openApp('/staff', { as: moderator });
  await press('Reports', 'tab');
  await press('Hidden', 'radio');
  await shows('Hidden for: False information');
  fireEvent.press(screen.getAllByRole('button', { name: 'Restore' })[0]);
  await shows(/nothing reappears/);
  await press(/^Seller: Shop/);
  await shows(/^Hidden from shoppers since/);
});

test('a moderator suspends an author from their review, and the author is told why', async () => {
  const { author } = await actions.post(product, { displayName: 'Mara' });
  await openApp(`/product/${product.id}/reviews`, await asModerator());
  await press('Options for the review by Mara');
  await press('Account history');
  await press('Suspend account');
  await type('Reason', 'Posting advertisements');
  await press('Suspend');
  await shows(/^Suspended since/);
  expect(await listedTexts()).toEqual([]);

  await closeApp();
  await openApp(`/product/${product.id}/review`, { as: author });
  await shows('Reason: Posting advertisements');
});

test('a pack report waits offline, reaches staff beside the listing, and its sender sees the answer', async () => {
  const shopper = await standIn.signIn();
  await openApp(`/packs/new?productId=${product.id}&batch=L24`, { as: shopper });
  picker.assets = [await standIn.seed.photo()];
  await press('Choose from library');
  await expectPhotoCount(1);
  await type('Where you bought it', 'A market stall');
  await setOnline(false);
  await press('Send to staff');
  await waitFor(() => expect(currentPath()).toBe(`/product/${product.id}`));
  await setOnline(true);
  await restartApp('/packs');
  await shows('Waiting for staff');

  await closeApp();
  await openApp('/staff', await asModerator());
  await press('Reports, 1', 'tab');
  await press('Packs, 1', 'radio');
  await press(new RegExp(`^${product.name}, 1 report`));
  await shows('Batch: L24');
  await press('Tell senders');
  await press("Staff couldn't tell", 'radio');
  await press('Send answer');
  await shows('The senders have been told');

  await closeApp();
  await openApp('/packs', { as: shopper });
  await shows("Staff couldn't tell");
});
