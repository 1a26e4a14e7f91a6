import { runScript } from '../script.js';

export const up = (db, { key, clustered }) =>
  runScript(
    db,
    `
    create table users (
      id ${key} primary key,
      display_name text not null,
      avatar_url text,
      region text,
      is_moderator integer not null default 0,
      points integer not null default 0,
      created_at ${key} not null,
      deleted_at ${key}
    );

    create table identities (
      provider ${key} not null,
      subject ${key} not null,
      user_id ${key} not null references users (id),
      created_at ${key} not null,
      primary key (provider, subject)
    ) ${clustered};
    create index identities_by_user on identities (user_id);

    create table sessions (
      token_hash ${key} primary key,
      user_id ${key} not null references users (id),
      last_used_at ${key} not null
    ) ${clustered};
    create index sessions_by_user on sessions (user_id);

    create table points_entries (
      id ${key} primary key,
      user_id ${key} not null references users (id),
      action ${key} not null,
      source ${key} not null,
      delta integer not null,
      created_at ${key} not null,
      unique (user_id, action, source)
    );
    create index points_entries_by_user on points_entries (user_id, created_at, id);
    `,
  );
