import { z } from 'zod';
import { region } from '../../domain/fields.js';

const regionNames = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });

/** A country code as devices report it. Intl also knows retired and informal codes such as UK. */
export const country = region.pipe(
  z
    .string()
    .transform((code) => new Intl.Locale('und', { region: code }).maximize().region)
    .refine((code) => regionNames.of(code)),
);
