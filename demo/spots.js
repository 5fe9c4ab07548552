import { destination } from '@family/common/geo';
import { SPOTS, streetsBetween } from '../backend/made-up-town/index.js';

/** Where the demo's people live and go in the made-up town. `wayBetween` gives a journey's corners. */
export const TOWN_SPOTS = { ...SPOTS, pool: SPOTS.park, wayBetween: streetsBetween };

/** The same around any other `home`, where no addresses or streets are known. */
export function spotsAround(home) {
  const at = (metres, bearing, address) => ({ ...destination(home, metres, bearing), address });
  return {
    home: { lat: home.lat, lng: home.lng, address: 'The green house' },
    secondHome: at(900, 10, 'The corner shop'),
    thirdHome: at(600, 140, 'The bus shelter'),
    school: at(1500, 350),
    pool: at(1100, 150),
    library: at(900, 60),
    work: at(3000, 0),
    wayBetween: (from, to) => [from, to],
  };
}
