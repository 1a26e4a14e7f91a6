import { z } from 'zod';
import { timestamp } from './fields.js';

const lessonFields = {
  id: z.string(),
  title: z.string(),
  coverUrl: z.string().nullable(),
  tags: z.array(z.string()),
  matchCount: z.number().describe('How many of the asked-for tags it has.'),
  sample: z.boolean(),
  publishedAt: timestamp,
};

export const articleSummarySchema = z.object({
  ...lessonFields,
  readMinutes: z.number(),
  excerpt: z.string(),
});
export const articleSchema = articleSummarySchema.extend({ body: z.string().describe('Markdown') });

export const videoSchema = z.object({
  ...lessonFields,
  description: z.string(),
  streamUrl: z.string(),
  durationSec: z.number(),
});
