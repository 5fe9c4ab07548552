import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { Refusal } from '../../errors.js';

// Invites and device links use single-use codes, of which only the hash is stored.

export function newCode() {
  const code = randomBytes(16).toString('hex');
  return { code, codeHash: hashCode(code) };
}

export function hashCode(code) {
  return createHash('sha256').update(code.toLowerCase()).digest('hex');
}

/** The refusal for a code whose row is missing or no longer good. `noun` names it for the user. */
export function codeRefusal(row, now, noun) {
  const refusal = (status, code, fault) =>
    new Refusal(status, code, `This ${noun} ${fault}. Ask for a new one.`);
  if (!row) return refusal(404, 'CODE_UNKNOWN', 'is not known');
  if (row.usedAt !== null) return refusal(410, 'CODE_USED', 'was already used');
  if (row.revoked) return refusal(410, 'CODE_REVOKED', 'was cancelled');
  if (row.expiresAt <= now) return refusal(410, 'CODE_EXPIRED', 'has expired');
  return null;
}

export function assertCodeUsable(row, now, noun) {
  const refusal = codeRefusal(row, now, noun);
  if (refusal) throw refusal;
}

/**
 * The id for what an account's request creates, the same each time that `requestId` is sent. It is
 * not the request's own id, so that nobody can take over the id of a deleted device or family.
 */
export function idForRequest(ctx, accountId, requestId) {
  if (!requestId) return randomUUID();
  const digits = ctx.tokens.derive('id', accountId, requestId);
  return digits.replace(/(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-');
}
