import { z } from 'zod';
import { DEFAULT_PREFERENCES, usePreferences } from '../stores/preferences';
import { readStored, writeStored } from './storage';

const KEY = 'preferences';
const preferencesSchema = z.object({ disclaimerAck: z.boolean(), region: z.string().nullable() }).partial();

export async function loadPreferences() {
  usePreferences.setState({ ...DEFAULT_PREFERENCES, ...(await readStored(KEY, preferencesSchema)) });
}

export function savePreferences(changes) {
  usePreferences.setState(changes);
  return writeStored(KEY, usePreferences.getState());
}
