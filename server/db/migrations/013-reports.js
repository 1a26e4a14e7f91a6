import { runScript } from '../script.js';

export const up = (db, { key }) =>
  runScript(
    db,
    `
    create table report_cases (
      id ${key} primary key,
      target_type ${key} not null,
      review_id ${key} unique references reviews (id) on delete cascade,
      product_id ${key} unique references products (id) on delete cascade,
      seller_id ${key} unique references sellers (id) on delete cascade,
      status ${key} not null,
      place integer not null,
      since ${key} not null,
      version integer not null
    );
    create index report_cases_by_turn on report_cases (status, place, since, id);

    create table reports (
      id ${key} primary key,
      case_id ${key} not null references report_cases (id) on delete cascade,
      reporter_id ${key} references users (id),
      reason ${key} not null,
      status ${key} not null,
      reported_digest ${key} not null,
      judged_digest ${key},
      created_at ${key} not null,
      note text,
      reported_stars integer,
      reported_title text,
      reported_text text,
      unique (reporter_id, case_id, reported_digest)
    );
    create unique index one_open_report_a_person on reports (case_id, reporter_id) where status = 'open';
    create index reports_by_case on reports (case_id, status, created_at, id);
    `,
  );
