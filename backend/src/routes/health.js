import { ping } from '../models/upkeep.js';

export default async function healthRoutes(api, { ctx }) {
  api.get('/health', { access: 'public', about: '200 when the database answers' }, async () => {
    await ping(ctx.db);
    return { status: 'ok' };
  });
}
