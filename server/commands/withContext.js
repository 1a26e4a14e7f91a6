import { openContext } from '../context.js';
import { OperatorError } from '../errors.js';
import { readSettings } from '../settings.js';

/**
 * A command's action that gets the context before its own arguments, and closes it after. `options` go to
 * `openContext`. A command that only reads or removes passes `{ ifMissing: 'refuse' }`.
 */
export function withContext(action, options) {
  return async (...commandArguments) => {
    const context = await openContext(readSettings(process.env), options);
    try {
      await action(context, ...commandArguments);
    } catch (error) {
      if (!context.engine.isBusy(error)) throw error;
      throw new OperatorError('Another process kept the database locked. Run the command again.');
    } finally {
      await context.close();
    }
  };
}
