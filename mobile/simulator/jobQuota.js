import { DAY, MINUTE } from '@family/common/time';

// Android 16 gives an active app this much time a day for expedited jobs, service or not.
const QUOTA_MS = 30 * MINUTE;

/** Each location event is such a job, and one that is over the quota never reaches the app. */
export class JobQuota {
  #runs = [];
  #usedMs = 0;

  get usedMs() {
    while (this.#runs[0]?.at < Date.now() - DAY) this.#usedMs -= this.#runs.shift().ms;
    return this.#usedMs;
  }

  get isSpent() {
    return this.usedMs >= QUOTA_MS;
  }

  spend(ms) {
    this.#runs.push({ at: Date.now(), ms });
    this.#usedMs += ms;
  }
}
