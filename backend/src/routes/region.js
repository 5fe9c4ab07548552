import { addressInput, addressSearchInput, etaInput, tileInput } from '@family/common/regionInputs';
import { notFound } from '../errors.js';
import { describePoints } from '../services/region/addresses.js';
import { estimateEta } from '../services/region/eta.js';

export default async function regionRoutes(api, { ctx }) {
  api.get(
    '/eta',
    { access: 'signedIn', query: etaInput, about: '`etaSec`, `approximate`' },
    ({ query }) => estimateEta(ctx, query.from, query.to),
  );

  api.get(
    '/geocode',
    {
      access: 'signedIn',
      query: addressSearchInput,
      about: '`available`, `results: [{ label, lat, lng }]`',
    },
    async ({ query }) => {
      const unavailable = { available: false, results: [] };
      if (!ctx.region.hasAddresses) return unavailable;
      try {
        return { available: true, results: await ctx.region.search(query.q) };
      } catch (error) {
        // Not the message, which could quote the address.
        ctx.log.warn({ kind: error.name, code: error.code }, 'An address search failed');
        return unavailable;
      }
    },
  );

  api.get(
    '/address',
    { access: 'signedIn', query: addressInput, about: '`label`, or null with nothing near' },
    async ({ query: { at, accuracyM } }) => {
      const [label] = await describePoints(ctx, [{ ...at, accuracyM }]);
      return { label };
    },
  );

  api.get('/streets', { access: 'signedIn', about: '`available`' }, async () => ({
    available: ctx.region.hasRoads,
  }));

  api.get(
    '/streets/:z/:x/:y',
    { access: 'signedIn', params: tileInput, about: 'A vector tile, up to zoom 14' },
    async ({ params }, reply) => {
      if (!ctx.region.hasRoads) throw notFound();
      const tile = await ctx.region.tile(params.z, params.x, params.y);
      reply.type('application/vnd.mapbox-vector-tile');
      return tile;
    },
  );
}
