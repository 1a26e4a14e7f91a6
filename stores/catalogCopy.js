import { create } from 'zustand';

/**
 * `status` is 'idle', 'awaitingApproval', 'downloading' or 'interrupted'. `plan` is the update that it refers
 * to, `asOf` the copy's age, and `isPostponed` whether the shopper has said "not now" to a large download.
 */
export const NO_COPY = { status: 'idle', plan: null, asOf: null, isPostponed: false };

export const useCatalogCopyStore = create(() => NO_COPY);
