import { stop, tap } from './stop.js';

export default function carpoolsStops({ dana, carpool }) {
  return {
    carpool: stop(dana, `carpools/${carpool.id}`, 'To Pool:'),
    'leg-claim': stop(dana, `carpools/${carpool.id}`, 'Drive this leg?', tap(/^Claim/)),
    'leg-sheet': stop(
      dana,
      `carpools/${carpool.id}`,
      'Your riders on this leg',
      tap(/^(There|Back) ·/),
    ),
  };
}
