import { stop, tap } from './stop.js';

export default function pickupsStops({ lee, mia }) {
  return {
    'on-my-way': stop(lee, 'on-my-way', 'min away'),
    'meeting-place': stop(lee, 'on-my-way', 'Where will you meet?', tap(/Sam.*Choose a place/s)),
    'child-map': stop(mia, '', 'Lee is on the way'),
  };
}
