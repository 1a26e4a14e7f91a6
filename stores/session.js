import { create } from 'zustand';

export const SIGNED_OUT = { token: null, user: null };

export const useSessionStore = create(() => SIGNED_OUT);

/** The account whose traces are on this device, and a count of `erasures`. See services/personalData.js. */
export const useHolder = create(() => ({ holder: null, erasures: 0 }));
