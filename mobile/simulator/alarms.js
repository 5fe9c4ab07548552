import { HOUR, SECOND } from '@family/common/time';

// Android may put off an inexact alarm by three quarters of its wait, and a single one by at most
// an hour. See `maxTriggerTime` in its AlarmManagerService.
const LATE_SHARE = 0.75;

/** How late an alarm that was set `waitMs` ahead goes off. */
export function alarmDelayMs(phone, waitMs) {
  return phone.platform === 'android' ? Math.min(waitMs * LATE_SHARE, HOUR) : 0;
}

/**
 * The repeating alarm of expo-background-fetch on Android. Registering does not set it: it starts
 * when the app leaves the screen, or at boot if the options say so, and stops when the app returns.
 */
export class RepeatingAlarm {
  #phone;
  #timer;
  task = null;

  constructor(phone) {
    this.#phone = phone;
  }

  unregister() {
    this.stop();
    this.task = null;
  }

  start() {
    this.stop();
    if (this.task) this.#setAfter(Date.now());
  }

  stop() {
    clearTimeout(this.#timer);
  }

  boot() {
    this.stop();
    if (this.task?.options.startOnBoot) this.start();
  }

  #setAfter(lastDueAt) {
    const intervalMs = this.task.options.minimumInterval * SECOND;
    const dueAt = lastDueAt + intervalMs;
    const lateMs = this.#phone.random() * alarmDelayMs(this.#phone, intervalMs);
    const ring = () => {
      this.#setAfter(dueAt);
      this.#phone.runTask(this.task.name, null, { isJob: false });
    };
    this.#timer = setTimeout(ring, Math.round(dueAt + lateMs - Date.now()));
  }
}
