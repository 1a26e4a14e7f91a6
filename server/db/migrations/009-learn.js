import { runScript } from '../script.js';

export const up = (db, { key }) =>
  runScript(
    db,
    `
    create table articles (
      id ${key} primary key,
      title text not null,
      cover_url text,
      read_minutes integer not null,
      tag_mask integer not null,
      is_sample integer not null,
      published_at ${key} not null,
      body text not null
    );

    create table videos (
      id ${key} primary key,
      title text not null,
      stream_url text not null,
      cover_url text,
      duration_sec integer not null,
      tag_mask integer not null,
      is_sample integer not null,
      published_at ${key} not null,
      description text not null
    );
    `,
  );
