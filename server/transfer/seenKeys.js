import Database from 'better-sqlite3';

/**
 * The line on which each key of a file first appeared. It lives in a temporary SQLite database, which spills
 * to disk and deletes itself, so that memory does not grow with the file.
 */
export function openSeenKeys() {
  const database = new Database('');
  database.exec(`
    pragma journal_mode = off;
    create table seen (key text primary key, line integer not null) without rowid;
    begin;
  `);
  const select = database.prepare('select line from seen where key = ?').pluck();
  const insert = database.prepare('insert or ignore into seen values (?, ?)');
  return {
    lineOf: (key) => select.get(key),
    add: (key, line) => insert.run(key, line),
    close: () => database.close(),
  };
}
