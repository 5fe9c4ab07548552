import { distanceM } from '@family/common/geo';
import { SECOND } from '@family/common/time';
import { AppProcess } from './appProcess.js';
import { LocationService } from './locationService.js';
import { Meter } from './meter.js';
import { seededRandom } from './random.js';

const WAKE_WINDOW_MS = { ios: 10 * SECOND, android: 15 * SECOND };
const HEADLESS_LINGER_MS = 2 * SECOND;

/**
 * A phone with one app on it. `program(phone, process)` starts that app, and `route(timeMs)` says
 * where the phone truly is.
 */
export class Phone {
  /** 'always', 'whileUsing', 'approximate' (and always), 'denied' or 'undetermined'. */
  permission = 'always';
  notificationPermission = 'granted';
  servicesOn = true;
  /** 'up'; 'offline', which the app is told of; or 'silent', where packets just vanish. */
  network = 'up';
  repliesToLose = 0;
  clockOffsetMs = 0;
  foreground = false;
  isSuspended = false;
  process = null;

  storage = new Map();
  /** Called with `(key, text)` after each write to storage. */
  onWrite = null;
  scheduledNotifications = new Map();
  notifications = [];
  toasts = [];
  logs = [];
  /** Errors that the OS threw at the app, or that a task let escape. */
  faults = [];
  processStarts = 0;

  meter = new Meter();
  location = new LocationService(this);
  #runningTasks = new Set();
  #graceTimer = null;

  constructor({ platform, program, route, seed = 1 }) {
    Object.assign(this, { platform, program, route, random: seededRandom(seed) });
  }

  now() {
    return Date.now() + this.clockOffsetMs;
  }

  get position() {
    return this.route(Date.now());
  }

  get isMoving() {
    return distanceM(this.route(Date.now() - 5 * SECOND), this.position) > 2;
  }

  get isAllowedAlways() {
    return this.permission === 'always' || this.permission === 'approximate';
  }

  get isAllowed() {
    return this.isAllowedAlways || this.permission === 'whileUsing';
  }

  get mayLocate() {
    return this.servicesOn && this.isAllowed;
  }

  get mayLocateInBackground() {
    return this.servicesOn && this.isAllowedAlways;
  }

  get isStarved() {
    return this.platform === 'android' && !this.foreground && !this.location.serviceTask;
  }

  get timersRun() {
    if (this.platform === 'ios') return !this.isSuspended;
    return this.foreground || this.#runningTasks.size > 0;
  }

  open() {
    this.foreground = true;
    this.location.forgetStarvation();
    this.#wake();
    this.process.emit('appState', 'active');
    this.process.deliver(() => this.process.onScreen?.());
  }

  /** Leaves the app, by the home button or a swipe. Android's foreground service survives both. */
  close() {
    if (!this.foreground) return;
    this.foreground = false;
    this.#grantTime(WAKE_WINDOW_MS[this.platform]);
    this.process?.emit('appState', 'background');
    this.review();
  }

  kill() {
    this.process?.kill();
    this.process = null;
    this.foreground = false;
    this.location.serviceTask = null;
    this.#runningTasks.clear();
    this.review();
  }

  /** Android starts the app's process at boot. iOS waits for a location event. */
  reboot() {
    this.kill();
    if (this.platform === 'android') this.location.restore();
  }

  /** Android kills an app when it takes a permission away. */
  setPermission(permission) {
    const narrowed = this.isAllowed && permission !== this.permission && permission !== 'always';
    this.permission = permission;
    if (this.platform === 'android' && narrowed) this.kill();
    this.review();
  }

  setServices(on) {
    this.servicesOn = on;
    if (this.platform === 'android' && !on) this.location.dropGeofences();
    this.review();
  }

  setNetwork(network) {
    const told = (network === 'offline') !== (this.network === 'offline');
    this.network = network;
    if (network === 'offline') this.process?.dropConnections();
    if (told) this.process?.emit('network', { isConnected: network !== 'offline' });
  }

  /** Hands an event to a task, starting or waking the app first. */
  runTask(name, data) {
    this.#wake();
    const { process } = this;
    const task = process.tasks.get(name);
    if (!task) return this.location.stopTask(name);

    const run = {};
    const finish = () => {
      clearTimeout(run.timeout);
      if (!this.#runningTasks.delete(run) || this.#runningTasks.size > 0) return;
      if (this.platform === 'android') this.#grantTime(HEADLESS_LINGER_MS);
    };
    run.timeout = setTimeout(finish, WAKE_WINDOW_MS[this.platform]);
    this.#runningTasks.add(run);
    process.deliver(() => {
      Promise.resolve(task({ data, error: null }))
        .catch((error) => this.faults.push(error))
        .then(finish);
    });
  }

  /** Applies the OS's rules after any change: who may keep running, and whether GPS is on. */
  review() {
    if (this.process && !this.#graceTimer && !this.isSuspended && !this.#mayKeepRunning()) {
      this.#grantTime(WAKE_WINDOW_MS[this.platform]);
    }
    this.location.reviewGps();
  }

  #mayKeepRunning() {
    if (this.foreground) return true;
    return this.platform === 'ios'
      ? this.location.keepsAppAwake
      : Boolean(this.location.serviceTask);
  }

  #wake() {
    this.isSuspended = false;
    this.#grantTime(WAKE_WINDOW_MS[this.platform]);
    if (!this.process) {
      this.process = new AppProcess(this);
      this.processStarts += 1;
      this.location.restore();
      this.program(this, this.process);
    }
    this.review();
    this.process.catchUp();
  }

  #grantTime(ms) {
    clearTimeout(this.#graceTimer);
    this.#graceTimer = setTimeout(() => {
      this.#graceTimer = null;
      if (!this.process || this.#mayKeepRunning()) return;
      if (this.platform === 'android') return this.kill();
      this.isSuspended = true;
      this.process.dropConnections();
      this.review();
    }, ms);
  }
}
