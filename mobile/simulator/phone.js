import { distanceM } from '@family/common/geo';
import { MINUTE, SECOND } from '@family/common/time';
import { RepeatingAlarm } from './alarms.js';
import { AppProcess } from './appProcess.js';
import { JobQuota } from './jobQuota.js';
import { LocationService } from './locationService.js';
import { Meter } from './meter.js';
import { seededRandom } from './random.js';

const WAKE_WINDOW_MS = { ios: 10 * SECOND, android: 15 * SECOND };
const ANDROID_LOW_BATTERY_PCT = 15;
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
  networkType = 'cellular';
  /** Its network silently drops a connection that has been idle for this long. */
  idleTimeoutMs = 30 * MINUTE;
  repliesToLose = 0;
  /** When false, no fix of any kind comes. */
  hasSignal = true;
  /** The share of network fixes that find no Wi-Fi, and so are too rough for a place. */
  cellOnlyShare = 0.15;
  clockOffsetMs = 0;
  /** How far its receiver's dates are from its clock. */
  fixDateOffsetMs = 0;
  batteryPct = 80;
  foreground = false;
  isSuspended = false;
  process = null;

  storage = new Map();
  /** Called with `(key, text)` after each write to storage. */
  onWrite = null;
  scheduledNotifications = new Map();
  notificationChannel = null;
  notifications = [];
  toasts = [];
  logs = [];
  /** Errors that the OS threw at the app, or that a task let escape. */
  faults = [];
  processStarts = 0;

  meter = new Meter();
  location = new LocationService(this);
  alarm = new RepeatingAlarm(this);
  jobQuota = new JobQuota();
  #timerClock = { ms: 0, at: Date.now(), cpuMs: 0 };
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

  get speedMps() {
    return distanceM(this.route(Date.now() - SECOND), this.position);
  }

  get networkInfo() {
    const isConnected = this.network !== 'offline';
    return { isConnected, type: isConnected ? this.networkType : 'none' };
  }

  /** The time that timers count. Off screen, Android's count only while the CPU is awake. */
  get timerClockMs() {
    const { ms, at, cpuMs } = this.#timerClock;
    const sleeps = this.platform === 'android' && !this.foreground;
    return ms + (sleeps ? this.meter.cpuMs - cpuMs : Date.now() - at);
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
    this.#setForeground(true);
    this.alarm.stop();
    this.location.forgetStarvation();
    this.#wake();
    this.process.emit('appState', 'active');
    this.process.deliver(() => this.process.onScreen?.());
  }

  /** Leaves the app, by the home button or a swipe. Android's foreground service survives both. */
  close() {
    if (!this.foreground) return;
    this.#setForeground(false);
    this.alarm.start();
    this.#grantTime(WAKE_WINDOW_MS[this.platform]);
    this.process?.emit('appState', 'background');
    this.review();
  }

  kill() {
    this.process?.kill();
    this.process = null;
    this.#setForeground(false);
    this.location.serviceTask = null;
    this.#runningTasks.clear();
    this.review();
  }

  /** Android starts the app's process at boot. iOS waits for a location event. */
  reboot() {
    this.kill();
    if (this.platform === 'android') this.location.restore();
    this.alarm.boot();
  }

  /** Android kills an app when it takes a permission away. */
  setPermission(permission) {
    const narrowed = this.isAllowed && permission !== this.permission && permission !== 'always';
    this.permission = permission;
    if (this.platform === 'android' && narrowed) this.kill();
    if (permission === 'denied' && this.#isRunningOnIos) this.location.reportDenial();
    this.review();
  }

  setServices(on) {
    this.servicesOn = on;
    if (this.platform === 'android' && !on) this.location.dropGeofences();
    if (!on && this.#isRunningOnIos) this.location.reportDenial();
    this.review();
  }

  setNetwork(network) {
    const told = (network === 'offline') !== (this.network === 'offline');
    this.network = network;
    if (network === 'offline') this.process?.dropConnections();
    if (told) this.process?.emit('network', this.networkInfo);
  }

  /** Moves to 'wifi' or 'cellular', which ends every connection. */
  setNetworkType(type) {
    this.networkType = type;
    this.process?.dropConnections();
    this.process?.emit('network', this.networkInfo);
  }

  /** iOS tells a running app of each change. Android tells only an open one, of turning low. */
  setBattery(pct) {
    const turnedLow = pct <= ANDROID_LOW_BATTERY_PCT && this.batteryPct > ANDROID_LOW_BATTERY_PCT;
    this.batteryPct = pct;
    if (this.platform === 'ios' || (turnedLow && this.foreground))
      this.process?.emit('battery', { batteryLevel: pct / 100 });
  }

  /** Hands the app one reading of `{ lat, lng, accuracyM }`, as the system would. */
  feedFix(fix) {
    this.location.feed(fix);
  }

  /** Hands an event to a task, starting or waking the app first. */
  runTask(name, data, { error = null, isJob = true } = {}) {
    const isRationed = isJob && this.platform === 'android' && !this.foreground;
    if (isRationed && this.jobQuota.isSpent) return;
    this.#wake();
    const { process } = this;
    const task = process.tasks.get(name);
    if (!task) return this.location.stopTask(name);

    const run = { startedAt: Date.now() };
    const finish = () => {
      clearTimeout(run.timeout);
      if (!this.#runningTasks.delete(run)) return;
      if (isRationed) this.jobQuota.spend(Date.now() - run.startedAt);
      if (this.platform === 'android' && this.#runningTasks.size === 0)
        this.#grantTime(HEADLESS_LINGER_MS);
    };
    run.timeout = setTimeout(finish, WAKE_WINDOW_MS[this.platform]);
    this.#runningTasks.add(run);
    process.deliver(() => {
      Promise.resolve(task({ data, error }))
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
    this.meter.setStanding(this.#isRunningOnIos);
  }

  get #isRunningOnIos() {
    return this.platform === 'ios' && Boolean(this.process) && !this.isSuspended;
  }

  #setForeground(foreground) {
    this.#timerClock = { ms: this.timerClockMs, at: Date.now(), cpuMs: this.meter.cpuMs };
    this.foreground = foreground;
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
      this.meter.startProcess();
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
