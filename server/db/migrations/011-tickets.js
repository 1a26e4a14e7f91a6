import { runScript } from '../script.js';

export const up = (db, { key }) =>
  runScript(
    db,
    `
    create table tickets (
      id ${key} primary key,
      user_id ${key} not null references users (id),
      subject text not null,
      category text not null,
      status ${key} not null,
      is_unread integer not null,
      version integer not null,
      created_at ${key} not null,
      updated_at ${key} not null
    );
    create index tickets_by_user on tickets (user_id, updated_at, id);
    create index tickets_by_status on tickets (status, updated_at, id);

    create table ticket_messages (
      id ${key} primary key,
      ticket_id ${key} not null references tickets (id),
      ticket_version integer not null,
      author_id ${key} references users (id),
      is_from_staff integer not null,
      body text not null,
      created_at ${key} not null,
      unique (ticket_id, ticket_version)
    );
    create index ticket_messages_by_author on ticket_messages (author_id);
    `,
  );
