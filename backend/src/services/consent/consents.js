import { randomUUID } from 'node:crypto';
import { NOTICE_VERSION } from '@family/common/consentInputs';
import { toIso } from '@family/common/time';
import { conflict, notFound } from '../../errors.js';
import {
  findConsent,
  findLatestConsent,
  insertConsent,
  listUnfinishedConsents,
  listVerifiedTestConsents,
  moveConsent,
} from '../../models/consents.js';
import { lockFamily } from '../../models/families.js';
import { revokeLinkCodes } from '../../models/linkCodes.js';
import { findMember, updateMember } from '../../models/members.js';
import { lockFamilyStates } from '../../models/trackingStates.js';
import { tellFamilyChanged } from '../base/announcements.js';
import { relative, ownChild } from '../base/callers.js';
import { spendCardCheck } from './cardCheckLimit.js';
import { reconcile } from './consentReconciler.js';
import { isBeingDeleted, payerOf } from './consentRules.js';
import { followPoll } from './consentWatch.js';
import { revokeDevices } from '../accounts/devices.js';
import { transact } from '../base/work.js';
import { announceModes } from '../location/trackingModes.js';
import { endPickupsOf } from '../pickups/pickupProgress.js';

export function consentView(consent) {
  const { state } = consent;
  return {
    id: consent.id,
    childMemberId: consent.childMemberId,
    guardianMemberId: consent.guardianMemberId,
    payerMemberId: payerOf(consent),
    paymentIntentId: consent.paymentIntentId,
    state,
    paymentUrl: state === 'created' && !isBeingDeleted(consent) ? consent.paymentUrl : null,
    failureReason: state === 'failed' ? consent.failureReason : null,
    processorUnreachable: state !== 'failed' && Boolean(consent.unreachable),
    processorMisconfigured: state !== 'failed' && consent.refusedAt !== null,
    testMode: consent.processorMode !== 'live',
    noticeVersion: consent.noticeVersion,
    createdAt: toIso(consent.createdAt),
    completedAt: toIso(consent.completedAt),
    withdrawnAt: toIso(consent.withdrawnAt),
  };
}

/** The child may have been deleted while the processor was being called. */
function answerWith(consent) {
  if (!consent?.childMemberId) throw notFound();
  return consentView(consent);
}

async function consentOfOwnChild(ctx, caller, consentId) {
  const consent = await findConsent(ctx.db, consentId);
  if (!consent?.childMemberId) throw notFound();
  await ownChild(ctx, caller, consent.childMemberId);
  return consent;
}

function assertCardsCanBeChecked(ctx) {
  if (ctx.processor.mode !== 'none') return;
  throw conflict(
    'NO_CARD_PROCESSOR',
    'This server has no card processor, so consent cannot be given. Ask whoever runs it to add one.',
  );
}

/** The child's open or verified consent, which is a new one only if the unique index allows. */
function standingConsent(ctx, caller, childMemberId) {
  return transact(ctx, async (ctx) => {
    await lockFamily(ctx.db, caller.familyId);
    await ownChild(ctx, caller, childMemberId);
    // The guardian may have been removed since this request began.
    const guardian = await relative(ctx, caller, caller.memberId);
    const now = ctx.clock.now();
    const added = await insertConsent(ctx.db, {
      id: randomUUID(),
      childMemberId,
      guardianMemberId: guardian.id,
      state: 'created',
      noticeVersion: NOTICE_VERSION,
      processorMode: ctx.processor.mode,
      watched: 1,
      createdAt: now,
      readAt: now,
    });
    if (!added) return findLatestConsent(ctx.db, childMemberId);
    // Either refusal undoes the insert, and neither stands in the way of resuming a check.
    assertCardsCanBeChecked(ctx);
    await spendCardCheck(ctx, guardian.accountId);
    await updateMember(ctx.db, childMemberId, { consentStatus: 'pending' });
    await tellFamilyChanged(ctx, caller.familyId);
    return added;
  });
}

