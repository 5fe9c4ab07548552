import { ping } from '../models/upkeep.js';

export default async function healthRoutes(api, { ctx }) {
  api.get('/health', { config: { access: 'public' } }, async () => {
    await ping(ctx.db);
    return { status: 'ok' };
  });
}
