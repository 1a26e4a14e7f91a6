import pino from 'pino';

const framesOf = (stack) =>
  String(stack)
    .split('\n')
    .filter((line) => /^ {4}at .*(:\d+:\d+\)?|\(<anonymous>\))$/.test(line))
    .join('\n');

// Left without a message of its own, pino would copy the error's.
function logMethod([first, ...rest], write) {
  const fields = first instanceof Error ? { err: first } : first;
  const isBareError = fields?.err && (rest[0] === undefined || rest[0] === fields.err.message);
  write.apply(this, isBareError ? [fields, 'unexpected error'] : [fields, ...rest]);
}

/**
 * The JSON log. Drivers hang the offending values on their errors and quote them in messages, so an error
 * is written as its kind and stack, and in production without its message.
 */
export function createLog({ LOG_LEVEL, NODE_ENV }, destination = process.stdout) {
  const serializers = {
    err: ({ name, code, syscall, constraint, stack }) => ({
      name,
      code,
      syscall,
      constraint,
      stack: NODE_ENV === 'production' ? framesOf(stack) : stack,
    }),
    req: ({ method }) => ({ method }),
    res: ({ statusCode }) => ({ statusCode }),
  };
  return pino({ level: LOG_LEVEL, base: null, serializers, hooks: { logMethod } }, destination);
}
