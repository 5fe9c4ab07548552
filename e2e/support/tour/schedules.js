import { chooseSchedule, tenRowSchedule } from '../schedules.js';
import { stop } from './stop.js';

export default function schedulesStops({ dana, carpool }) {
  return {
    'carpool-form': stop(dana, `carpool/${carpool.id}`, 'Demo neighbours'),
    leg: stop(dana, `carpools/${carpool.id}/leg`, 'Starts'),
    import: stop(dana, `carpools/${carpool.id}/import`, 'Choose a file'),
    'import-preview': stop(dana, `carpools/${carpool.id}/import`, '1 row failed', (page) =>
      chooseSchedule(page, 'otters.csv', tenRowSchedule()),
    ),
  };
}
