import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { addressInput, addressSearchInput, etaInput, tileInput } from '@family/common/regionInputs';
import { notFound } from '../errors.js';
import { askerOf, describePoints, searchAddresses } from '../services/region/addresses.js';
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
      about: '`available`, `results: [{ label, lat, lng, ignored }]`',
    },
    ({ caller, query }) => searchAddresses(ctx, caller, query.q),
  );

  api.get(
    '/address',
    { access: 'signedIn', query: addressInput, about: '`label`, or null with nothing near' },
    async ({ caller, query: { at, accuracyM } }) => {
      const [label] = await describePoints(ctx, [{ ...at, accuracyM }], caller);
      return { label };
    },
  );

  api.get(
    '/streets',
    {
      access: 'signedIn',
      about: '`available`, and with a region its `middle: { lat, lng, radiusM }`',
    },
    async () => ({ available: ctx.region.hasTiles, middle: ctx.region.middle?.() }),
  );

  api.get(
    '/streets/:z/:x/:y',
    { access: 'signedIn', params: tileInput, about: 'A vector tile, up to zoom 14' },
    async ({ caller, headers, params }, reply) => {
      if (!ctx.region.hasTiles) throw notFound();
      const tile = await ctx.region.tile(params, askerOf(caller));
      reply.type('application/vnd.mapbox-vector-tile');
      if (!/\bgzip\b/.test(headers['accept-encoding'])) return promisify(gunzip)(tile);
      reply.header('content-encoding', 'gzip');
      return tile;
    },
  );
}
