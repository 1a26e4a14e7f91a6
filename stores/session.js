import { create } from 'zustand';

export const SIGNED_OUT = { token: null, user: null };

export const useSessionStore = create(() => SIGNED_OUT);
