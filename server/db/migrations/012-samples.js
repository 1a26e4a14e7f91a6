import { runScript } from '../script.js';

export const up = (db, { key }) =>
  runScript(
    db,
    `
    create table sample_state (
      id integer primary key check (id = 1),
      is_loaded integer not null,
      moderator_id ${key} references users (id),
      settings text not null
    );
    `,
  );
