import { create } from 'zustand';

export const DEFAULT_PREFERENCES = { disclaimerAck: false, region: null };

export const usePreferences = create(() => DEFAULT_PREFERENCES);
