import { create } from 'zustand';

/** `scan` is the one on screen, or null. See services/scanner/currentScan.js. */
export const useCurrentScan = create(() => ({ scan: null }));

/** This device's scans, newest first. See services/scanner/history.js. */
export const useScanHistory = create(() => ({ entries: [], isLoaded: false }));
