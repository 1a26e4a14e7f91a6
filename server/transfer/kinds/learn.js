import { text } from '../../../domain/fields.js';
import { tagMask, tagsOfMask } from '../../../domain/tags.js';
import { insertRows } from '../../db/batches.js';
import { newId } from '../../db/ids.js';
import { line, moment, paragraphs, tags, whole } from '../cells.js';
import { picture, video } from '../mediaCells.js';
import { ID_COLUMN, SAMPLE_COLUMN, givenValues, nameKey, pageById, recordFinder } from './shared.js';

const WORDS_PER_MINUTE = 200;

const toRecord = (row) => ({ ...row, tags: tagsOfMask(row.tagMask), sampleContent: Boolean(row.isSample) });

/** Articles and videos differ only in their own columns, which `ownFields(record)` fills. `complete` derives values. */
function learnKind({ singular, table, columns, ownFields, complete = (values) => values }) {
  function toRow(values, stored) {
    const record = { ...stored, ...givenValues(values) };
    return {
      id: record.id,
      title: record.title,
      coverUrl: record.coverUrl ?? null,
      tagMask: tagMask(record.tags ?? []),
      isSample: Number(values.sampleContent ?? false),
      publishedAt: record.publishedAt,
      ...ownFields(record),
    };
  }

  return {
    singular,
    needs: ['title', 'id'],
    columns: [
      ID_COLUMN,
      { name: 'title', aliases: ['name', 'headline'], type: line(text({ max: 200 })), required: true },
      ...columns,
      { name: 'coverUrl', aliases: ['cover', 'imageUrl', 'image'], type: picture },
      { name: 'tags', type: tags },
      { name: 'publishedAt', aliases: ['published', 'publishedOn', 'date'], type: moment },
      SAMPLE_COLUMN,
    ],

    async matcher(db) {
      const rows = await db.selectFrom(table).selectAll().execute();
      const find = recordFinder(rows.map(toRecord), { label: 'title' });
      return (values) => {
        // Two pieces may share a title, so a row that has an id is found by that alone.
        const stored = find(values.id ? { id: values.id } : values);
        const id = stored?.id ?? values.id;
        const keys = [id ? `id ${id}` : `title ${nameKey(values.title ?? '')}`];
        return { keys, stored, values: complete(values, stored) };
      };
    },

    async save(trx, { added, updated, now }) {
      await insertRows(
        trx,
        table,
        added.map((values) => toRow(values, { id: newId(), publishedAt: now })),
      );
      for (const { stored, changes } of updated) {
        await trx.updateTable(table).set(toRow(changes, stored)).where('id', '=', stored.id).execute();
      }
    },

    page: async (db, paging) => (await pageById(db.selectFrom(table).selectAll(), paging)).map(toRecord),
  };
}

const readMinutesOf = (body) => Math.ceil(body.split(/\s+/).length / WORDS_PER_MINUTE);

export const articles = learnKind({
  singular: 'article',
  table: 'articles',
  columns: [
    {
      name: 'body',
      aliases: ['text', 'content', 'markdown'],
      // Markdown gives entities their meaning when the article is shown.
      type: { ...paragraphs(text({ max: 100_000 })), hasEntities: false },
      required: true,
    },
    { name: 'readMinutes', aliases: ['readTime'], type: whole({ min: 1, max: 999 }) },
  ],
  ownFields: ({ body, readMinutes }) => ({ body, readMinutes }),
  complete(values, stored) {
    const isNewText = values.body !== undefined && values.body !== stored?.body;
    return isNewText ? { ...values, readMinutes: values.readMinutes ?? readMinutesOf(values.body) } : values;
  },
});

export const videos = learnKind({
  singular: 'video',
  table: 'videos',
  columns: [
    { name: 'description', type: paragraphs(text({ max: 5000 })) },
    { name: 'streamUrl', aliases: ['videoUrl', 'video', 'url', 'file'], type: video, required: true },
    {
      name: 'durationSec',
      aliases: ['durationSeconds', 'seconds', 'duration'],
      type: whole({ min: 1, max: 86_400 }),
      required: true,
    },
  ],
  ownFields: ({ description = '', streamUrl, durationSec }) => ({ description, streamUrl, durationSec }),
});
