import pino from 'pino';

// Drivers hang the offending values on their errors, so only these fields are written.
const describeError = ({ name, code, stack }) => ({ name, code, stack });

export function createLog({ LOG_LEVEL }, destination) {
  return pino({ level: LOG_LEVEL, base: null, serializers: { err: describeError } }, destination);
}
