import { SECOND } from '@family/common/time';
import { Geofences } from './geofences.js';
import { Accuracy, AndroidStream, IosStream, STARVED_GAP_MS } from './locationStreams.js';
import { FIRST_GPS_FIX_MS, NETWORK_FIX_MS, sense, toLocationObject } from './sensors.js';

const READ_TIMEOUT_MS = { ios: 10 * SECOND, android: 30 * SECOND };

/** The OS's side of location. Its tasks outlive the app's process, and it throws where the OS does. */
export class LocationService {
  #phone;
  #tasks = new Map();
  #gpsHolds = 0;
  #starvedReadAt = 0;
  starvedStreamAt = 0;
  lastSignificant = null;
  serviceTask = null;
  regionRegistrations = 0;

  constructor(phone) {
    this.#phone = phone;
  }

  get taskNames() {
    return [...this.#tasks.keys()];
  }

  get keepsAppAwake() {
    return [...this.#tasks.values()].some((task) => task.keepsAppAwake);
  }

  optionsOf(name) {
    return this.#tasks.get(name)?.options;
  }

  startUpdates(name, options) {
    const phone = this.#phone;
    if (!phone.isAllowed) throw new Error('Not authorized to use location services.');
    if (phone.platform === 'ios') {
      if (!phone.servicesOn) throw new Error('Location services are disabled.');
    } else if (options.foregroundService) {
      if (!phone.foreground) throw new Error('Foreground service cannot start in the background.');
      this.serviceTask = name;
    } else if (!phone.isAllowedAlways) {
      throw new Error('Not authorized to use background location services.');
    }
    this.#register(this.#createStream(name, options));
  }

  startGeofencing(name, regions) {
    if (!this.#phone.isAllowedAlways) throw new Error('Not authorized to use background location.');
    this.#register(new Geofences(this.#phone, name, regions));
    this.regionRegistrations += 1;
  }

  stopTask(name) {
    if (!this.#tasks.has(name)) throw new Error(`Task '${name}' not found.`);
    this.#tasks.get(name).stop();
    this.#tasks.delete(name);
    if (this.serviceTask === name) this.serviceTask = null;
    this.#phone.review();
  }

  async readOnce({ accuracy }) {
    const phone = this.#phone;
    if (!phone.mayLocate) throw new Error('Not authorized to use location services.');
    if (phone.isStarved) {
      if (!phone.isAllowedAlways || Date.now() < this.#starvedReadAt) {
        throw new Error('Current location is unavailable.');
      }
      this.#starvedReadAt = Date.now() + STARVED_GAP_MS;
    }
    const precise = accuracy >= Accuracy.High && phone.permission !== 'approximate';
    const { hasSignal } = phone;
    const fixMs = precise ? FIRST_GPS_FIX_MS : NETWORK_FIX_MS;
    const waitMs = hasSignal ? fixMs : READ_TIMEOUT_MS[phone.platform];
    if (precise) this.holdGps(waitMs);
    else phone.meter.networkFixes += 1;
    await new Promise((done) => setTimeout(done, waitMs));
    if (!hasSignal || !phone.hasSignal) throw new Error('Current location is unavailable.');
    return toLocationObject(phone, sense(phone, precise ? 'gps' : 'network'));
  }

  feed(fix) {
    this.#stream?.deliver(fix);
  }

  /** iOS tells a running app's task when it loses access to location. */
  reportDenial() {
    if (this.#stream) this.#phone.runTask(this.#stream.name, null, { error: { code: 1 } });
  }

  get #stream() {
    return [...this.#tasks.values()].find((task) => !(task instanceof Geofences));
  }

  holdGps(ms) {
    this.#gpsHolds += 1;
    this.reviewGps();
    setTimeout(() => {
      this.#gpsHolds -= 1;
      this.reviewGps();
    }, ms);
  }

  reviewGps() {
    const streaming = [...this.#tasks.values()].some((task) => task.usesGps);
    this.#phone.meter.setGps(streaming || this.#gpsHolds > 0);
  }

  /** A new process gets its saved tasks back, live ones too. Android loses `timeInterval`. */
  restore() {
    for (const { name, options } of [...this.#tasks.values()]) {
      this.#register(
        Array.isArray(options)
          ? new Geofences(this.#phone, name, options)
          : this.#createStream(name, { ...options, timeInterval: undefined }),
      );
    }
  }

  forgetStarvation() {
    this.starvedStreamAt = 0;
    this.#starvedReadAt = 0;
  }

  /** Android drops every geofence when location is switched off, without telling the task. */
  dropGeofences() {
    for (const task of this.#tasks.values()) if (task instanceof Geofences) task.stop();
  }

  #createStream(name, options) {
    const Kind = this.#phone.platform === 'ios' ? IosStream : AndroidStream;
    return new Kind(this.#phone, name, { accuracy: Accuracy.Balanced, ...options });
  }

  #register(task) {
    this.#tasks.get(task.name)?.stop();
    this.#tasks.set(task.name, task);
    // With location switched off, Android saves the task and never starts it.
    if (this.#phone.servicesOn || this.#phone.platform === 'ios') task.start();
    this.#phone.review();
  }
}
