import { stop } from './stop.js';

export default function alertsStops({ dana }) {
  return {
    alerts: stop(dana, 'alerts', 'Mia arrived at School'),
  };
}
