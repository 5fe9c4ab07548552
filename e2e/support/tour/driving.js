import { stop, tap } from './stop.js';

export default async function drivingStops({ dana, omar, mia, sam, alone, carpool }) {
  const { legs } = await dana.get('/agenda');
  const [underWay, ownDrive, uncovered] = legs.map(({ id }) => `rides/${id}`);
  return {
    'carpools-empty': stop(alone, 'carpools', 'Create or join a carpool'),
    carpools: stop(dana, 'carpools', 'Needs driver'),
    'carpools-teen': stop(sam, 'carpools', 'No drives or rides in the next 7 days.'),
    'carpool-join': stop(dana, 'carpools', 'Invite link', tap('Join with an invite link')),
    'ride-waiting': stop(dana, underWay, 'To your stop:'),
    'ride-driving': stop(omar, underWay, 'Next: collect'),
    'ride-finishing': stop(omar, underWay, 'Finish this ride?', tap(/^Done$/)),
    'ride-to-drive': stop(dana, ownDrive, 'You can mark riders from'),
    'ride-uncovered': stop(dana, uncovered, 'Open the carpool'),
    'ride-child': stop(mia, underWay, 'Riding along:'),
    'stop-form': stop(dana, `carpools/${carpool.id}/stop`, 'Who sees it'),
  };
}
