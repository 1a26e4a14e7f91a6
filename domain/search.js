const MAX_WORD_LENGTH = 40;
// Latin, Greek, Cyrillic, Hebrew and Arabic marks, and invisible characters. Other scripts' marks are letters' parts.
const ACCENTS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\ufe0f]|[\u0640\u00ad\u200b-\u200f]/g;
const APOSTROPHES = /['`´‘’ʼ′]/g;
const SYMBOLS = /[™®©℠]/g;
const PLAIN_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i', ς: 'σ' };
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
const NEEDS_FOLDING = /[^ -_a-~]/;
const WORD = /[\p{L}\p{N}\p{M}]+/gu;
const LETTERS_OR_NUMBER = /[\p{L}\p{M}]+|\p{N}+/gu;
const COMPOUND = /[\p{L}\p{M}]+(?:['.\u2010-][\p{L}\p{M}]+)+/gu;
// Thai, Lao, Myanmar, Khmer, kana, Han and Hangul: scripts that run words together.
const UNSPACED_RUN = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]+/g;

/** Lower case without accents. Apostrophes become `'`. */
export function foldText(text) {
  if (!NEEDS_FOLDING.test(text)) return text.toLowerCase();
  return text
    .replace(APOSTROPHES, "'")
    .replace(SYMBOLS, ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .normalize('NFC')
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter]);
}

// Where no space marks a word's start, any character may be one, so each begins a two-character word.
const asPairs = (run) => ` ${[...run].map((_, start) => run.slice(start, start + 2)).join(' ')} `;

// Leading zeros go, so that "No. 05" is "No. 5".
function tidy(word) {
  const bare = word[0] === '0' ? word.replace(/^0+(?=\d)/, '') : word;
  return bare.length > MAX_WORD_LENGTH ? [...bare].slice(0, MAX_WORD_LENGTH).join('') : bare;
}

/** The words of a text. A number is a word apart from the letters that touch it. */
const wordsOf = (folded) => (folded.replace(UNSPACED_RUN, asPairs).match(LETTERS_OR_NUMBER) ?? []).map(tidy);

/**
 * What a search asks for, in the order typed: words, and phrases such as "spf 50" for "spf50". A text matches
 * when its `joinWords` has each of them at the start of a word. "And" is left out, as "&" is.
 */
export function queryWords(query) {
  const typed = foldText(query).replaceAll("'", '').replace(UNSPACED_RUN, asPairs).match(WORD) ?? [];
  const words = typed.map((word) => word.match(LETTERS_OR_NUMBER).map(tidy).join(' '));
  const meant = words.filter((word) => word !== 'and');
  return meant.length > 0 ? meant : words;
}

/** The words that find a text, in its order. "L'Oréal" and "A-Derma" are also found as one word. */
export function indexWords(text) {
  const folded = foldText(text);
  const compounds = folded.match(COMPOUND) ?? [];
  return wordsOf([folded, ...compounds.map((compound) => compound.match(WORD).join(''))].join(' '));
}

/** `indexWords`, and the brand run together from each word on: "laroche" and "rocheposay" find La Roche-Posay. */
export function brandWords(brand) {
  const words = indexWords(brand);
  if (words.length < 2) return words;
  const parts = foldText(brand).replaceAll('&', ' and ').match(WORD);
  const runs = [parts, parts.filter((part) => part !== 'and')].flatMap((list) =>
    list.slice(0, -1).map((_, start) => list.slice(start).join('')),
  );
  return [...words, ...new Set(wordsOf(runs.join(' ')).filter((word) => !words.includes(word)))];
}

/** Index words as one column, in which a query word is found by `wordPattern`. */
export const joinWords = (words) => ` ${words.join(' ')}`;

/** A LIKE pattern. Words hold neither % nor _, so there is nothing to escape. */
export const wordPattern = (word) => `% ${word}%`;

/** Whether a text has all of a search's `queryWords`. */
export function hasWords(text, words) {
  const joined = joinWords(indexWords(text));
  return words.every((word) => joined.includes(` ${word}`));
}
