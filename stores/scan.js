import { create } from 'zustand';

/** The `scan` on screen or null, and the Scanner that it belongs to. See services/scanner/currentScan.js. */
export const useCurrentScan = create(() => ({ scan: null, scannerId: null }));

/** This device's scans, newest first, and the warnings that were `dismissed` on Home. See services/scanner/history.js. */
export const useScanHistory = create(() => ({ entries: [], dismissed: [], isLoaded: false }));
