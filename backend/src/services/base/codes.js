import { createHash, randomBytes } from 'node:crypto';
import { Refusal } from '../../errors.js';

// Single-use codes, for invites and device links. Only the hash is stored.

export function newCode() {
  const code = randomBytes(16).toString('hex');
  return { code, codeHash: hashCode(code) };
}

export function hashCode(code) {
  return createHash('sha256').update(code.toLowerCase()).digest('hex');
}

/** Refuses unless the code's row is there and still good. `noun` names it for the user. */
export function assertCodeUsable(row, now, noun) {
  const refuse = (status, code, fault) => {
    throw new Refusal(status, code, `This ${noun} ${fault}. Ask for a new one.`);
  };
  if (!row) refuse(404, 'CODE_UNKNOWN', 'is not known');
  if (row.usedAt !== null) refuse(410, 'CODE_USED', 'was already used');
  if (row.revoked) refuse(410, 'CODE_REVOKED', 'was cancelled');
  if (row.expiresAt <= now) refuse(410, 'CODE_EXPIRED', 'has expired');
}
