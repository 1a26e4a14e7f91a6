import { decodeHTMLStrict } from 'entities/decode';
import { sql } from 'kysely';
import { Lexer } from 'marked';
import { TAGS, tagsOfMask } from '../../domain/tags.js';
import { paginate } from '../http/paging.js';

const EXCERPT_SOURCE_LENGTH = 1000;
const EXCERPT_LENGTH = 200;
const RANKING = { matchCount: 'integer', publishedAt: 'text', id: 'text' };

const plainText = ({ type, tokens, text = '' }) => {
  if (type === 'html' || type === 'image') return '';
  if (tokens) return tokens.map(plainText).join('');
  return type === 'text' ? decodeHTMLStrict(text) : text;
};

function excerptOf(markdown) {
  const paragraphs = Lexer.lex(markdown.slice(0, EXCERPT_SOURCE_LENGTH)).filter(
    ({ type }) => type === 'paragraph',
  );
  const opening = paragraphs.map(plainText).find((paragraph) => paragraph.trim()) ?? '';
  return [...opening.replace(/\s+/g, ' ')].slice(0, EXCERPT_LENGTH).join('');
}

export function presentVideo({ tagMask, isSample, matchCount = 0, ...row }) {
  return { ...row, matchCount, tags: tagsOfMask(tagMask), sample: Boolean(isSample) };
}

export function presentArticle(row) {
  return { ...presentVideo(row), excerpt: excerptOf(row.body) };
}

/** Articles or videos whose publication time has come. */
export function selectPublished(db, table, now) {
  return db.selectFrom(table).selectAll(table).where('publishedAt', '<=', now);
}

function countMatches(tags) {
  const bits = TAGS.flatMap((tag, bit) =>
    tags.includes(tag) ? sql`((tag_mask >> ${sql.lit(bit)}) & 1)` : [],
  );
  return sql.join([sql.lit(0), ...bits], sql` + `);
}

/** A page of `table`, those with the most of `tags` first, then the newest. */
export function listRanked(db, { table, tags = [], now, cursor, limit }, present) {
  const ranked = selectPublished(db, table, now).select(countMatches(tags).as('matchCount')).as('ranked');
  return paginate(db.selectFrom(ranked).selectAll(), { by: RANKING, cursor, limit }, present);
}
