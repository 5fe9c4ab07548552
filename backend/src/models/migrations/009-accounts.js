import {
  addColumn,
  createIndex,
  createTable,
  KEY,
  optional,
  ownedBy,
  TEXT,
  TIME,
} from '../schemaWords.js';

export async function up(db) {
  await addColumn(db, 'accounts', 'recoveryCodeHash', optional(TEXT));
  // This is a slow hash of the request that last set the password, by which a resend is known.
  await addColumn(db, 'accounts', 'passwordChangeHash', optional(TEXT));
  // This says why the account is in no family, when that was someone else's doing.
  await addColumn(db, 'accounts', 'removalReason', optional(TEXT));

  // This is the account that signed up with the invite or accepted it.
  await addColumn(db, 'invites', 'accountId', optional(ownedBy('accounts')));
  await createIndex(db, 'invites', ['accountId']);

  // The operator's invites belong to no family.
  await createTable(db, 'firstFamilyInvites', {
    id: KEY,
    codeHash: `${TEXT} unique`,
    expiresAt: TIME,
    usedAt: optional(TIME),
    accountId: optional(ownedBy('accounts')),
  });
  await createIndex(db, 'firstFamilyInvites', ['accountId']);
}
