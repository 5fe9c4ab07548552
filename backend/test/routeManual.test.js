import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { routeManual } from '../../scripts/route-manual.js';
import { backendFor } from './support/index.js';

test('docs/routes.md says what the routes take, so `npm run docs` has been run', async (t) => {
  const { routes } = (await backendFor(t, { jobs: false })).server;
  const page = readFileSync(new URL('../../docs/routes.md', import.meta.url), 'utf8');
  assert.deepEqual(
    routes.filter(({ about }) => !about).map(({ url }) => url),
    [],
  );
  assert.equal(page, routeManual(routes));
});
