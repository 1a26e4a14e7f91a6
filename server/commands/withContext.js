import { openContext } from '../context.js';
import { readSettings } from '../settings.js';

/** A command's action that gets the migrated context before its own arguments, and closes it after. */
export function withContext(action) {
  return async (...commandArguments) => {
    const context = await openContext(readSettings(process.env));
    try {
      await action(context, ...commandArguments);
    } finally {
      await context.close();
    }
  };
}
