import { runScript } from '../script.js';

export const up = (db, { key }) =>
  runScript(
    db,
    `
    create table mail_settings (
      user_id ${key} primary key references users (id),
      is_on integer not null,
      unsubscribe_token ${key} not null unique
    );

    create table mail_queue (
      id ${key} primary key,
      user_id ${key} not null references users (id),
      kind text not null,
      about text not null,
      note text,
      path text not null,
      tries integer not null,
      due_at ${key} not null,
      created_at ${key} not null
    );
    create index mail_queue_by_due_time on mail_queue (due_at, id);
    create index mail_queue_by_user on mail_queue (user_id);

    alter table tickets add column review_of text;
    alter table tickets add column waiting_since ${key} not null default '';
    update tickets set waiting_since = coalesce(
      (
        select min(created_at) from ticket_messages
        where ticket_id = tickets.id and ticket_version > (
          select coalesce(max(ticket_version), 0) from ticket_messages
          where ticket_id = tickets.id and is_from_staff = 1
        )
      ),
      updated_at
    );
    create index tickets_by_wait on tickets (status, waiting_since, id);
    `,
  );
