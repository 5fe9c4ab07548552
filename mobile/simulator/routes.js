import { distanceM } from '@family/common/geo';
import { SECOND } from '@family/common/time';

export const WALKING_M_PER_SEC = 1.4;
export const DRIVING_M_PER_SEC = 12;

/** Where a phone truly is over time: straight lines between timed points, still at either end. */
export class Route {
  #points;

  constructor(start) {
    this.#points = [{ ...start, at: 0 }];
  }

  positionAt = (time) => {
    const index = this.#points.findLastIndex(({ at }) => at <= time);
    const from = this.#points[index];
    const to = this.#points[index + 1] ?? { ...from, at: Infinity };
    const share = (time - from.at) / (to.at - from.at);
    return {
      lat: from.lat + (to.lat - from.lat) * share,
      lng: from.lng + (to.lng - from.lng) * share,
    };
  };

  /** Follows `{ lat, lng, at }` points from the first one's time, in place of any later plan. */
  follow(points) {
    this.#points = [...this.#points.filter(({ at }) => at < points[0].at), ...points];
  }

  /** Sets off now, and returns how long the journey takes. */
  goTo({ lat, lng }, metresPerSec = DRIVING_M_PER_SEC) {
    const here = { ...this.positionAt(Date.now()), at: Date.now() };
    const ms = Math.max(Math.round((distanceM(here, { lat, lng }) / metresPerSec) * SECOND), 1);
    this.follow([here, { lat, lng, at: here.at + ms }]);
    return ms;
  }
}
