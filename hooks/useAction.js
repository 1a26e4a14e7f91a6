import { useMutation } from '@tanstack/react-query';
import { haptics } from '../utils/haptics';

/** The state of work that is not queued, such as a step of sign-in. It runs at once, offline too. */
export function useAction(action) {
  return useMutation({
    mutationFn: action,
    networkMode: 'always',
    gcTime: 0,
    onError: () => haptics.warning(),
  });
}
