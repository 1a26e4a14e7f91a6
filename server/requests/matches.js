import { queryWords } from '../../domain/search.js';
import { browseProducts } from '../catalog/browse.js';

const CANDIDATES_PER_SEARCH = 10;
const MATCHES_SHOWN = 3;

// Shoppers add sizes and leave out or misspell words, so each search drops another part of what they typed.
function searchesFor({ name, brand }) {
  const withOneWord = queryWords(name).map((word) => `${brand} ${word}`);
  return new Set([`${brand} ${name}`, name, ...withOneWord.slice(0, 3)]);
}

function likeness(request, product) {
  const [asked, listed] = [request, product].map(({ name, brand }) => [
    ...queryWords(brand),
    ...queryWords(name),
  ]);
  return asked.filter((word) => listed.includes(word)).length / new Set([...asked, ...listed]).size;
}

/** The catalog's products that a request most likely means, best first. */
export async function findLikelyMatches(context, request) {
  const candidates = new Map();
  for (const q of searchesFor(request)) {
    const search = { q, verified: false, sort: 'new', limit: CANDIDATES_PER_SEARCH };
    for (const product of (await browseProducts(context, search)).items) candidates.set(product.id, product);
  }
  return [...candidates.values()]
    .sort((a, b) => likeness(request, b) - likeness(request, a))
    .slice(0, MATCHES_SHOWN);
}
