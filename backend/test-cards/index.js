import Fastify from 'fastify';
import { LOOPBACK_FOR } from '../src/settings.js';
import { addApi } from './api.js';
import { createFaults } from './faults.js';
import { addPaymentPage } from './paymentPage.js';
import { createPayments, newId } from './payments.js';
import { openRecords } from './records.js';
import { createWebhooks } from './webhooks.js';

const FORM_TYPES = ['application/x-www-form-urlencoded', 'multipart/form-data'];

async function parseForm({ headers }, bytes) {
  const body = new Response(bytes, { headers: { 'content-type': headers['content-type'] } });
  return Object.fromEntries(await body.formData());
}

/**
 * Starts a stand-in for the card processor, which takes test cards only. Its pages are linked under
 * the host name of `publicUrl`, if any, so a phone that reaches the backend reaches them too.
 */
export async function startTestCards({ host, port, dataDir, publicUrl, clock, log }) {
  const app = Fastify({ forceCloseConnections: true });
  const records = openRecords(dataDir);
  app.addHook('onClose', async () => records.close());
  app.addHook('onError', async (request, reply, error) => {
    if (!error.status) log.warn({ reason: error.message }, 'A test card request failed');
  });
  app.addContentTypeParser(FORM_TYPES, { parseAs: 'buffer' }, parseForm);

  // The port is open to whoever can open the pages, so the API has a key that only the backend has.
  const secretKey = newId('sk');
  const webhookSecret = newId('whsec');
  const faults = createFaults();
  let pagesUrl = null;
  const shared = { records, faults, clock, log, publicUrl: () => pagesUrl };
  const webhooks = createWebhooks({ ...shared, secret: webhookSecret });
  const payments = createPayments({ ...shared, onEvent: webhooks.send });

  addApi(app, { ...shared, payments, secretKey });
  addPaymentPage(app, { payments });
  app.get('/ledger', async () => ({ authorizations: payments.ledger() }));

  try {
    await app.listen({ host, port });
  } catch (error) {
    await app.close();
    throw error;
  }
  const bound = app.server.address();
  const ownHost = LOOPBACK_FOR[bound.address] ?? bound.address;
  const ownName = ownHost.includes(':') ? `[${ownHost}]` : ownHost;
  pagesUrl = `http://${publicUrl ? new URL(publicUrl).hostname : ownName}:${bound.port}`;

  return {
    url: pagesUrl,
    /** What the SDK needs to speak to this stand-in. */
    account: {
      secretKey,
      webhookSecret,
      standIn: { protocol: 'http', host: ownHost, port: bound.port },
    },
    sendWebhooksTo: webhooks.sendTo,
    payments,
    faults,
    close: () => app.close(),
  };
}
