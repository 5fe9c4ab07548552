import { test } from 'node:test';
import { browserForFile, createGuardian, stage } from './support/index.js';
import { shown } from './support/steps.js';

const browser = await browserForFile();

test('the map says Offline when the network silently stops passing packets, and recovers', async (t) => {
  const { backend, phone } = await stage(t, browser);
  const { page, context } = await phone({ as: await createGuardian(backend) });
  let isSilent = false;
  let noteBeat;
  const firstBeat = new Promise((resolve) => (noteBeat = resolve));
  await context.routeWebSocket(/socket\.io/, (app) => {
    const held = [];
    const pass = () => isSilent || held.splice(0).forEach((message) => app.send(message));
    const passing = setInterval(pass, 50);
    t.after(() => clearInterval(passing));
    app.connectToServer().onMessage((message) => {
      held.push(message);
      pass();
      if (message.includes('"beat"')) noteBeat();
    });
  });
  await page.reload();
  await firstBeat;
  await shown(page, 'Add someone to your family');

  isSilent = true;
  await shown(page, 'Offline');
  isSilent = false;
  await page.getByText('Offline', { exact: true }).waitFor({ state: 'hidden' });
});
