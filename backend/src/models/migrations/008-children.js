import {
  addColumn,
  createIndex,
  createTable,
  INTEGER,
  KEY,
  optional,
  ownedBy,
  pointsAt,
  TEXT,
  TIME,
} from '../schemaWords.js';

export async function up(db) {
  // The guardian who last opened the payment page. Null stands for the one who began the consent.
  await addColumn(db, 'consents', 'payerMemberId', pointsAt('members'));
  await createIndex(db, 'consents', ['payerMemberId']);
  // When the processor began to refuse this check in a way that only the operator can mend.
  await addColumn(db, 'consents', 'refusedAt', optional(TIME));
  // How many cards the page has declined, counted up to and including that charge.
  await addColumn(db, 'consents', 'declines', `${INTEGER} default 0`);
  await addColumn(db, 'consents', 'countedChargeId', optional(TEXT));

  // The daily limit has a table of its own, because a consent is erased with its child.
  await createTable(db, 'cardChecks', { id: KEY, accountId: ownedBy('accounts'), startedAt: TIME });
  await createIndex(db, 'cardChecks', ['accountId', 'startedAt']);

  await addColumn(db, 'deviceLinkCodes', 'createdByMemberId', pointsAt('members'));
  await createIndex(db, 'deviceLinkCodes', ['createdByMemberId']);
  // The device that used the code, and the hash of the secret with which it may ask again.
  await addColumn(db, 'deviceLinkCodes', 'deviceId', optional(TEXT));
  await addColumn(db, 'deviceLinkCodes', 'requestHash', optional(TEXT));

  // An export reads the alerts that name a child a page at a time.
  await createIndex(db, 'alerts', ['aboutMemberId', 'at'], { where: '"needsPlaces" = 0' });
}
