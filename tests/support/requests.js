import { requestActions } from './requestActions.js';
import { standInFor } from './standIn.js';

/** A stand-in with two shoppers and a moderator, and `requestActions`, for a node:test test. */
export async function requestDesk(t) {
  const standIn = await standInFor(t);
  return {
    ...standIn,
    ...requestActions(standIn),
    ana: await standIn.signIn(),
    ben: await standIn.signIn(),
    staff: await standIn.signIn({ isModerator: true, displayName: 'Mo' }),
  };
}

/** A reply's status and error code, for comparing in one assertion. */
export const refusalOf = ({ status, body }) => [status, body.error?.code];
