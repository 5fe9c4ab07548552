import pino from 'pino';

/** Errors are logged without their other properties, which can hold a row, a URL or a token. */
export function createLog(level, destination) {
  const err = (error) => ({
    type: error?.name,
    code: error?.code,
    stack: error?.stack ?? String(error),
  });
  return pino({ level, base: null, serializers: { err } }, destination);
}
