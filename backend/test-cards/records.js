import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';

/** JSON records by id, in a file of their own. Servers that share a data folder share them. */
export function openRecords(dataDir) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = new Database(join(dataDir, 'test-cards.sqlite'));
  file.pragma('journal_mode = WAL');
  file.pragma('synchronous = NORMAL');
  file.exec('create table if not exists records (id text primary key, body text not null)');

  const select = file.prepare('select body from records where id = ?').pluck();
  const selectAll = file.prepare('select body from records where id glob ? order by rowid').pluck();
  const upsert = file.prepare(
    'insert into records values (?, ?) on conflict (id) do update set body = excluded.body',
  );

  return {
    get: (id) => JSON.parse(select.get(id) ?? 'null'),
    list: (prefix) => selectAll.all(`${prefix}*`).map((body) => JSON.parse(body)),
    put: (record) => upsert.run(record.id, JSON.stringify(record)),
    atomically: (work) => file.transaction(work).immediate(),
    close: () => file.close(),
  };
}
