import { stop } from './stop.js';

export default function mapStops({ dana, mia, alone }) {
  return {
    'map-empty': stop(alone, '', 'Add someone to your family'),
    map: stop(dana, '', 'Sam'),
    member: stop(dana, `members/${mia.id}`, 'Arrived at School'),
  };
}
