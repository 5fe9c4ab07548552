import { stop, tap } from './stop.js';

export default function drivingStops({ dana, alone }) {
  return {
    'carpools-empty': stop(alone, 'carpools', 'Create or join a carpool'),
    carpools: stop(dana, 'carpools', 'Swim team'),
    'carpool-join': stop(dana, 'carpools', 'Invite link', tap('Join with an invite link')),
  };
}
