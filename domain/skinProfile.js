import { z } from 'zod';
import { timestamp } from './fields.js';
import { CONCERNS, SKIN_TYPES, TAGS } from './tags.js';

/** The questionnaire, in order. A question with `isMultiple` takes a list, which may be empty. */
export const QUESTIONS = [
  { name: 'skinType', options: [...SKIN_TYPES, 'unknown'] },
  { name: 'concerns', options: CONCERNS, isMultiple: true },
  { name: 'sensitivity', options: ['low', 'medium', 'high'] },
  {
    name: 'routineSteps',
    options: ['cleanser', 'toner', 'serum', 'moisturizer', 'sunscreen', 'exfoliant'],
    isMultiple: true,
  },
  { name: 'ageBand', options: ['under-18', '18-24', '25-34', '35-44', '45-54', '55-plus', 'undisclosed'] },
];

export const FACE_TRAITS = ['oiliness', 'redness'];
export const TRAIT_LEVELS = ['low', 'moderate', 'high'];

function answerTo({ options, isMultiple }) {
  if (!isMultiple) return z.enum(options);
  return z
    .array(z.enum(options))
    .max(options.length)
    .overwrite((chosen) => options.filter((option) => chosen.includes(option)));
}

/** An object with at least one of these fields, and no other. */
const someOf = (fields) =>
  z
    .strictObject(Object.fromEntries(fields))
    .partial()
    .refine((given) => Object.keys(given).length > 0, 'Give at least one field');

export const answersSchema = someOf(QUESTIONS.map((question) => [question.name, answerTo(question)]));
export const faceTraitsSchema = someOf(FACE_TRAITS.map((trait) => [trait, z.enum(TRAIT_LEVELS)]));

/** An answer is null until it has been given. */
export const skinProfileSchema = z.object({
  skinType: z.string().nullable(),
  concerns: z.array(z.string()).nullable(),
  sensitivity: z.string().nullable(),
  routineSteps: z.array(z.string()).nullable(),
  ageBand: z.string().nullable(),
  faceTraits: z.record(z.string(), z.string()).nullable(),
  completedAt: timestamp.nullable(),
  updatedAt: timestamp.nullable(),
});

export const EMPTY_SKIN_PROFILE = Object.fromEntries(
  Object.keys(skinProfileSchema.shape).map((field) => [field, null]),
);

export const countAnswers = (profile) => QUESTIONS.filter(({ name }) => profile[name] !== null).length;

export const isComplete = (profile) => countAnswers(profile) === QUESTIONS.length;

/** The position at which the questionnaire resumes, or -1 when every question has its answer. */
export const firstUnanswered = (profile) => QUESTIONS.findIndex(({ name }) => profile[name] === null);

/** The tags that rank recommendations: the skin type, when known, and the concerns. */
export function skinTags({ skinType, concerns }) {
  return TAGS.filter((tag) => tag === skinType || concerns?.includes(tag));
}

export const offersFaceAnalysis = (config, region) => config.faceAnalysisRegions.includes(region);
