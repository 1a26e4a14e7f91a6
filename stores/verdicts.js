import { create } from 'zustand';

/** The state of the keeper of verdicts: see services/verdicts/createVerdicts.js. Read it through hooks/useVerdicts.js. */
export const useVerdictStore = create(() => ({}));

/**
 * How updating the offline copy stands. `offer` is the plan of a download that is too large to start unasked, and
 * `isPostponed` whether the shopper has said "not now" to it. `hasFailed` says that the last update did not finish.
 */
export const NOT_UPDATING = { isUpdating: false, hasFailed: false, offer: null, isPostponed: false };

export const useCopyUpdates = create(() => NOT_UPDATING);
