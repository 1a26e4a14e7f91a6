import { z } from 'zod';

export const mailChoiceSchema = z.strictObject({ isOn: z.boolean() });

export const mailSettingsSchema = z.object({
  isOn: z.boolean(),
  address: z
    .string()
    .nullable()
    .describe('Null when the account has no address, or the server sends no mail.'),
});
