import { Refusal } from '../errors.js';
import { isLostRace, isOutage } from '../models/dialect.js';

const REQUEST_FAULTS = {
  404: ['NOT_FOUND', 'There is nothing at this address.'],
  413: ['TOO_LARGE', 'That is larger than this request allows.'],
  415: ['UNSUPPORTED_TYPE', 'Send the body as application/json.'],
};
const UNREADABLE = [
  'BAD_REQUEST',
  'The request could not be read. Check its address, and that its body is JSON.',
];

/** What the caller is told about any error. One that is our fault is logged, and never shown. */
export function toRefusal(error, log, route) {
  if (error instanceof Refusal) return error;
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal(error.statusCode, ...(REQUEST_FAULTS[error.statusCode] ?? UNREADABLE));
  }
  log.error({ err: error, route }, 'A request failed');
  // A 4xx would tell a phone that the request itself is wrong, and never worth sending again.
  if (isLostRace(error)) {
    return new Refusal(
      503,
      'CHANGED_MEANWHILE',
      'Something changed at the same moment. Try again.',
    );
  }
  return isOutage(error)
    ? new Refusal(
        503,
        'UNAVAILABLE',
        'The server cannot reach its storage right now. Try again shortly.',
      )
    : new Refusal(500, 'SERVER_ERROR', 'Something went wrong on the server. Try again.');
}

export const failureSender = (log) => (error, request, reply) => {
  const tooLarge = error.code === 'FST_ERR_CTP_BODY_TOO_LARGE';
  const refusal = tooLarge
    ? new Refusal(
        413,
        'TOO_LARGE',
        `That is over the limit of ${sizeOf(request.routeOptions.bodyLimit)}.`,
      )
    : toRefusal(error, log, request.routeOptions?.url);
  if (refusal.retryAfterSec) reply.header('retry-after', refusal.retryAfterSec);
  reply.status(refusal.status).type('application/json').send(JSON.stringify(refusal));
};

function sizeOf(bytes) {
  return bytes >= 2 ** 20
    ? `${Math.round(bytes / 2 ** 20)} MB`
    : `${Math.round(bytes / 2 ** 10)} kB`;
}
