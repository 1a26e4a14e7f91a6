import { isComplete, offersFaceAnalysis } from '../../domain/skinProfile.js';
import { readConfig } from '../config/store.js';
import { Refusal } from '../errors.js';
import { awardPoints } from '../points/ledger.js';
import { changeSkinProfile, readSkinProfile } from './store.js';

/** Saves some answers. The save that first completes the profile earns its points. */
export async function saveAnswers(trx, { userId, answers, now }) {
  const profile = { ...(await readSkinProfile(trx, userId)), ...answers };
  const completes = profile.completedAt === null && isComplete(profile);
  await changeSkinProfile(trx, {
    userId,
    changes: completes ? { ...answers, completedAt: now } : answers,
    now,
  });
  if (!completes) return { pointsAwarded: 0 };
  return {
    pointsAwarded: await awardPoints(trx, {
      userId,
      action: 'profile_complete',
      source: 'skin-profile',
      now,
    }),
  };
}

/** Saves the accepted face traits and keeps any other, where face analysis is offered in the user's region. */
export async function saveFaceTraits(trx, { user, faceTraits, now }) {
  if (!offersFaceAnalysis(await readConfig(trx), user.region)) throw new Refusal('not_offered');
  const { faceTraits: earlier } = await readSkinProfile(trx, user.id);
  await changeSkinProfile(trx, {
    userId: user.id,
    changes: { faceTraits: { ...earlier, ...faceTraits } },
    now,
  });
}
