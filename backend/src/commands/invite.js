import { inviteFirstFamily } from '../services/family/invites.js';
import { runWithApp } from './runWithApp.js';

await runWithApp(async (ctx) => {
  const { url } = await inviteFirstFamily(ctx);
  console.log(url);
  console.log('One person can use this link, within 72 hours, to create an account and a family.');
});
