import { holdsSamples, isUntouched } from './state.js';

// Most starts have nothing to load or remove, so the code for both is read only when it is needed.

/** Loads the samples into an empty database, once. Returns whether this call did. */
export async function loadSamples(context) {
  if (!(await isUntouched(context.db))) return false;
  const { addSamples } = await import('./load.js');
  return addSamples(context);
}

export const hasSamples = (context) => holdsSamples(context.db);

/**
 * Removes the samples for good, and keeps what the operator added or changed. Returns `removed`, the counts
 * by kind, `kept`, the names of changed samples, `settings`, the config keys that were reset, and `hadModerator`.
 */
export async function removeSamples(context) {
  const { takeSamplesOut } = await import('./remove.js');
  return takeSamplesOut(context);
}
