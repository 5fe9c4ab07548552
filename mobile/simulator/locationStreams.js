import { distanceM } from '@family/common/geo';
import { MINUTE, SECOND } from '@family/common/time';
import { FIRST_GPS_FIX_MS, NETWORK_FIX_MS, sense, toLocationObject } from './sensors.js';

export const Accuracy = { Lowest: 1, Low: 2, Balanced: 3, High: 4, Highest: 5 };

const ANDROID_PRESETS = {
  [Accuracy.Lowest]: { timeInterval: 10000, distanceInterval: 3000 },
  [Accuracy.Low]: { timeInterval: 5000, distanceInterval: 1000 },
  [Accuracy.Balanced]: { timeInterval: 3000, distanceInterval: 100 },
  [Accuracy.High]: { timeInterval: 2000, distanceInterval: 50 },
  [Accuracy.Highest]: { timeInterval: 1000, distanceInterval: 25 },
};
const IOS_NETWORK_INTERVAL_MS = 30 * SECOND;
const SIGNIFICANT_CHANGE = { metres: 500, gapMs: 5 * MINUTE, checkMs: 30 * SECOND };
export const STARVED_GAP_MS = 15 * MINUTE;

/** One task's request for updates. A subclass says when it runs and how often. */
class Stream {
  #timer;
  #lastDelivered = null;
  #lastSensedAt = null;

  constructor(phone, name, options) {
    Object.assign(this, { phone, name, options });
  }

  get isPrecise() {
    return this.options.accuracy >= Accuracy.High && this.phone.permission !== 'approximate';
  }

  get usesGps() {
    return this.isPrecise && this.isRunning;
  }

  start() {
    const warmAt = (this.phone.meter.gpsOnSince ?? Date.now()) + FIRST_GPS_FIX_MS;
    this.#schedule(this.isPrecise ? Math.max(warmAt - Date.now(), SECOND) : NETWORK_FIX_MS);
  }

  stop() {
    clearTimeout(this.#timer);
  }

  deliver(fix) {
    this.#lastDelivered = fix;
    this.phone.runTask(this.name, { locations: [toLocationObject(this.phone, fix)] });
  }

  /** A distance filter lets the OS lean on its motion sensors, so a still phone costs nothing. */
  sample() {
    const { position, meter, hasSignal } = this.phone;
    if (!hasSignal) return;
    const filterM = this.distanceFilterM;
    const isStill = this.#lastSensedAt && distanceM(this.#lastSensedAt, position) < 1;
    if (filterM > 0 && isStill) return;
    this.#lastSensedAt = position;
    if (!this.isPrecise) meter.networkFixes += 1;
    const fix = sense(this.phone, this.#source);
    if (!this.#lastDelivered || distanceM(this.#lastDelivered, fix) >= filterM) this.deliver(fix);
  }

  get #source() {
    if (this.isPrecise) return 'gps';
    return this.options.accuracy === Accuracy.Lowest ? 'cell' : 'network';
  }

  #schedule(delay) {
    this.#timer = setTimeout(() => {
      this.#schedule(this.intervalMs);
      this.tick();
    }, delay);
  }
}

export class AndroidStream extends Stream {
  get intervalMs() {
    return this.#option('timeInterval');
  }

  get distanceFilterM() {
    return this.#option('distanceInterval');
  }

  get isRunning() {
    return this.phone.mayLocate && !this.phone.isStarved;
  }

  /** expo-location drops a fix that its receiver dates earlier than one this process has seen. */
  deliver(fix) {
    const { phone } = this;
    const receiverTime = Date.now() + phone.fixDateOffsetMs;
    if (receiverTime < phone.process?.newestFixAt) return;
    super.deliver(fix);
    if (phone.process) phone.process.newestFixAt = receiverTime;
  }

  /** Without a foreground service an app in the background gets a few fixes an hour. */
  tick() {
    const { phone } = this;
    if (this.isRunning) return this.sample();
    if (!phone.mayLocateInBackground || Date.now() < phone.location.starvedStreamAt) return;
    phone.location.starvedStreamAt = Date.now() + STARVED_GAP_MS;
    if (this.isPrecise) phone.location.holdGps(FIRST_GPS_FIX_MS);
    this.sample();
  }

  #option(name) {
    return this.options[name] ?? ANDROID_PRESETS[this.options.accuracy][name];
  }
}

export class IosStream extends Stream {
  #significantTimer;

  /** `timeInterval` is ignored. */
  get intervalMs() {
    return this.isPrecise ? SECOND : IOS_NETWORK_INTERVAL_MS;
  }

  get distanceFilterM() {
    return this.options.distanceInterval ?? 0;
  }

  get isRunning() {
    return this.phone.mayLocate && Boolean(this.phone.process) && !this.phone.isSuspended;
  }

  get keepsAppAwake() {
    const { accuracy, showsBackgroundLocationIndicator, pausesUpdatesAutomatically } = this.options;
    if (!this.phone.mayLocate) return false;
    if (pausesUpdatesAutomatically !== false && !this.phone.isMoving) return false;
    const unfiltered = this.distanceFilterM === 0 && accuracy >= Accuracy.Balanced;
    return Boolean(showsBackgroundLocationIndicator) || unfiltered;
  }

  start() {
    super.start();
    this.phone.location.lastSignificant ??= { at: Date.now(), position: this.phone.position };
    this.#significantTimer = setInterval(() => this.#watchForChange(), SIGNIFICANT_CHANGE.checkMs);
  }

  stop() {
    super.stop();
    clearInterval(this.#significantTimer);
  }

  tick() {
    if (this.isRunning) this.sample();
  }

  // Runs beside the standard updates, and wakes or relaunches the app.
  #watchForChange() {
    const { location, position, meter, mayLocateInBackground } = this.phone;
    const last = location.lastSignificant;
    if (!mayLocateInBackground || Date.now() - last.at < SIGNIFICANT_CHANGE.gapMs) return;
    if (!this.phone.hasSignal) return;
    if (distanceM(last.position, position) < SIGNIFICANT_CHANGE.metres) return;
    location.lastSignificant = { at: Date.now(), position };
    meter.networkFixes += 1;
    this.deliver(sense(this.phone, 'network'));
  }
}
