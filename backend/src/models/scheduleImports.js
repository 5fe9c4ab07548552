export async function insertScheduleImport(db, scheduleImport) {
  await db.insertInto('scheduleImports').values(scheduleImport).execute();
}
