import { succeeding } from './flows.js';
import { seedArticle, seedSellers } from './content.js';

/**
 * Gives one person a record of every kind on the server. Returns her session, the `paths` of the screens that show
 * those records, and a pattern of the `traces` by which anything of hers can be known, including what a test has her
 * type: `missed` in the scanner, "wilhelmina" anywhere, and the city of Yonkers.
 */
export async function seedPerson(standIn) {
  const { seed, context } = standIn;
  await seed.config({ pointsActive: true, nearbyRegions: ['US'], faceAnalysisRegions: ['US'] });
  // Unverified, so that nothing but her scan brings it to the device's pages.
  const product = await seed.product({ name: 'Private Balm', verified: false });
  await seed.product({ name: 'Public Serum' });
  await seedArticle(context, {
    id: 'steps',
    title: 'Three steps',
    body: 'Opening.\n\nOnly Wilhelmina read this.',
  });
  await seedSellers(context, [{ id: 'shop', name: 'Corner Shop', lat: 40.93, lng: -73.9 }]);

  const person = await standIn.signIn({ displayName: 'Wilhelmina', email: 'wilhelmina@example.com' });
  const upload = async () => (await succeeding(person.upload(await seed.photo()))).url;
  const missed = seed.barcode(777);
  const text = 'Words by Wilhelmina.';
  await succeeding(person.patch('/me', { avatarUrl: await upload() }));
  await succeeding(person.patch('/me/skin-profile', { skinType: 'combination', concerns: ['dark-spots'] }));
  await succeeding(person.put('/me/face-traits', { oiliness: 'high' }));
  await succeeding(person.put(`/products/${product.id}/review`, { stars: 4, text, skinType: 'combination' }));
  await succeeding(person.put('/favorites/article/steps'));
  const ticket = await succeeding(
    person.post('/tickets', { subject: text, category: 'other', message: text }),
  );
  const submission = {
    barcode: seed.barcode(778),
    name: text,
    brand: 'House',
    categoryId: product.categoryId,
  };
  const request = await succeeding(person.post('/requests', { ...submission, photoUrls: [await upload()] }));

  const paths = [
    ...['/', '/catalog', '/learn', '/sellers', '/scan', '/history', '/favorites', '/article/steps'],
    ...['/skin', '/skin/questions', '/requests', `/requests/${request.id}`, '/requests/new'],
    ...['/tickets', `/tickets/${ticket.id}`, '/tickets/new'],
    ...['', '/reviews', '/review'].map((page) => `/product/${product.id}${page}`),
    ...['/points', '/reviews', '/edit', ''].map((page) => `/profile${page}`),
  ];
  const words = ['wilhelmina', 'private balm', 'yonkers', 'combination', 'dark.spots', 'oiliness'];
  const traces = new RegExp([...words, missed.slice(1), person.user.id, person.token].join('|'), 'i');
  return { ...person, product, missed, paths, traces };
}
