import { checkHealth } from '../services/upkeep/health.js';

export default async function healthRoutes(api, { ctx }) {
  api.get('/health', { access: 'public', about: '200 when the database answers' }, () =>
    checkHealth(ctx),
  );
}
