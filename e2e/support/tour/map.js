import { stop, tap } from './stop.js';

export default function mapStops({ dana, mia, alone }) {
  return {
    'map-empty': stop(alone, '', 'Add someone to your family'),
    map: stop(dana, '', 'Sam'),
    'map-folded': stop(dana, '', 'in your family', tap(/in your family/)),
    member: stop(dana, `members/${mia.id}`, 'Arrived at School'),
  };
}
