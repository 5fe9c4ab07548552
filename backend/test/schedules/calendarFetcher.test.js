import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { MAX_SCHEDULE_BYTES } from '@family/common/limits';
import { createCalendarFetcher } from '../../src/adapters/calendarFetcher.js';
import { startSite } from './calendarSite.js';
import { fixture } from './reading.js';

const CALENDAR = fixture('apple-rdate-biweekly.ics');
const allowedAddresses = ['127.0.0.1'];
const fetcher = createCalendarFetcher({ allowedAddresses });
const sendCalendar = (_, reply) => reply.end(CALENDAR);

test('follows a redirect, and gives the bytes as they were', async (t) => {
  const target = await startSite(t, sendCalendar);
  const site = await startSite(t, (_, reply) =>
    reply.writeHead(302, { location: target.url }).end(),
  );
  assert.deepEqual(await fetcher.fetch(site.url), CALENDAR);
});

test('never connects to a private address, however the link is written', async (t) => {
  const site = await startSite(t, sendCalendar);
  const links = [
    ...['127.0.0.1', 'localhost', '2130706433', '0x7f.1'].map((host) => ['127.0.0.1', host]),
    ...['https:', 'webcal:'].map((scheme) => ['http:', scheme]),
  ].map(([usual, other]) => site.url.replace(usual, other));
  for (const link of links) {
    await assert.rejects(createCalendarFetcher().fetch(link), { code: 'URL_PRIVATE' }, link);
  }
  assert.equal(site.connections, 0);
});

test(
  'does not follow a redirect to a private address',
  { skip: process.platform !== 'linux' && 'needs 127.0.0.2' },
  async (t) => {
    const inner = await startSite(t, sendCalendar, '127.0.0.2');
    const site = await startSite(t, (_, reply) =>
      reply.writeHead(302, { location: inner.url }).end(),
    );
    await assert.rejects(fetcher.fetch(site.url), { code: 'URL_PRIVATE' });
    assert.equal(inner.connections, 0);
  },
);

test('stops at the size limit, measured after unpacking', async (t) => {
  const packed = gzipSync(Buffer.alloc(MAX_SCHEDULE_BYTES + 1));
  const site = await startSite(t, (_, reply) => {
    reply.writeHead(200, { 'content-encoding': 'gzip' }).end(packed);
  });
  await assert.rejects(fetcher.fetch(site.url), { code: 'SCHEDULE_TOO_LARGE', message: /2 MB/ });
});

test('gives up on a site that never finishes', async (t) => {
  const site = await startSite(t, (_, reply) => reply.write('BEGIN:VCALENDAR\r\n'));
  const impatient = createCalendarFetcher({ allowedAddresses, timeoutMs: 200 });
  await assert.rejects(impatient.fetch(site.url), { message: /took too long/ });
});

test('says why a site refused', async (t) => {
  const site = await startSite(t, ({ url }, reply) => {
    reply.writeHead(Number(url.slice(1)), { location: url }).end();
  });
  const reasons = {
    302: /could not be opened/,
    403: /needs a sign-in/,
    404: /nothing at/,
    500: /500/,
  };
  for (const [status, message] of Object.entries(reasons)) {
    await assert.rejects(fetcher.fetch(`${site.url}/${status}`), {
      code: 'URL_UNREACHABLE',
      message,
    });
  }
});
