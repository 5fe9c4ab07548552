import {
  createIndex,
  createTable,
  FLAG,
  INTEGER,
  KEY,
  optional,
  ownedBy,
  pointsAt,
  TEXT,
  TIME,
} from '../schemaWords.js';

export async function up(db) {
  await createTable(db, 'serverValues', { name: KEY, value: TEXT });

  await createTable(db, 'accounts', {
    id: KEY,
    email: `${TEXT} unique`,
    passwordHash: TEXT,
    displayName: TEXT,
    createdAt: TIME,
  });

  await createTable(
    db,
    'families',
    {
      id: TEXT,
      name: TEXT,
      createdAt: TIME,
      placesVersion: `${INTEGER} default 1`,
    },
    ['id'],
  );

  await createTable(
    db,
    'members',
    {
      id: TEXT,
      familyId: ownedBy('families'),
      role: TEXT,
      displayName: TEXT,
      birthYear: optional(INTEGER),
      accountId: `${optional(ownedBy('accounts'))} unique`,
      // The one device that this member shares from.
      deviceId: optional(TEXT),
      consentStatus: TEXT,
      sharingPaused: FLAG,
      createdAt: TIME,
    },
    ['id'],
  );
  await createIndex(db, 'members', ['familyId']);

  await createTable(
    db,
    'devices',
    {
      id: TEXT,
      accountId: optional(ownedBy('accounts')),
      memberId: pointsAt('members'),
      platform: TEXT,
      pushToken: optional(TEXT),
      status: TEXT,
      linkedAt: TIME,
      refreshCount: `${INTEGER} default 0`,
      refreshedAt: optional(TIME),
    },
    ['id'],
  );
  await createIndex(db, 'devices', ['accountId']);
  await createIndex(db, 'devices', ['memberId', 'status']);

  await createTable(db, 'invites', {
    id: KEY,
    familyId: ownedBy('families'),
    createdByMemberId: ownedBy('members'),
    role: optional(TEXT),
    birthYear: optional(INTEGER),
    codeHash: `${TEXT} unique`,
    expiresAt: TIME,
    usedAt: optional(TIME),
    revoked: FLAG,
  });
  await createIndex(db, 'invites', ['familyId']);
  await createIndex(db, 'invites', ['createdByMemberId']);

  await createTable(
    db,
    'visibilityGrants',
    {
      subjectMemberId: ownedBy('members'),
      viewerMemberId: ownedBy('members'),
      live: FLAG,
      places: FLAG,
    },
    ['subjectMemberId', 'viewerMemberId'],
  );
  await createIndex(db, 'visibilityGrants', ['viewerMemberId']);

  // Members who are gone, and whose points are still being deleted.
  await createTable(db, 'erasures', { memberId: KEY });
}
