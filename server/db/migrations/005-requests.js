import { runScript } from '../script.js';

export const up = (db, { key, clustered }) =>
  runScript(
    db,
    `
    create table requests (
      id ${key} primary key,
      user_id ${key} not null references users (id),
      barcode ${key} not null,
      other_barcode ${key},
      symbology text,
      name text not null,
      brand text not null,
      category_id ${key} references categories (id) on delete set null,
      photo_urls text not null,
      status ${key} not null check (status in ('pending', 'needs_info', 'approved', 'rejected')),
      is_open integer not null,
      moderator_note text,
      product_id ${key} references products (id) on delete set null,
      version integer not null,
      event_count integer not null,
      unread_event integer,
      created_at ${key} not null,
      updated_at ${key} not null,
      decided_at ${key}
    );
    create index requests_by_user on requests (user_id, updated_at, id);
    create index requests_by_user_and_state on requests (user_id, is_open, updated_at, id);
    create index unread_requests on requests (user_id, updated_at, id) where unread_event is not null;
    create index requests_by_barcode on requests (barcode, status, created_at, id);
    create index requests_by_product on requests (product_id) where product_id is not null;
    create index decided_requests on requests (decided_at, created_at) where decided_at is not null;

    create table request_events (
      request_id ${key} not null references requests (id) on delete cascade,
      position integer not null,
      type text not null,
      status text not null,
      note text,
      changes text not null,
      points integer not null,
      created_at ${key} not null,
      primary key (request_id, position)
    );

    create table open_request_keys (
      barcode ${key} not null,
      user_id ${key} not null references users (id),
      request_id ${key} not null references requests (id) on delete cascade,
      primary key (barcode, user_id)
    ) ${clustered};
    create index open_request_keys_by_request on open_request_keys (request_id);

    create table request_groups (
      barcode ${key} not null,
      status ${key} not null,
      request_id ${key} not null references requests (id),
      category_id ${key} references categories (id) on delete set null,
      people_count integer not null,
      is_shared integer not null,
      oldest_at ${key} not null,
      primary key (barcode, status)
    );
    create index request_groups_by_request on request_groups (request_id);
    create index request_groups_by_age on request_groups (status, oldest_at, request_id);
    create index request_groups_by_category on request_groups (status, category_id, oldest_at, request_id);
    create index shared_request_groups on request_groups (status, is_shared, oldest_at, request_id);

    create table request_totals (
      status ${key} primary key,
      barcodes integer not null,
      requests integer not null
    );
    insert into request_totals values ('pending', 0, 0), ('needs_info', 0, 0);

    create table photo_checks (
      media_name ${key} primary key references media (name) on delete cascade,
      barcodes text not null
    );

    create table saved_reasons (
      id ${key} primary key,
      decision text not null,
      text text not null,
      created_at ${key} not null
    );
    `,
  );
