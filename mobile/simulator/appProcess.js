/**
 * One run of an app. Timers and replies reach it only when the phone lets it run, and never after
 * it has been killed.
 */
export class AppProcess {
  #phone;
  #timers = new Map();
  #overdue = new Map();
  #nextTimerId = 1;
  #inbox = [];
  isAlive = true;
  tasks = new Map();
  listeners = { appState: new Set(), network: new Set(), battery: new Set() };
  connections = new Set();
  keepAliveTimer = null;
  newestFixAt = 0;

  constructor(phone) {
    this.#phone = phone;
  }

  setTimeout = (callback, delay = 0) => {
    const id = this.#nextTimerId++;
    this.#arm(id, { callback, dueAt: this.#phone.timerClockMs + Math.floor(delay) });
    return id;
  };

  #arm(id, timer) {
    const fire = () => {
      this.#timers.delete(id);
      this.#overdue.set(id, timer);
      this.catchUp();
    };
    if (this.isAlive)
      this.#timers.set(id, setTimeout(fire, timer.dueAt - this.#phone.timerClockMs));
  }

  clearTimeout = (id) => {
    clearTimeout(this.#timers.get(id));
    this.#timers.delete(id);
    this.#overdue.delete(id);
  };

  /** Runs `callback` in the app now, or once it is no longer suspended. */
  deliver(callback) {
    this.#inbox.push(callback);
    this.catchUp();
  }

  /** Wraps a native function: it answers later, and a dead process can neither call nor hear it. */
  native(implementation) {
    return (...values) =>
      new Promise((resolve, reject) => {
        if (!this.isAlive) return;
        const answer = (settle) => (value) => this.deliver(() => settle(value));
        (async () => implementation(...values))().then(answer(resolve), answer(reject));
      });
  }

  catchUp() {
    const phone = this.#phone;
    while (this.isAlive && !phone.isSuspended && this.#inbox.length > 0) {
      phone.meter.wake();
      this.#inbox.shift()();
    }
    for (const [id, timer] of this.#overdue) {
      if (!this.isAlive || !phone.timersRun) return;
      this.#overdue.delete(id);
      if (timer.dueAt > phone.timerClockMs) {
        this.#arm(id, timer);
      } else {
        phone.meter.wake();
        timer.callback();
      }
    }
  }

  emit(kind, value) {
    for (const listener of this.listeners[kind]) this.deliver(() => listener(value));
  }

  dropConnections() {
    for (const connection of [...this.connections]) connection.drop();
  }

  kill() {
    this.isAlive = false;
    for (const timer of this.#timers.values()) clearTimeout(timer);
    this.dropConnections();
  }
}
