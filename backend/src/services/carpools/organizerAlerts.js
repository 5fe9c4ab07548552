import { listMembers } from '../../models/members.js';
import { raiseAlerts } from '../alerts/alerts.js';

/** Raises one alert about the carpool for each guardian of the family that organizes it. */
export async function alertOrganizers(ctx, carpool, { data, ...words }) {
  const members = await listMembers(ctx.db, carpool.organizerFamilyId);
  await raiseAlerts(
    ctx,
    members
      .filter(({ role }) => role === 'guardian')
      .map(({ id }) => ({ memberId: id, ...words, data: { ...data, carpoolId: carpool.id } })),
  );
}
