import { offersFaceAnalysis } from '../domain/skinProfile';
import { callApi } from '../services/api';
import { refreshResources } from '../services/queries';
import { useSessionStore } from '../stores/session';
import { useAction } from './useAction';
import { useConfig } from './useConfig';
import { discardWrite, usePendingWrites } from './useOutbox';
import { useSession } from './useSession';

/** Goes by the account's region, as the server does when it takes the traits. */
export const useIsFaceAnalysisOffered = () => offersFaceAnalysis(useConfig(), useSession().user?.region);

/** Saves accepted traits at once or not at all: face analysis is never queued. */
export function useSaveFaceTraits() {
  const token = useSessionStore((session) => session.token);
  const erasures = usePendingWrites('skin.eraseFaceTraits');
  return useAction(async (faceTraits) => {
    await callApi('/me/face-traits', { method: 'PUT', body: faceTraits, token });
    // An erasure still waiting to be sent was meant for the traits that these replace.
    await Promise.all(erasures.map(({ id }) => discardWrite(id)));
    await refreshResources(['skinProfile']);
  });
}
