import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE, SECOND } from '@family/common/time';
import { ProcessorError } from '../../src/adapters/stripeProcessor.js';
import { Refusal } from '../../src/errors.js';
import { insertAccount } from '../../src/models/accounts.js';
import { insertFamily } from '../../src/models/families.js';
import { findMember, insertMember } from '../../src/models/members.js';
import { reconcile } from '../../src/services/consent/consentReconciler.js';
import { MAX_DECLINES } from '../../src/services/consent/consentRules.js';
import { pollConsent, returnToConsent, startConsent } from '../../src/services/consent/consents.js';
import { eraseOrphanedConsents, sweepConsents } from '../../src/services/consent/consentWatch.js';
import { removeMember } from '../../src/services/family/leaving.js';
import { intercept } from './intercept.js';
import { checkoutIdOf } from './scene.js';

// Plays one schedule against the real services, database, SDK and stand-in. Each request is a task
// that stops on both sides of every query, transaction and processor call, and the schedule says
// which task goes on. So a schedule replays exactly, and covers any number of servers.

const LONGEST_BACK_OFF_MS = 15 * MINUTE;

class Crash extends Error {}

function startTask(ctx, request) {
  const task = { at: null, isDone: false, isDead: false };
  let halt;
  let resume;
  const untilHalt = () => new Promise((resolve, reject) => (halt = { resolve, reject }));

  function stop(name) {
    if (task.isDead) throw new Crash();
    if (name === 'after database') return;
    task.at = name;
    halt.resolve();
    return new Promise((resolve, reject) => (resume = { resolve, reject }));
  }

  /** Runs to the next stop, or throws `error` from this one. */
  task.step = (error) => {
    const halted = untilHalt();
    task.isDead ||= error instanceof Crash;
    if (error) resume.reject(error);
    else resume.resolve();
    return halted;
  };

  const ready = untilHalt();
  request({ ...ctx, ...intercept(ctx, { stop }) })
    .catch((error) => {
      const isExpected =
        error instanceof Crash || (error instanceof Refusal && error.status === 404);
      if (!isExpected) halt.reject(error);
    })
    .finally(() => {
      task.isDone = true;
      halt.resolve();
    });
  return ready.then(() => task);
}

async function addFamily({ db, clock }) {
  const familyId = randomUUID();
  await insertFamily(db, { id: familyId, name: 'Home', createdAt: clock.now() });
  const members = [];
  for (const role of ['guardian', 'guardian', 'child']) {
    const consentStatus = role === 'child' ? 'pending' : 'not_required';
    const id = randomUUID();
    const person = { id, displayName: 'Mia', createdAt: 0 };
    const accountId = role === 'child' ? null : id;
    if (accountId) await insertAccount(db, { ...person, email: id, passwordHash: '' });
    await insertMember(db, { ...person, familyId, role, accountId, consentStatus });
    members.push({ memberId: id, familyId, role });
  }
  return { guardians: members.slice(0, 2), childId: members[2].memberId };
}

const pick = (list, index) => list.at(-1 - (index % list.length));

