import { screen, waitFor } from '@testing-library/react-native';
import { currentPath, openApp, press, restartApp, setOnline, type } from '../support/app';
import { REVIEW_TEXT, reviewActions } from '../support/reviews';
import { askForCode, signInThroughScreen, typeCode } from '../support/signInScreen';

let product;
let actions;

beforeEach(async () => {
  product = await standIn.seed.product();
  actions = reviewActions(standIn);
});

const gone = (text) => waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
const arriveAt = (path) => waitFor(() => expect(currentPath()).toBe(path));

test('acceptance check 5: a guest signs in, resumes "Write review" and the rating shows 4.0 (1)', async () => {
  await openApp(`/product/${product.id}`);
  expect(await screen.findByText('No ratings yet')).toBeOnTheScreen();
  await press('Write review');
  await signInThroughScreen();

  await press('4 stars', 'radio');
  await type('Your review', '😀😀😀😀😀  ');
  expect(screen.getByText('5 / 1000')).toBeOnTheScreen();
  await press('Post review');
  expect(await screen.findByText('Use at least 10 characters.')).toBeOnTheScreen();

  await type('Your review', REVIEW_TEXT);
  await press('Post review');
  await arriveAt(`/product/${product.id}`);
  expect(await screen.findByText('4.0 (1)')).toBeOnTheScreen();
  expect(screen.getAllByText(REVIEW_TEXT)).toHaveLength(1);
});

test('acceptance check 6: a third report takes the review off Product Detail', async () => {
  await actions.reportBy(2, await actions.post(product, { displayName: 'Mara' }));
  await openApp(`/product/${product.id}`, { as: await standIn.signIn() });

  await press('Options for the review by Mara');
  await press(/^Report review/);
  await press('Spam', 'radio');
  await press('Send report');

  await gone(REVIEW_TEXT);
  expect(await screen.findByText('No ratings yet')).toBeOnTheScreen();
});

test("a guest's Report opens after signing in, although the app was ended meanwhile", async () => {
  await actions.reportBy(2, await actions.post(product, { displayName: 'Mara' }));
  await openApp(`/product/${product.id}`);
  await press('Options for the review by Mara');
  await press(/^Report review/);
  await askForCode('ada@example.com');
  await restartApp('/');
  await typeCode(standIn.lastCode('ada@example.com'));

  await press('Spam', 'radio');
  await press('Send report');
  expect(await screen.findByText('No ratings yet')).toBeOnTheScreen();
});

test('a draft survives a restart, and offline the review waits without changing the rating', async () => {
  const editor = `/product/${product.id}/review`;
  await openApp(editor, { as: await standIn.signIn() });
  await press('2 stars', 'radio');
  await type('Your review', REVIEW_TEXT);
  await press('Oily', 'radio');

  await restartApp(editor);
  expect(await screen.findByDisplayValue(REVIEW_TEXT)).toBeOnTheScreen();
  await setOnline(false);
  await press('Post review');
  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  expect(screen.getByText('No ratings yet')).toBeOnTheScreen();

  await setOnline(true);
  expect(await screen.findByText('2.0 (1)')).toBeOnTheScreen();
  expect(await screen.findByText('Oily · 2.0 (1)')).toBeOnTheScreen();
  await gone('Waiting to send');
});

test('My reviews says why a review is hidden, and leads to deleting it', async () => {
  const review = await actions.post(product);
  await actions.reportBy(3, review, { reason: 'offensive' });
  await openApp('/profile/reviews', { as: review.author });
  expect(await screen.findByText(/Reason: Offensive/)).toBeOnTheScreen();

  await press(`Edit your review of ${product.name}`);
  expect(await screen.findByDisplayValue(REVIEW_TEXT)).toBeOnTheScreen();
  await press('Delete review');
  await press('Delete');
  expect(await screen.findByText('No reviews yet')).toBeOnTheScreen();
});

test("the list filters by stars, and hides one person's reviews until that is undone", async () => {
  await actions.post(product, { displayName: 'Mara', stars: 1, text: 'It stung for an hour.' });
  await actions.post(product, { stars: 5 });
  await openApp(`/product/${product.id}/reviews`, { as: await standIn.signIn() });

  await screen.findByText(REVIEW_TEXT);
  await press('1 1-star review', 'checkbox');
  await gone(REVIEW_TEXT);
  await press('Options for the review by Mara');
  await press(/^Hide this person/);
  await gone('It stung for an hour.');

  await press('Manage hidden people');
  await press('Show reviews by Mara');
  await screen.findByText('Nobody is hidden');
  await press('Back');
  expect(await screen.findByText('It stung for an hour.')).toBeOnTheScreen();
});

test('a moderator hides a reported review with a reason, and can undo that', async () => {
  const review = await actions.post(product);
  await actions.reportBy(1, review);
  const stored = async () => (await review.author.get(`/products/${product.id}/review`)).body.review;
  await openApp('/staff', { as: await standIn.signIn({ isModerator: true }) });

  await press('Reports, 1', 'tab');
  await press('Hide');
  await press('Offensive', 'radio');
  await press('Hide review');
  await screen.findByText('No reports to decide');
  expect(await stored()).toMatchObject({ status: 'hidden', hiddenReason: 'offensive' });

  await press('Hidden', 'radio');
  await press('Restore');
  await screen.findByText('Nothing is hidden');
  expect(await stored()).toMatchObject({ status: 'visible', hiddenReason: null });
});
