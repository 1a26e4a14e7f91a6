import { runScript } from '../script.js';

export const up = (db, { key, long }) =>
  runScript(
    db,
    `
    create table config (
      name ${key} primary key,
      value text not null
    );

    create table receipts (
      user_id ${key} not null references users (id),
      idempotency_key ${key} not null,
      fingerprint text not null,
      reply text not null,
      created_at ${key} not null,
      primary key (user_id, idempotency_key)
    );
    create index receipts_by_age on receipts (created_at);

    create table media (
      name ${key} primary key,
      owner_id ${key} references users (id),
      is_public integer not null,
      is_attached integer not null,
      byte_size ${long} not null,
      created_at ${key} not null
    );
    create index media_by_owner on media (owner_id);
    create index media_unattached on media (created_at) where is_attached = 0;

    create table audit_entries (
      id ${key} primary key,
      moderator_id ${key} not null references users (id),
      action text not null,
      target_type ${key} not null,
      target_id ${key} not null,
      details text not null,
      created_at ${key} not null
    );
    create index audit_entries_by_target on audit_entries (target_type, target_id, created_at);
    `,
  );
