import { stop } from './stop.js';

export default function visibilityStops({ sam }) {
  return {
    visibility: stop(sam, 'visibility', 'Cannot see me'),
  };
}
