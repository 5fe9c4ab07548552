import { distanceM } from '@family/common/geo';
import { MINUTE, SECOND } from '@family/common/time';
import { NETWORK_FIX_MS, sense } from './sensors.js';

export const GeofencingEventType = { Enter: 1, Exit: 2 };

const RULES = {
  ios: { maxRegions: 20, checkMs: 30 * SECOND },
  android: { maxRegions: 100, checkMs: 2 * MINUTE },
};

/** One task's regions. It reports every region once at its start, and then each change of side. */
export class Geofences {
  #sides = new Map();
  #timer;

  constructor(phone, name, regions) {
    if (regions.length === 0) throw new Error('Regions array cannot be empty.');
    if (regions.length > RULES[phone.platform].maxRegions) throw new Error('Too many regions.');
    Object.assign(this, { phone, name, options: regions });
  }

  start() {
    this.#schedule(NETWORK_FIX_MS);
  }

  stop() {
    clearTimeout(this.#timer);
  }

  #schedule(delay) {
    this.#timer = setTimeout(() => {
      this.#schedule(RULES[this.phone.platform].checkMs);
      this.#check();
    }, delay);
  }

  #check() {
    const { phone } = this;
    if (!phone.hasSignal || !phone.mayLocateInBackground || phone.permission === 'approximate')
      return;
    // Wi-Fi noise makes a phone near an edge flap across it, as a real one does.
    const seen = sense(phone, 'wifi');
    const changed = this.options.filter(({ identifier, latitude, longitude, radius }) => {
      const inside = distanceM(seen, { lat: latitude, lng: longitude }) <= radius;
      const differs = inside !== this.#sides.get(identifier);
      this.#sides.set(identifier, inside);
      return differs;
    });
    if (changed.length > 0) phone.meter.networkFixes += 1;
    for (const region of changed) {
      const inside = this.#sides.get(region.identifier);
      const eventType = inside ? GeofencingEventType.Enter : GeofencingEventType.Exit;
      phone.runTask(this.name, { eventType, region });
    }
  }
}
