import { HOUR, SECOND } from '@family/common/time';

// Currents from a published Android power profile. The durations are assumptions.
const GPS_MA = 14;
const CPU_MA = 41;
const RADIO_MA = 156;
const NETWORK_FIX_MAH = 0.04;
const WAKE_MS = 2 * SECOND;
const COLD_START_MS = 5 * SECOND;
const RADIO_TAIL_MS = 10 * SECOND;
// What it costs for iOS to keep an app running is an assumption too.
const STANDING_MA = 1;

/** Adds up the time that a part is on, counting overlaps once. */
class OnTime {
  #closedMs = 0;
  #from = 0;
  #until = 0;

  get isOn() {
    return Date.now() < this.#until;
  }

  get ms() {
    return this.#closedMs + Math.min(this.#until, Date.now()) - this.#from;
  }

  keepOnFor(ms) {
    if (!this.isOn) {
      this.#closedMs = this.ms;
      this.#from = Date.now();
    }
    this.#until = Math.max(this.#until, Date.now() + ms);
  }

  switchTo(on) {
    if (on) this.keepOnFor(Infinity);
    else this.switchOff();
  }

  switchOff() {
    this.#until = Math.min(this.#until, Date.now());
  }
}

/** The modelled energy that one app costs a phone. */
export class Meter {
  #cpu = new OnTime();
  #radio = new OnTime();
  #standing = new OnTime();
  /** Each stretch of high accuracy as `{ from, until }`; `until` is null while it lasts. */
  gpsRuns = [];
  wakes = 0;
  uploads = 0;
  networkFixes = 0;

  get gpsOnSince() {
    const run = this.gpsRuns.at(-1);
    return run?.until === null ? run.from : null;
  }

  setGps(on) {
    if (on === (this.gpsOnSince !== null)) return;
    if (on) {
      this.gpsRuns.push({ from: Date.now(), until: null });
      this.#cpu.keepOnFor(Infinity);
    } else {
      this.gpsRuns.at(-1).until = Date.now();
      this.#cpu.switchOff();
      this.#cpu.keepOnFor(WAKE_MS);
    }
  }

  wake() {
    if (!this.#cpu.isOn) this.wakes += 1;
    this.#cpu.keepOnFor(WAKE_MS);
  }

  startProcess() {
    this.wake();
    this.#cpu.keepOnFor(COLD_START_MS);
  }

  setStanding(on) {
    this.#standing.switchTo(on);
  }

  get cpuMs() {
    return this.#cpu.ms;
  }

  useRadio() {
    this.#radio.keepOnFor(RADIO_TAIL_MS);
  }

  read() {
    const gpsMs = this.gpsRuns.reduce((sum, run) => sum + (run.until ?? Date.now()) - run.from, 0);
    const parts = {
      gps: (gpsMs * GPS_MA) / HOUR,
      cpu: (this.#cpu.ms * CPU_MA) / HOUR,
      radio: (this.#radio.ms * RADIO_MA) / HOUR,
      networkFixes: this.networkFixes * NETWORK_FIX_MAH,
      standing: (this.#standing.ms * STANDING_MA) / HOUR,
    };
    const mAh = Object.values(parts).reduce((sum, part) => sum + part);
    return { gpsSec: gpsMs / SECOND, wakes: this.wakes, uploads: this.uploads, mAh, parts };
  }
}
