import { sql } from 'kysely';
import { isPostgres } from './dialect.js';

async function deleteSome(db, table, condition, limit) {
  const { numDeletedRows } = await db
    .deleteFrom(table)
    .where(
      'id',
      'in',
      db
        .selectFrom(table)
        .select('id')
        .where(...condition)
        .limit(limit),
    )
    .executeTakeFirst();
  return Number(numDeletedRows);
}

/** Deletes at most `limit` rows whose time column is before a time, and says how many. */
export function deleteOldRows(db, table, column, { before, limit }) {
  return deleteSome(db, table, [column, '<', before], limit);
}

/** Deletes at most `limit` rows that have one of `ids` in a column, and says how many. */
export function deleteRowsOf(db, table, column, { ids, limit }) {
  return deleteSome(db, table, [column, 'in', ids], limit);
}

export async function listMemberIdsAfter(db, lastId, limit) {
  const rows = await db
    .selectFrom('members')
    .select('id')
    .where('id', '>', lastId)
    .orderBy('id')
    .limit(limit)
    .execute();
  return rows.map((row) => row.id);
}

export async function forgetLastPositions(db, memberIds, before) {
  await db
    .updateTable('trackingStates')
    .set({
      lat: null,
      lng: null,
      accuracyM: null,
      batteryPct: null,
      recordedAt: null,
      visits: '{}',
      releaseAt: null,
    })
    .where('memberId', 'in', memberIds)
    .where('recordedAt', '<', before)
    .execute();
}

/** Empties SQLite's WAL, which keeps old copies of pages. False when a reader was in the way. */
export async function truncateLog(db) {
  if (isPostgres(db)) return true;
  return db.connection().execute(async (connection) => {
    // Waiting for a backup to finish reading would hold up every check-in.
    const [{ timeout }] = (await sql`pragma busy_timeout`.execute(connection)).rows;
    await sql`pragma busy_timeout = 0`.execute(connection);
    try {
      const [{ busy }] = (await sql`pragma wal_checkpoint(truncate)`.execute(connection)).rows;
      return busy === 0;
    } finally {
      await sql`pragma busy_timeout = ${sql.lit(timeout)}`.execute(connection);
    }
  });
}

export async function vacuum(db) {
  if (isPostgres(db)) return void (await sql`vacuum`.execute(db));
  await db.connection().execute(async (connection) => {
    // VACUUM makes a temporary copy of the whole database, which may not fit in memory.
    await sql`pragma temp_store = file`.execute(connection);
    try {
      await sql`vacuum`.execute(connection);
    } finally {
      await sql`pragma temp_store = memory`.execute(connection);
    }
  });
}

export async function ping(db) {
  await sql`select 1`.execute(db);
}
