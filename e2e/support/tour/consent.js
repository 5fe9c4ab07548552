import { stop, tap } from './stop.js';

export default function consentStops({ dana, mia, parent, pending }) {
  return {
    consent: {
      ...stop(parent, `consent/${pending.id}`, '$1'),
      showsOnPhone: 'Because Zoe is under 13',
    },
    'child-consent': stop(dana, `consent/${mia.id}`, 'Verified'),
    'consent-withdraw': stop(
      dana,
      `members/${mia.id}`,
      'stays on carpools',
      tap(/Withdraw consent/),
    ),
    'device-no-consent': {
      ...stop(parent, `members/${pending.id}/device`, 'Consent is needed'),
      needsNoData: true,
    },
  };
}
