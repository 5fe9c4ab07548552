import { inviteFirstFamily } from '../services/family/invites.js';
import { addressOf } from '../settings.js';
import { runWithApp } from './runWithApp.js';

await runWithApp(async (ctx) => {
  const { settings } = ctx;
  settings.publicUrl ??= addressOf(settings.host, settings.port);
  const { url } = await inviteFirstFamily(ctx);
  console.log(url);
  console.log('One person can use this link, within 72 hours, to create an account and a family.');
});
