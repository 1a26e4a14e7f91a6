import { z } from 'zod';

export const SIGN_IN_METHODS = ['email', 'google', 'apple', 'phone'];

export const configSchema = z.object({
  signInMethods: z.array(z.string()),
  nearbyRegions: z.array(z.string()),
  faceAnalysisRegions: z.array(z.string()),
  pointsActive: z.boolean(),
  adTitle: z.string(),
  adText: z.string(),
  adLink: z.string(),
  // Empty until the operator sets them. A 0.1.0 server sends none of the three.
  privacyUrl: z.string().default(''),
  termsUrl: z.string().default(''),
  supportEmail: z.string().default(''),
});

/** What holds until the operator says otherwise, and on a phone that has not yet seen the config. */
export const DEFAULT_CONFIG = {
  signInMethods: ['email'],
  nearbyRegions: [],
  faceAnalysisRegions: [],
  pointsActive: false,
  adTitle: '',
  adText: '',
  adLink: '',
  privacyUrl: '',
  termsUrl: '',
  supportEmail: '',
};
