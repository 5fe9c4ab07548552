import { stop } from './stop.js';

export default function consentStops({ dana, mia, parent, pending }) {
  return {
    consent: stop(parent, `consent/${pending.id}`, '$1'),
    'child-consent': stop(dana, `consent/${mia.id}`, 'Verified'),
  };
}
