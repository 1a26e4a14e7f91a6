import Database from 'better-sqlite3';

/**
 * A map for what an import must remember about a whole file. It lives in a temporary SQLite database, which
 * spills to disk and deletes itself, so that memory does not grow with the file. Values are text or numbers.
 */
export function openScratchMap() {
  const database = new Database('');
  database.exec(`
    pragma journal_mode = off;
    pragma cache_size = -4000;
    create table entries (key primary key, value not null) without rowid;
    begin;
  `);
  const select = database.prepare('select value from entries where key = ?').pluck();
  const insert = database.prepare('insert or replace into entries values (?, ?)');
  return {
    get: (key) => select.get(key),
    set: (key, value) => insert.run(key, value),
    close: () => database.close(),
  };
}
