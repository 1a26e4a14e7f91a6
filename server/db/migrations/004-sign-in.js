import { runScript } from '../script.js';

export const up = (db, { key, clustered }) =>
  runScript(
    db,
    `
    create table sign_in_codes (
      address_hash ${key} primary key,
      code_hash text not null,
      expires_at ${key} not null,
      wrong_tries integer not null,
      tries_counted_until ${key} not null
    ) ${clustered};

    create table sign_in_limits (
      counted_hash ${key} not null,
      rule ${key} not null,
      used integer not null,
      resets_at ${key} not null,
      primary key (counted_hash, rule)
    ) ${clustered};

    create table sign_in_steps (
      secret_hash ${key} primary key,
      purpose ${key} not null,
      user_id ${key} references users (id),
      details text not null,
      expires_at ${key} not null
    ) ${clustered};

    create table apple_grants (
      id ${key} primary key,
      user_id ${key} references users (id),
      client_id ${key} not null,
      refresh_token text not null,
      updated_at ${key} not null,
      unique (user_id, client_id)
    );
    `,
  );
