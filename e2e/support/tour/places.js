import { stop } from './stop.js';

export default function placesStops({ dana, school }) {
  return {
    places: stop(dana, 'places', 'School'),
    'place-new': stop(dana, 'place', 'Alert me when'),
    place: stop(dana, `place/${school.id}`, 'Mia arrives'),
  };
}
