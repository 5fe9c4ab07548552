import { addressSearchInput, etaInput, tileInput } from '@family/common/regionInputs';
import { notFound, parse } from '../errors.js';
import { estimateEta } from '../services/eta.js';

const signedIn = { config: { access: 'signedIn' } };

export default async function regionRoutes(api, { ctx }) {
  api.get('/eta', signedIn, ({ query }) => {
    const { from, to } = parse(etaInput, query);
    return estimateEta(ctx, from, to);
  });

  api.get('/geocode', signedIn, async ({ query }) => {
    const { q } = parse(addressSearchInput, query);
    const unavailable = { available: false, results: [] };
    if (!ctx.region.hasAddresses) return unavailable;
    try {
      return { available: true, results: await ctx.region.search(q) };
    } catch (error) {
      // Not the message, which could quote the address.
      ctx.log.warn({ kind: error.name, code: error.code }, 'An address search failed');
      return unavailable;
    }
  });

  api.get('/streets', signedIn, async () => ({ available: ctx.region.hasRoads }));

  api.get('/streets/:z/:x/:y', signedIn, async ({ params }, reply) => {
    const { z, x, y } = parse(tileInput, params);
    if (!ctx.region.hasRoads) throw notFound();
    const tile = await ctx.region.tile(z, x, y);
    reply.type('application/vnd.mapbox-vector-tile');
    return tile;
  });
}
