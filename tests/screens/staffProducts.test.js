import { screen, waitFor } from '@testing-library/react-native';
import { currentPath, openApp, press, restartApp, setOnline, type } from '../support/app';
import { picker } from '../support/device/pictures';
import { TWO_WAY } from '../support/requestActions';
import { expectPhotoCount } from '../support/requestScreens';

let moderator;

beforeEach(async () => {
  moderator = await standIn.signIn({ isModerator: true });
});

const scan = async (barcode) => (await standIn.guest.get(`/products?barcode=${barcode}`)).body.items[0];

async function openEditor(fields) {
  const product = await standIn.seed.product(fields);
  await openApp(`/staff/products/${product.id}`, { as: moderator });
  return product;
}

async function addPicture() {
  picker.assets = [await standIn.seed.photo()];
  await press('Choose from library');
  await expectPhotoCount(1);
}

test("an edit saved offline and refused keeps what was typed, and a colleague's changes too", async () => {
  const product = await openEditor({ name: 'Old', tags: ['dry'] });
  await type('Product name', 'Mine');
  await press('Redness', 'checkbox');
  await setOnline(false);
  await press('Save changes');
  await screen.findByText(/when you reconnect/);
  await standIn.seed.changeProduct(product.id, { name: 'Other', brand: 'Theirs', tags: ['dry', 'acne'] });
  await setOnline(true);

  await screen.findByText(/This changed after you opened it/);
  await restartApp(`/staff/products/${product.id}`);
  await screen.findByDisplayValue('Theirs');
  await screen.findByText('Product name on the listing differs from what you typed');
  await press('Save changes');
  await screen.findByText('Product name: Other → Mine');
  const { name, brand, tags } = await scan(product.barcode);
  expect([name, brand, tags.sort()]).toEqual(['Mine', 'Theirs', ['acne', 'dry', 'redness']]);
  await screen.findByText(/Operator's import/);
});

test('Save names what stops it, and digits valid both ways add only the chosen key', async () => {
  const product = await openEditor({ categoryId: null });
  await standIn.seed.category();
  await type('Barcodes', `${product.barcode}\n${TWO_WAY.digits}`);
  await press('Save changes');
  await screen.findByText('Needs your attention: Barcodes, Category');

  await press('UPC-E', 'radio');
  await press('Serums', 'radio');
  await addPicture();
  await press('Save changes');
  await screen.findByText('Pictures: 1 added, 0 removed');
  expect((await scan(product.barcode)).barcodes).toEqual([product.barcode, TWO_WAY.upcE]);
  await expectPhotoCount(0);
});

test('new ingredients keep the badge only when the moderator says that they checked them', async () => {
  const { barcode } = await openEditor({ ingredients: 'Aqua' });
  await type('Ingredients', 'Aqua, Urea');
  await press('Save changes');
  await press('Ingredient list', 'checkbox');
  await press('Save and verify anew');
  await screen.findByText('Marked as verified');
  expect(await scan(barcode)).toMatchObject({ verified: true, checks: ['ingredients'] });

  await waitFor(() => expect(screen.getByRole('button', { name: 'Withdraw badge' })).toBeEnabled());
  await type('Ingredients', 'Aqua, Retinol');
  await press('Save changes');
  await press('Save and withdraw badge');
  await screen.findByText('Badge withdrawn');
  expect(await scan(barcode)).toMatchObject({ verified: false, withdrawalReason: 'formula_changed' });
});

test('withdrawing a badge takes a public reason, and the note stays with staff', async () => {
  const { barcode } = await openEditor();
  await press('Withdraw badge');
  await type('Note for staff only', 'Seen at the market');
  await press('Confirm');
  await screen.findByText('Choose one.');
  await press('Reports of counterfeits', 'radio');
  await press('Confirm');

  await screen.findByText('Seen at the market');
  const product = await scan(barcode);
  expect(product).toMatchObject({ verified: false, withdrawalReason: 'counterfeit_reports' });
  expect(JSON.stringify(product)).not.toContain('market');
});

test('a warning is issued from an address that fills it in, then corrected and lifted', async () => {
  const { id, barcode } = await standIn.seed.product();
  await openApp(`/staff/products/${id}/warning?kind=counterfeit&batches=A1,B2`, { as: moderator });
  await type('What shoppers are told', 'Fakes have a white cap.');
  await press('Publish warning');
  await screen.findByText('Warning issued');
  expect((await scan(barcode)).warnings).toMatchObject([{ kind: 'counterfeit', batches: ['A1', 'B2'] }]);

  await press('Correct');
  await press('Recall', 'radio');
  await type('Batches', 'All batches');
  await screen.findByText('A recall of every batch also withdraws the badge.');
  await press('Publish correction');
  await screen.findByText('Changed: Kind, Batches');

  await press('Lift');
  await press('Lift warning');
  await screen.findByText('No warning stands on this product.');
  expect(await scan(barcode)).toMatchObject({ warnings: [], verified: false });
});

test('staff add a product with a picture, verified for what they compared', async () => {
  await standIn.seed.category();
  const barcode = standIn.seed.barcode(77);
  await openApp('/staff', { as: moderator });
  await press('Add a product');
  await type('Product name', 'Night Oil');
  await type('Barcodes', barcode);
  await press('Serums', 'radio');
  await addPicture();
  await press('Barcode', 'checkbox');
  await press('Add as verified');

  await screen.findByText('Added to the catalog');
  const product = await scan(barcode);
  expect(product).toMatchObject({ name: 'Night Oil', verified: true, checks: ['barcode'] });
  expect([currentPath(), product.imageUrls.length]).toEqual([`/staff/products/${product.id}`, 1]);
});
