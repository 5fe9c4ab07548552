import {
  addColumn,
  createIndex,
  createTable,
  FLAG,
  INTEGER,
  optional,
  ownedBy,
  REAL,
  TEXT,
  TIME,
} from '../schemaWords.js';

export async function up(db) {
  await createTable(
    db,
    'stops',
    {
      carpoolId: ownedBy('carpools'),
      familyId: ownedBy('families'),
      label: TEXT,
      lat: REAL,
      lng: REAL,
      note: optional(TEXT),
      phone: optional(TEXT),
    },
    ['carpoolId', 'familyId'],
  );
  await createIndex(db, 'stops', ['familyId']);

  // The driver's last mark of the rider, and when it was made.
  await addColumn(db, 'legRiders', 'mark', `${TEXT} default 'waiting'`);
  await addColumn(db, 'legRiders', 'markedAt', optional(TIME));
  await createIndex(db, 'legRiders', ['markedAt'], { where: '"markedAt" is not null' });
  // The updates that were sent, and whether the driver has been where the rider gets in and out.
  for (const flag of ['sent10', 'sent2', 'reachedPickup', 'reachedDropOff'])
    await addColumn(db, 'legRiders', flag, FLAG);

  // The last warning that the leg has no driver: the one for 24 hours before, or for 2.
  await addColumn(db, 'legs', 'warnedHours', optional(INTEGER));
  await addColumn(db, 'legs', 'doneAt', optional(TIME));
}
