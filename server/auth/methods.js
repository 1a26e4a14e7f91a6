import { offeredMethods } from '../config/signInMethods.js';
import { readConfig } from '../config/store.js';
import { Refusal } from '../errors.js';

/** Refuses a sign-in method that the operator has not enabled, or that this server has no credentials for. */
export async function assertOffered({ db, settings }, method) {
  if (!offeredMethods(await readConfig(db), settings).includes(method)) throw new Refusal('method_disabled');
}
