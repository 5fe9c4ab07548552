import { SCHOOL } from '../fullFamily.js';
import { MEMBERS, tomorrow, sending } from './rows.js';

export default {
  'POST /check-ins': [
    MEMBERS,
    sending({
      points: [{ ...SCHOOL, accuracyM: 5, batteryPct: 50, recordedAt: tomorrow(-24) }],
      sentAt: tomorrow(-24),
      ackAlertIds: [],
      batteryPct: 5,
      placesVersion: 0,
    }),
  ],
};
