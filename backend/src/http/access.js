import { idField } from '@family/common/inputs';
import { notFound } from '../errors.js';
import { assertAccount, assertGuardian, assertMember, identify } from '../services/callers.js';

// What a route's `config.access` asks of `request.caller`. A route with an id in it says `member`,
// and its service checks the role after the id, so that someone else's id is a 404 for everyone.
const CHECKS = {
  signedIn() {},
  account: assertAccount,
  member: assertMember,
  guardian: assertGuardian,
};
// `public` needs no token. `device` checks only the token, for a service that reads the Device row.
const ACCESS_LEVELS = ['public', 'device', ...Object.keys(CHECKS)];

/** Puts the checks that each route's config names, `{ access, limit? }`, in front of it. */
export function guardRoutes(api, ctx) {
  api.decorateRequest('caller', null);
  api.addHook('onRoute', (route) => {
    const { access, limit = 'general' } = route.config ?? {};
    if (!ACCESS_LEVELS.includes(access))
      throw new Error(`${route.url} does not say who may call it`);
    const idParams = route.url.match(/(?<=:)(id|\w+Id)\b/g) ?? [];

    async function guard(request, reply) {
      reply.header('cache-control', 'no-store');
      if (access === 'public') {
        await ctx.limits.spend(limit, request.ip);
      } else {
        const deviceId = ctx.tokens.deviceIdOf(
          request.headers.authorization?.replace(/^bearer /i, ''),
        );
        await ctx.limits.spend(limit, deviceId);
        request.caller = access === 'device' ? { deviceId } : await identify(ctx, deviceId);
        CHECKS[access]?.(request.caller);
      }
      for (const name of idParams) {
        const id = idField.safeParse(request.params[name]);
        if (!id.success) throw notFound();
        request.params[name] = id.data;
      }
    }
    route.onRequest = [guard, ...[route.onRequest ?? []].flat()];
  });
}