/** Whoever is handed a page that can be paid becomes its payer. Gives the row as it then is. */
async function notePayer(ctx, caller, consent) {
  if (consent?.state !== 'created' || payerOf(consent) === caller.memberId) return consent;
  return transact(ctx, async (ctx) => {
    await lockFamily(ctx.db, caller.familyId);
    const payer = await relative(ctx, caller, caller.memberId);
    await moveConsent(ctx.db, consent.id, { state: 'created' }, { payerMemberId: payer.id });
    return findConsent(ctx.db, consent.id);
  });
}

/** Starting, resuming, retrying and opening the page again are all this one call. */
export async function startConsent(ctx, caller, childMemberId) {
  const start = async () => reconcile(ctx, (await standingConsent(ctx, caller, childMemberId)).id);
  const consent = await start();
  // The earlier check turned out to have ended, which leaves room for a new one.
  const standing = consent && consent.state !== 'failed' ? consent : await start();
  return answerWith(await notePayer(ctx, caller, standing));
}

export async function pollConsent(ctx, caller, consentId) {
  return answerWith(await followPoll(ctx, await consentOfOwnChild(ctx, caller, consentId)));
}

export async function returnToConsent(ctx, caller, consentId) {
  await consentOfOwnChild(ctx, caller, consentId);
  return answerWith(await reconcile(ctx, consentId, { returningMemberId: caller.memberId }));
}

export async function describeChildConsent(ctx, caller, childMemberId) {
  await ownChild(ctx, caller, childMemberId);
  const consent = await findLatestConsent(ctx.db, childMemberId);
  return {
    consent: consent ? consentView(consent) : null,
    testMode: !['live', 'none'].includes(ctx.processor.mode),
    canCheckCards: ctx.processor.mode !== 'none',
  };
}

export async function listConsentsToResume(ctx, caller) {
  const consents = await listUnfinishedConsents(ctx.db, caller.memberId, ctx.clock.now());
  return consents.map(consentView);
}

export async function withdrawConsent(ctx, caller, consentId) {
  await takeBack(ctx, await consentOfOwnChild(ctx, caller, consentId), 'withdrawn');
  const consent = await consentOfOwnChild(ctx, caller, consentId);
  if (consent.withdrawnAt === null) {
    throw conflict(
      'CONSENT_NOT_VERIFIED',
      'This consent has not been given, so cannot be withdrawn.',
    );
  }
  return consentView(consent);
}

/** In production, a consent that was given with a test card does not count. */
export async function takeBackTestConsents(ctx) {
  if (!ctx.settings.production) return;
  for (const consent of await listVerifiedTestConsents(ctx.db)) {
    await takeBack(ctx, consent, 'testCard');
    ctx.log.warn({ consentId: consent.id }, 'Took back a consent that was given with a test card');
  }
}

/** Ends a verified consent: the child's sharing and pickups end, and their device and codes stop working. */
function takeBack(ctx, consent, failureReason) {
  return transact(ctx, async (ctx) => {
    const child = await findMember(ctx.db, consent.childMemberId);
    if (!child) return;
    await lockFamily(ctx.db, child.familyId);
    // An upload locks the child's state before anything else, so this must do the same.
    await lockFamilyStates(ctx.db, child.familyId);
    const ending = { state: 'failed', failureReason, withdrawnAt: ctx.clock.now() };
    if (!(await moveConsent(ctx.db, consent.id, { state: 'verified' }, ending))) return;
    await updateMember(ctx.db, child.id, { consentStatus: 'pending' });
    await endPickupsOf(ctx, [child]);
    await announceModes(ctx, [child.id]);
    await revokeLinkCodes(ctx.db, child.id);
    await revokeDevices(ctx, { memberId: child.id });
    await tellFamilyChanged(ctx, child.familyId);
  });
}
