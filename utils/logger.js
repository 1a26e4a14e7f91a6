/** A logger whose lines name their `scope`. A release build prints errors only. */
export function createLogger(scope) {
  const prefix = `[${scope}]`;
  return {
    debug: (...details) => __DEV__ && console.debug(prefix, ...details),
    warn: (...details) => __DEV__ && console.warn(prefix, ...details),
    error: (...details) => console.error(prefix, ...details),
  };
}
