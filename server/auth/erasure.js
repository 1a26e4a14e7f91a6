import { forgetAddress, hashAddress } from './codeStore.js';
import { clearSendingLimits } from './sendingLimits.js';

/** Removes every way of signing in as the user, and what sign-in remembers of their addresses. */
export async function eraseSignInsOf(trx, { userId }) {
  const identities = await trx.deleteFrom('identities').where('userId', '=', userId).returningAll().execute();
  for (const { provider, subject } of identities) {
    await forgetAddress(trx, hashAddress(provider, subject));
    await clearSendingLimits(trx, { provider, subject });
  }
  await trx.deleteFrom('signInSteps').where('userId', '=', userId).execute();
  await trx.deleteFrom('sessions').where('userId', '=', userId).execute();
}
