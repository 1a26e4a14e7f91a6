import { runScript } from '../script.js';

export const up = (db, { key, clustered }) =>
  runScript(
    db,
    `
    create table favorites (
      user_id ${key} not null references users (id),
      target_type ${key} not null,
      target_id ${key} not null,
      saved_at ${key} not null,
      primary key (user_id, target_type, target_id)
    ) ${clustered};
    create index favorites_by_age on favorites (user_id, target_type, saved_at, target_id);
    `,
  );
