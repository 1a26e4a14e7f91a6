const MAX_WORD_LENGTH = 40;
// Latin, Greek, Cyrillic, Hebrew and Arabic marks, and invisible characters. Other scripts' marks are letters' parts.
const ACCENTS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\ufe0f]|[\u0640\u00ad\u200b-\u200f]/g;
const APOSTROPHES = /['`´‘’ʼ′]/g;
const SYMBOLS = /[™®©℠]/g;
const PLAIN_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i', ς: 'σ' };
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
const WORD = /[\p{L}\p{N}\p{M}]+/gu;
// Thai, Lao, Myanmar, Khmer, kana, Han and Hangul: scripts that run words together.
const UNSPACED_RUN = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]+/g;

/** Lower case without accents. Apostrophes become `'`. */
export function foldText(text) {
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

// Leading zeros go, so that every padding of a barcode is the same word.
const tidy = (word) => [...word.replace(/^0+(?=\d+$)/, '')].slice(0, MAX_WORD_LENGTH).join('');

function distinctWords(folded) {
  return [...new Set((folded.replace(UNSPACED_RUN, asPairs).match(WORD) ?? []).map(tidy))];
}

/** The words of a search. A text matches when each of them begins one of its `indexWords`. */
export function queryWords(query) {
  return distinctWords(foldText(query).replaceAll("'", ''));
}

/** The words that find a text: "L'Oréal" is found by "loreal" and by "oreal". */
export function indexWords(text) {
  const folded = foldText(text);
  return distinctWords(folded.includes("'") ? `${folded.replaceAll("'", '')} ${folded}` : folded);
}

/** Index words as one column, in which a query word is found by `wordPattern`. */
export const joinWords = (words) => ` ${words.join(' ')}`;

/** A LIKE pattern. Words hold only letters and digits, so there is nothing to escape. */
export const wordPattern = (word) => `% ${word}%`;
