import { ping } from '../../models/upkeep.js';

/** A server is healthy when its database answers. */
export async function checkHealth(ctx) {
  await ping(ctx.db);
  return { status: 'ok' };
}
