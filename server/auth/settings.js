import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' });

function isSigningKey(pem) {
  try {
    return createPrivateKey(pem).asymmetricKeyDetails.namedCurve === 'prime256v1';
  } catch {
    return false;
  }
}

/** The environment variables of the sign-in methods. docs/sign-in.md explains each. */
export const signInSettings = {
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }).optional(),
  MAIL_FROM: z.string().default('Skincare Verify <no-reply@localhost>'),
  SMS_URL: webAddress.optional(),
  SMS_TOKEN: z.string().optional(),
  PUBLIC_URL: webAddress.transform((address) => new URL(address).origin).optional(),
  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_CLIENT_SECRET: z.string().optional(),
  GOOGLE_ISSUER: webAddress.default('https://accounts.google.com'),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: z
    .string()
    // Many environment files cannot hold a line break.
    .transform((pem) => pem.replaceAll('\\n', '\n'))
    .refine(isSigningKey, "must be the text of Apple's .p8 key file")
    .optional(),
  APPLE_SERVICES_ID: z.string().optional(),
  APPLE_BUNDLE_ID: z.string().optional(),
  APPLE_ISSUER: webAddress.default('https://appleid.apple.com'),
};