/** Throws when a promise is broken. Gives the names of the notable things that happened. */
export async function playSchedule({ backend, cards }, { moves, hasWebhook }) {
  const ctx = {
    ...backend.ctx,
    processor: { ...backend.ctx.processor, hasWebhook, expireCheckout },
  };
  const { guardians, childId } = await addFamily(ctx);
  const [owner] = guardians;
  const seen = new Set();
  const known = new Set();
  const pages = new Set();
  const starters = new Set();
  const returners = new Set();
  const wronglyClosed = [];
  let tasks = [];

  const holds = () => [...pages].map(cards.payments.read).filter(({ intent }) => intent?.heldAt);
  const childStatus = async () => (await findMember(ctx.db, childId))?.consentStatus;

  function expireCheckout(id) {
    const isWornOut = cards.payments.read(id).intent?.declines >= MAX_DECLINES;
    const payerCameBack = [...returners].some((guardian) => starters.has(guardian));
    if (isWornOut) seen.add('too many declines');
    if (!isWornOut && !payerCameBack && !seen.has('a deletion')) wronglyClosed.push(id);
    return backend.ctx.processor.expireCheckout(id);
  }

  function hear(consent) {
    known.add(consent.id);
    if (consent.paymentUrl) pages.add(checkoutIdOf(consent));
    if (consent.state === 'failed') seen.add('a failure');
    if (known.size > 1) seen.add('a retry');
    if (consent.state !== 'verified') return;
    const isReal = holds().some(({ reference }) => reference === consent.id);
    assert.ok(isReal, 'Verified with no hold');
  }

  async function advance(task, steps) {
    for (let step = 0; step < steps && !task.isDone; step++) await task.step();
  }

  async function send({ steps, replyIsLost }, request) {
    const task = await startTask(ctx, async (ctx) => {
      const consent = await request(ctx);
      if (consent && !replyIsLost) hear(consent);
    });
    tasks.push(task);
    if (tasks.length > 1) seen.add('a race');
    await advance(task, steps);
  }

  function sendAbout(move, service) {
    const consentId = pick([...known], move.which);
    const guardian = pick(guardians, move.who);
    return consentId && send(move, (ctx) => service(ctx, guardian, consentId));
  }

  async function remove(memberId) {
    if (!(await findMember(ctx.db, memberId))) return;
    await removeMember(ctx, owner, memberId, { confirmName: 'Mia' });
    seen.add('a deletion');
  }

  const onPage = (which, act) => pages.size > 0 && act(pick([...pages], which));
  const onTask = (which, act) => tasks.length > 0 && act(pick(tasks, which));

  const play = {
    start(move) {
      const guardian = pick(guardians, move.who);
      starters.add(guardian);
      return send(move, (ctx) => startConsent(ctx, guardian, childId));
    },
    poll: (move) => sendAbout(move, pollConsent),
    comeBack(move) {
      const guardian = pick(guardians, move.who);
      if (known.size === 0) return undefined;
      returners.add(guardian);
      if (!starters.has(guardian)) seen.add('an onlooker');
      return sendAbout(move, returnToConsent);
    },
    webhook: (move) => sendAbout(move, async (ctx, _, id) => void (await reconcile(ctx, id))),
    card: ({ which, outcome }) => onPage(which, (id) => cards.payments.submitCard(id, outcome)),
    manyCards: ({ which, count }) =>
      onPage(which, (id) => {
        for (let tries = 0; tries < count; tries++)
          cards.payments.submitCard(id, 'generic_decline');
      }),
    challenge: ({ which, passed }) =>
      onPage(which, (id) => cards.payments.answerChallenge(id, passed)),
    wait: ({ ms }) => ctx.clock.advance(ms),
    timer: () => tick(hasWebhook ? MINUTE : 3 * SECOND),
    resume: ({ which, steps }) => onTask(which, (task) => advance(task, steps)),
    crash: ({ which }) => onTask(which, (task) => seen.add('a crash') && task.step(new Crash())),
    // Before a call this is an outage or a lasting refusal. After one it is a lost reply.
    fault: ({ which, kind }) =>
      onTask(which, async (task) => {
        const side = kind === 'a lost reply' ? 'after' : 'before';
        const isAtCall = () => task.at.startsWith(side) && !task.at.endsWith('database');
        while (!task.isDone && !isAtCall()) await task.step();
        if (task.isDone) return;
        seen.add(kind);
        await task.step(new ProcessorError('Injected', { isLasting: kind === 'a refusal' }));
      }),
    deleteChild: () => remove(childId),
    deleteGuardian: () => guardians.length > 1 && remove(guardians.pop().memberId),
  };

  async function tick(ms) {
    ctx.clock.advance(ms);
    await sweepConsents(ctx);
  }

  async function assertSafe() {
    assert.ok(holds().length <= 1, 'More than one hold');
    assert.deepEqual(wronglyClosed, [], 'A page was closed under its payer');
    if ((await childStatus()) !== 'verified') return;
    assert.equal(holds()[0]?.intent.status, 'canceled', 'Verified with no voided hold');
  }

  for (const move of moves) {
    await play[move.name](move);
    tasks = tasks.filter(({ isDone }) => !isDone);
    await assertSafe();
  }
  for (const task of tasks) await advance(task, Infinity);
  await tick(LONGEST_BACK_OFF_MS);
  await assertSafe();
  for (const { status, intent } of [...pages].map(cards.payments.read)) {
    assert.ok(status !== 'open' || !(intent?.declines >= MAX_DECLINES), 'A page goes on declining');
  }

  // Last, a good card goes into every page that was ever handed out, and only the timer runs.
  for (const id of pages) cards.payments.submitCard(id, 'pass');
  await tick(LONGEST_BACK_OFF_MS);
  await assertSafe();
  for (const { intent } of holds())
    assert.equal(intent.status, 'canceled', 'A hold was not voided');
  const status = await childStatus();
  if (status) assert.equal(status === 'verified', holds().length === 1, 'A hold was wasted');
  if (status === 'verified') seen.add('a verified child');

  const rowsWith = async (table, column, ids) =>
    (await ctx.db.selectFrom(table).select('id').where(column, 'in', ids).execute()).length;
  if (!seen.has('a deletion')) {
    const accountIds = guardians.map(({ memberId }) => memberId);
    assert.equal(
      await rowsWith('cardChecks', 'accountId', accountIds),
      await rowsWith('consents', 'childMemberId', [childId]),
      'The daily limit did not count each check once',
    );
  }

  await tick(HOUR);
  await tick(12 * HOUR);
  await eraseOrphanedConsents(ctx);
  const leftOver = await ctx.db
    .selectFrom('consents')
    .select('id')
    .where((eb) => eb.or([eb('watched', '=', 1), eb('childMemberId', 'is', null)]))
    .execute();
  assert.deepEqual(leftOver, [], 'A consent never came to rest');
  return seen;
}
