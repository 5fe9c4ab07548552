import { setImmediate as nextRound } from 'node:timers/promises';
import { isLostRace } from '../../models/dialect.js';

// A service is a function whose first argument, `ctx`, holds the app's parts (see app.js).

const MAX_ATTEMPTS = 4;
const ROUNDS_IN_A_PAUSE = 16;

/**
 * Runs `work(tx)` in one transaction, where `tx` is `ctx` with its `db` replaced. Call it `ctx`
 * too, so that the outer `db`, which would deadlock SQLite, is out of reach. Make no network call
 * in there: `work` holds up every other write, and may be run again after losing a race.
 */
export async function transact(ctx, work) {
  if (ctx.effects) return work(ctx);
  for (let attempt = 1; ; attempt++) {
    const effects = [];
    let result;
    try {
      result = await ctx.db.transaction().execute((db) => work({ ...ctx, db, effects }));
    } catch (error) {
      if (attempt < MAX_ATTEMPTS && isLostRace(error)) continue;
      throw error;
    }
    for (const effect of effects) await afterCommit(ctx, effect);
    return result;
  }
}

/**
 * Runs `effect(ctx)` once the transaction has committed, or now when there is none. The change is
 * made whatever becomes of the effect, so its failure is only logged.
 */
export async function afterCommit(ctx, effect) {
  if (ctx.effects) return void ctx.effects.push(effect);
  try {
    await effect(ctx);
  } catch (error) {
    ctx.log.error({ err: error }, 'A change was saved but not announced');
  }
}

/**
 * Pauses long work for check-ins. Each takes a few rounds of the event loop, and Node accepts only
 * one new connection in a round, so one that is behind a burst of others needs more.
 */
export async function letCheckInsThrough() {
  for (let round = 0; round < ROUNDS_IN_A_PAUSE; round++) await nextRound();
}

export const UNFINISHED = Symbol('unfinished');

/**
 * Runs `step(ctx)` in one transaction after another for as long as it returns `UNFINISHED`, for
 * work that would hold up every check-in if it were done at once. Each step makes its own checks.
 */
export async function transactInSteps(ctx, step) {
  while ((await transact(ctx, step)) === UNFINISHED) await letCheckInsThrough();
}

/** Work that no caller waits for. Its failures are logged, and shutting down waits for it. */
export function createBackground(log) {
  const running = new Set();
  return {
    run(name, work) {
      const task = Promise.resolve()
        .then(work)
        .catch((error) => log.error({ err: error }, `${name} failed`))
        .finally(() => running.delete(task));
      running.add(task);
      return task;
    },
    async settled() {
      while (running.size > 0) await Promise.all(running);
    },
  };
}
