export async function insertCardCheck(db, cardCheck) {
  await db.insertInto('cardChecks').values(cardCheck).execute();
}

/** Gives the `count` of checks that an account has begun since a time, and the `earliest` start. */
export function countCardChecks(db, accountId, since) {
  return db
    .selectFrom('cardChecks')
    .select(({ fn }) => [fn.countAll().as('count'), fn.min('startedAt').as('earliest')])
    .where('accountId', '=', accountId)
    .where('startedAt', '>', since)
    .executeTakeFirstOrThrow();
}
