import { runScript } from '../script.js';

export const up = (db, { key, clustered }) =>
  runScript(
    db,
    `
    create table own_media (
      name ${key} primary key,
      claimed_at ${key} not null
    ) ${clustered};
    insert into own_media (name, claimed_at) select name, created_at from media;
    `,
  );
