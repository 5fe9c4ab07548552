import { stop, tap } from './stop.js';

export default function childrenStops({ dana, mia, today }) {
  return {
    'link-device': stop(undefined, 'link', 'link'),
    'add-child': stop(dana, 'add-child', 'Birth year'),
    'device-setup': stop(dana, `members/${mia.id}/device`, 'Mia'),
    'child-data': stop(dana, `members/${mia.id}/data`, 'Export'),
    'child-day': stop(dana, `members/${mia.id}/day?${today}`, 'Arrived at School'),
    'child-edit': stop(dana, `members/${mia.id}/edit`, 'Birth year'),
    'child-delete': stop(dana, `members/${mia.id}/data`, 'Type', tap(/Delete Mia/)),
  };
}
