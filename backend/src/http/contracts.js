import { idField } from '@family/common/inputs';
import { notFound, parse } from '../errors.js';
import { assertAccount, assertGuardian, assertMember, identify } from '../services/base/callers.js';
import { clientAddress } from './clients.js';

// What each `access` asks of `request.caller`. A route with an id in it says `member`, and its
// service checks the role after the id, so that someone else's id is a 404 for everyone.
const CHECKS = {
  signedIn() {},
  account: assertAccount,
  member: assertMember,
  guardian: assertGuardian,
};
// `public` needs no token. `device` checks only the token, for a service that reads the Device row.
const ACCESS_LEVELS = ['public', 'device', ...Object.keys(CHECKS)];

/**
 * Holds each route to the contract in its options, which docs/routes.md is also made from:
 *   access, limit        who may call it, and which rate limit counts the call
 *   body, query, params  zod schemas, whose results the handler gets
 *   knowsCaller          a public route gets the caller too, when a good token came
 *   takesFile            the body may be a file's bytes instead
 *   about                what it does and gives, for the docs
 */
export function enforceContracts(api, ctx) {
  api.decorateRequest('caller', null);
  api.addHook('onRoute', (route) => {
    if (!ACCESS_LEVELS.includes(route.access))
      throw new Error(`${route.url} does not say who may call it`);
    route.onRequest = guardFor(ctx, route);
    route.preHandler = readerFor(route);
  });
}

function guardFor(ctx, { url, access, knowsCaller, limit = 'general' }) {
  const idParams = url.match(/(?<=:)(id|\w+Id)\b/g) ?? [];
  return async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const token = request.headers.authorization?.replace(/^bearer /i, '');
    if (access === 'public') {
      await ctx.limits.spend(limit, clientAddress(request));
      if (knowsCaller && token) request.caller = await callerIfAny(ctx, token);
    } else {
      const deviceId = ctx.tokens.deviceIdOf(token);
      await ctx.limits.spend(limit, ctx.tokens.limitKeyOf(token));
      request.caller = access === 'device' ? { deviceId } : await identify(ctx, deviceId);
      CHECKS[access]?.(request.caller);
    }
    for (const name of idParams) {
      const id = idField.safeParse(request.params[name]);
      if (!id.success) throw notFound();
      request.params[name] = id.data;
    }
  };
}

async function callerIfAny(ctx, token) {
  try {
    return await identify(ctx, ctx.tokens.deviceIdOf(token));
  } catch (error) {
    if (error.status === 401) return null;
    throw error;
  }
}

function readerFor({ body, query, params, takesFile }) {
  return (request, reply, done) => {
    const isFile = takesFile && Buffer.isBuffer(request.body);
    if (body && !isFile) request.body = parse(body, request.body);
    if (query) request.query = parse(query, request.query);
    if (params) request.params = parse(params, request.params);
    done();
  };
}
